// In-memory stand-ins for a phone's connection, keychain and files, built from the libraries' docs.

const connectionListeners = new Set();
const appStateListeners = new Set();

export const device = {
  online: true,
  linkingUrl: null, // the last link that opened the app
  keychain: new Map(),
  files: new Map(), // contents by uri
  setOnline(online) {
    device.online = online;
    device.reportOnline(online);
  },
  /** What NetInfo says, which can be out of date. */
  reportOnline(isConnected) {
    connectionListeners.forEach((listener) => listener({ isConnected }));
  },
};

/** Makes the app 'active', or sends it to the 'background'. */
export const moveApp = (state) => [...appStateListeners].forEach((listener) => listener(state));

export function addAppStateListener(event, listener) {
  if (event === 'change') appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
}

export function resetDevice() {
  device.setOnline(true);
  device.linkingUrl = null;
  device.keychain.clear();
  device.files.clear();
}

export const netInfo = {
  configure() {},
  addEventListener(listener) {
    connectionListeners.add(listener);
    return () => connectionListeners.delete(listener);
  },
};

export const linking = {
  createURL: (path) => `recipegrocery://${path}`,
  getLinkingURL: () => device.linkingUrl,
};

export const secureStore = {
  getItemAsync: async (key) => device.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void device.keychain.set(key, value),
  deleteItemAsync: async (key) => void device.keychain.delete(key),
};

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    this.name = this.uri.split('/').pop();
  }
}

class File extends Entry {
  static async downloadFileAsync(url, file) {
    // As on Android, a failed download leaves part of a file.
    device.files.set(file.uri, device.online ? url : 'partial');
    if (!device.online) throw new Error('UnableToDownload');
    return file;
  }
  async move(destination) {
    device.files.set(destination.uri, device.files.get(this.uri));
    this.delete();
  }
  delete() {
    if (!device.files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}

class Directory extends Entry {
  get exists() {
    return this.list().length > 0;
  }
  create() {}
  list() {
    const uris = [...device.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    return uris.map((uri) => new File(uri));
  }
  delete() {
    this.list().forEach((file) => file.delete());
  }
}

export const fileSystem = {
  File,
  Directory,
  Paths: { document: new Directory('file:///documents'), cache: new Directory('file:///cache') },
};
