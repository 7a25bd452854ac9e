import { API_URL } from './address';
import { pictureFiles } from './pictureFiles';
import { sessionSignal } from './tokens';

const PICTURE_TIMEOUT_MS = 20_000;

let kept = new Map();

const mediaUrl = (key) => `${API_URL}/media/${encodeURIComponent(key)}`;

/** Where to load a picture from: the device if it is kept there, otherwise the server. */
export const pictureUri = (key, size) =>
  kept.get(key) ?? mediaUrl(key) + (size === 'thumb' ? '?size=thumb' : '');

export async function restorePictures() {
  kept = new Map(await pictureFiles.list());
}

/** The picture's address on the device, or null if it fails or stalls. */
async function download(key) {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), PICTURE_TIMEOUT_MS);
  const uri = await pictureFiles.save(key, mediaUrl(key), timeout.signal).catch(() => null);
  clearTimeout(timer);
  return uri;
}

/** Makes the device hold exactly these pictures. One that fails is tried on the next call. */
export async function keepPictures(keys) {
  const signal = sessionSignal();
  for (const key of [...kept.keys()].filter((held) => !keys.includes(held))) {
    kept.delete(key);
    await pictureFiles.remove(key);
  }
  for (const key of keys) {
    if (kept.has(key)) continue;
    const uri = await download(key);
    // A download that outlives the sign-out must leave nothing behind.
    if (signal.aborted) return clearPictures();
    if (uri) kept.set(key, uri);
  }
}

export async function clearPictures() {
  kept = new Map();
  await pictureFiles.clear();
}
