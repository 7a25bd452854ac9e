import AsyncStorage from '@react-native-async-storage/async-storage';
import { createQueue } from '../api/queue';
import { CACHE_UPGRADES } from './cacheUpgrades';

export const FORMAT_VERSION = CACHE_UPGRADES.length + 1;

const PREFIX = 'recipe-grocery.cache/';
// Android can't read back a row over 2 MB, and a character takes up to three bytes.
export const ROW_LENGTH = 500000;

const inOrder = createQueue();
const headerKey = (name) => PREFIX + name;
const rowKey = (name, index) => `${PREFIX}${name}/${index}`;
const keysUnder = async (prefix) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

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

/** The user's stored slices by name. One that is damaged or in an unknown format is left out. */
export const readCache = (names, userId) =>
  inOrder(async () => {
    const slices = await Promise.all(
      names.map(async (name) => [name, await readSlice(name, userId).catch(() => undefined)]),
    );
    return Object.fromEntries(slices.filter(([, value]) => value !== undefined));
  });

export const writeCache = (name, userId, value) =>
  inOrder(async () => {
    const rows = splitIntoRows(JSON.stringify(value)).map((row, i) => [rowKey(name, i), row]);
    const header = JSON.stringify({ version: FORMAT_VERSION, userId, rows: rows.length });
    await AsyncStorage.multiSet([...rows, [headerKey(name), header]]);

    const written = new Set(rows.map(([key]) => key));
    const spare = (await keysUnder(`${headerKey(name)}/`)).filter((key) => !written.has(key));
    if (spare.length > 0) await AsyncStorage.multiRemove(spare);
  });

export const clearCache = () =>
  inOrder(async () => {
    const keys = await keysUnder(PREFIX);
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  });
