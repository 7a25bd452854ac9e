import AsyncStorage from '@react-native-async-storage/async-storage';
import { createQueue } from '../api/queue';
import { CACHE_UPGRADES } from './cacheUpgrades';

export const FORMAT_VERSION = CACHE_UPGRADES.length + 1;

// Android can't read back a row over 2 MB, and a character takes up to three bytes.
export const ROW_LENGTH = 500000;

const inOrder = createQueue();
const keysUnder = async (prefix) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

async function removeAll(keys) {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

function splitIntoRows(text) {
  const rows = [];
  for (let start = 0; start < text.length;) {
    let end = start + ROW_LENGTH;
    if (text.codePointAt(end - 1) > 0xffff) end += 1; // keep both halves of an emoji together
    rows.push(text.slice(start, end));
    start = end;
  }
  return rows;
}

/** Slices stored by name, under keys that start with `prefix`. */
function slicesUnder(prefix) {
  const headerKey = (name) => prefix + name;
  const rowKey = (name, index) => `${prefix}${name}/${index}`;
  const rowKeys = (name) => keysUnder(`${headerKey(name)}/`);

  async function readSlice(name, userId) {
    const header = JSON.parse(await AsyncStorage.getItem(headerKey(name)));
    if (!(header?.version <= FORMAT_VERSION) || header.userId !== userId) return undefined;
    const keys = Array.from({ length: header.rows }, (_, index) => rowKey(name, index));
    const rows = new Map(await AsyncStorage.multiGet(keys));
    return CACHE_UPGRADES.slice(header.version - 1).reduce(
      (value, upgrades) => upgrades[name]?.(value) ?? value,
      JSON.parse(keys.map((key) => rows.get(key)).join('')),
    );
  }

  return {
    /** The user's stored slices by name. One that is damaged or in an unknown format is left out. */
    read: (names, userId) =>
      inOrder(async () => {
        const slices = await Promise.all(
          names.map(async (name) => [name, await readSlice(name, userId).catch(() => undefined)]),
        );
        return Object.fromEntries(slices.filter(([, value]) => value !== undefined));
      }),

    write: (name, userId, value) =>
      inOrder(async () => {
        const rows = splitIntoRows(JSON.stringify(value)).map((row, i) => [rowKey(name, i), row]);
        const header = JSON.stringify({ version: FORMAT_VERSION, userId, rows: rows.length });
        await AsyncStorage.multiSet([...rows, [headerKey(name), header]]);

        const written = new Set(rows.map(([key]) => key));
        await removeAll((await rowKeys(name)).filter((key) => !written.has(key)));
      }),

    remove: (name) => inOrder(async () => removeAll([headerKey(name), ...(await rowKeys(name))])),
    clear: () => inOrder(async () => removeAll(await keysUnder(prefix))),
  };
}

/** The signed-in user's slices, which go when the session ends. */
export const {
  read: readCache,
  write: writeCache,
  clear: clearCache,
} = slicesUnder('recipe-grocery.cache/');

/** What waits for a user's return after the server has ended their session. */
export const heldOver = slicesUnder('recipe-grocery.heldOver/');
