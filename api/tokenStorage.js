import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const KEY = 'recipe-grocery.tokens';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The iOS keychain outlives the app, and AsyncStorage doesn't. So tokens count only beside this
// mark or, from a release that left none, beside an offline cache.
const MARK = 'recipe-grocery.holdsTokens';
const showsSignIn = (key) => key === MARK || key.startsWith('recipe-grocery.cache/');

// Storage that can't be read is no reason to sign anyone out.
const signedInSinceInstall = () =>
  AsyncStorage.getAllKeys().then(
    (keys) => keys.some(showsSignIn),
    () => true,
  );

export const tokenStorage = {
  async read() {
    if (await signedInSinceInstall()) return SecureStore.getItemAsync(KEY, OPTIONS);
    await SecureStore.deleteItemAsync(KEY, OPTIONS);
    return null;
  },
  async write(text) {
    await AsyncStorage.setItem(MARK, '1').catch(() => {});
    await SecureStore.setItemAsync(KEY, text, OPTIONS);
  },
  async clear() {
    await SecureStore.deleteItemAsync(KEY, OPTIONS);
    await AsyncStorage.removeItem(MARK).catch(() => {});
  },
};
