import AsyncStorage from '@react-native-async-storage/async-storage';
import { Buffer } from 'node:buffer';
import { clearCache, FORMAT_VERSION, readCache, ROW_LENGTH, writeCache } from './deviceCache';

const HEADER = 'recipe-grocery.cache/plan';
const allRows = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

test.each([
  ['three-byte characters', '食'.repeat(ROW_LENGTH * 2)],
  ['an emoji across a row boundary', '🍋'.repeat(ROW_LENGTH)],
])('a large slice of %s is stored in rows that Android can read', async (_case, text) => {
  await writeCache('recipes', 'sam', text);

  for (const [, row] of await allRows()) {
    expect(Buffer.byteLength(row)).toBeLessThan(2_000_000);
    expect(Buffer.from(row).toString() === row).toBe(true); // it survives being stored as UTF-8
  }
  expect((await readCache(['recipes'], 'sam')).recipes === text).toBe(true);
});

test('a slice that shrinks leaves no spare rows', async () => {
  await writeCache('plan', 'sam', 'x'.repeat(ROW_LENGTH * 3));
  await writeCache('plan', 'sam', 'small');
  expect(await allRows()).toHaveLength(2);
});

test.each([
  ['is in a later format', HEADER, { version: FORMAT_VERSION + 1, userId: 'sam', rows: 1 }],
  ["is another user's", HEADER, { version: FORMAT_VERSION, userId: 'alex', rows: 1 }],
  ['has lost a row', HEADER, { version: FORMAT_VERSION, userId: 'sam', rows: 0 }],
])('a slice that %s is left out, and the others are read', async (_case, key, value) => {
  await writeCache('plan', 'sam', { entries: [] });
  await writeCache('me', 'sam', { link: null });
  await AsyncStorage.setItem(key, JSON.stringify(value));

  expect(await readCache(['plan', 'me'], 'sam')).toEqual({ me: { link: null } });
});

test('clearing waits for a write under way', async () => {
  writeCache('plan', 'sam', { entries: [] });
  await clearCache();
  expect(await allRows()).toEqual([]);
});
