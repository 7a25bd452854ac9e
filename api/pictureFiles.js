import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

// The system may empty the cache folder, so pictures kept for offline use are documents.
const folder = () => new Directory(Paths.document, 'pictures');

export const pictureFiles = {
  /** The kept pictures, as `[key, uri]` pairs. */
  async list() {
    const files = folder().exists ? folder().list() : [];
    return files.map((file) => [file.name, file.uri]);
  },

  async save(key, url, signal) {
    // On Android a broken download leaves part of a file, so it is moved in only once whole.
    const download = await File.downloadFileAsync(url, new File(Paths.cache, key), {
      idempotent: true,
      signal,
    });
    folder().create({ idempotent: true });
    const kept = new File(folder(), key);
    await download.move(kept, { overwrite: true });
    return kept.uri;
  },

  async remove(key) {
    new File(folder(), key).delete();
  },

  async clear() {
    if (folder().exists) folder().delete();
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
