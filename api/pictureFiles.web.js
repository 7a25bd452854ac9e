const CACHE = 'recipe-grocery-pictures';

const pathOf = (key) => `/${key}`;
const keyOf = (request) => new URL(request.url).pathname.slice(1);
const uriOf = async (cache, key) =>
  URL.createObjectURL(await (await cache.match(pathOf(key))).blob());

// Cache Storage exists on https and localhost only. Elsewhere no picture is kept.
export const pictureFiles = {
  async list() {
    if (!(await window.caches?.has(CACHE))) return [];
    const cache = await window.caches.open(CACHE);
    const keys = (await cache.keys()).map(keyOf);
    return Promise.all(keys.map(async (key) => [key, await uriOf(cache, key)]));
  },

  async save(key, url, signal) {
    const cache = await window.caches.open(CACHE);
    const response = await fetch(url, { signal });
    if (!response.ok) throw new Error(`The picture answered ${response.status}`);
    await cache.put(pathOf(key), response);
    return uriOf(cache, key);
  },

  async remove(key) {
    await (await window.caches.open(CACHE)).delete(pathOf(key));
  },

  async clear() {
    await window.caches?.delete(CACHE);
  },
};
