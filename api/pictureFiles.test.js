import { Paths } from 'expo-file-system';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { disk, readUri } from '../testing/diskFiles';
import { clearPictures, keepPictures, pictureUri, restorePictures } from './pictures';
import { clearTokens } from './tokens';

jest.mock('expo-file-system', () => require('../testing/diskFiles').fileSystem);

const whole = async (url) => ({ status: 200, body: `picture of ${url.split('/').pop()}` });
const isOnDevice = (key) => pictureUri(key).startsWith('file:');

beforeEach(async () => {
  Object.assign(disk, { root: mkdtempSync(path.join(tmpdir(), 'pictures-')), serve: whole });
  Paths.document.create();
  Paths.cache.create();
  await restorePictures();
});

afterEach(() => {
  jest.useRealTimers();
  rmSync(disk.root, { recursive: true });
});

test('kept pictures survive a restart, and the system emptying its cache', async () => {
  await keepPictures(['stew', 'pie']);
  await keepPictures(['stew']);
  Paths.cache.delete();
  await restorePictures();
  expect(readUri(pictureUri('stew'))).toBe('picture of stew');
  expect(isOnDevice('pie')).toBe(false);
});

test.each([
  ['is cut short', { status: 200, body: 'picture of stew', cut: true }],
  ['is refused', { status: 404 }],
])('a download that %s is never shown, and is tried again', async (_fault, reply) => {
  disk.serve = async (url) => (url.endsWith('stew') ? reply : whole(url));
  await keepPictures(['stew', 'pie']);
  await restorePictures();
  expect(['stew', 'pie'].map(isOnDevice)).toEqual([false, true]);

  disk.serve = whole;
  await keepPictures(['stew', 'pie']);
  expect(readUri(pictureUri('stew'))).toBe('picture of stew');
});

test("a stalled download doesn't hold up the next", async () => {
  jest.useFakeTimers();
  disk.serve = (url) => (url.endsWith('stew') ? new Promise(() => {}) : whole(url));
  keepPictures(['stew', 'pie']);
  await jest.advanceTimersByTimeAsync(60000);
  expect(['stew', 'pie'].map(isOnDevice)).toEqual([false, true]);
});

test('a download that ends after a sign-out leaves nothing', async () => {
  await keepPictures(['pie']);
  disk.serve = async (url) => {
    await Promise.all([clearTokens(), clearPictures()]);
    return whole(url);
  };
  await keepPictures(['pie', 'stew']);
  expect([...Paths.document.list(), ...Paths.cache.list()]).toEqual([]);
});
