// A stand-in for expo-file-system over a real folder. What it refuses, and what a broken download
// leaves behind, follow the library's Swift and Kotlin source.
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';

/** Set `root`, and `serve(url)`, which resolves to `{status, body, cut}`. */
export const disk = {};

class Entry {
  constructor(first, ...names) {
    this.path = path.join(first.path ?? first, ...names);
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return path.basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

const untilAborted = (signal) =>
  new Promise((_resolve, reject) =>
    signal?.addEventListener('abort', () => reject(new Error('Aborted'))),
  );

class File extends Entry {
  static async downloadFileAsync(url, to, { idempotent, signal } = {}) {
    const { status, body, cut } = await Promise.race([disk.serve(url), untilAborted(signal)]);
    if (status >= 300) throw new Error(`UnableToDownload: response has status ${status}`);
    if (to.exists && !idempotent) throw new Error('DestinationAlreadyExists');
    // Android streams into the destination, and iOS moves a finished download there.
    if (!cut) fs.writeFileSync(to.path, body);
    else if (Platform.OS === 'android') fs.writeFileSync(to.path, body.slice(0, 3));
    if (cut) throw new Error('UnableToDownload: the connection was lost');
    return new File(to);
  }
  async move(to, { overwrite } = {}) {
    if (to.exists && !overwrite) throw new Error('DestinationAlreadyExists');
    fs.renameSync(this.path, to.path);
    this.path = to.path;
  }
}

class Directory extends Entry {
  create({ idempotent } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path);
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

export const fileSystem = {
  File,
  Directory,
  Paths: {
    get document() {
      return new Directory(disk.root, 'documents');
    },
    get cache() {
      return new Directory(disk.root, 'cache');
    },
  },
};

export const readUri = (uri) => fs.readFileSync(fileURLToPath(uri), 'utf8');
