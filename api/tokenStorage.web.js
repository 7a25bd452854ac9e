const KEY = 'recipe-grocery.tokens';

// Browsers have no secure store.
export const tokenStorage = {
  read: async () => window.localStorage.getItem(KEY),
  write: async (text) => window.localStorage.setItem(KEY, text),
  clear: async () => window.localStorage.removeItem(KEY),
};
