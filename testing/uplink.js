// A stand-in for React Native's native networking, for multipart uploads of the device's files.
// What it refuses, and how it reports a time-out, follow the Kotlin and Objective-C source.
import { Platform } from 'react-native';
import { device } from './device';

/** Set `kbitPerSec` and the server's `reply`. `lastRequest` is `{url, headers, parts}`. */
export const uplink = {};

const listeners = new Set();
let requests = 0;

const emit = (event, ...args) =>
  [...listeners].forEach((entry) => entry.event === event && entry.listener(args));

function refusalOf(headers, parts) {
  if (!parts.every(({ uri }) => device.files.has(uri))) return 'Could not retrieve file for uri';
  if (Platform.OS !== 'android') return null;
  const { 'content-type': type = 'multipart/form-data' } = headers;
  if (!type.startsWith('multipart/')) return `multipart != ${type}`;
  const untyped = parts.some((part) => !part.headers['content-type']);
  return untyped ? 'Binary FormData part needs a content-type header.' : null;
}

export const networking = {
  addListener(event, listener) {
    const entry = { event, listener };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  },
  abortRequest() {},
  sendRequest(_method, _name, url, headers, form, _type, _incremental, timeout, onCreated) {
    const id = ++requests;
    const parts = form.getParts();
    const end = (error, timedOut) => emit('didCompleteNetworkResponse', id, error, timedOut);
    uplink.lastRequest = { url, headers, parts };
    onCreated(id);

    const refusal = refusalOf(headers, parts);
    if (refusal) return void setTimeout(() => end(refusal, false));
    const bytes = parts.reduce((sum, { uri }) => sum + device.files.get(uri).length, 0);
    const takesMs = (bytes * 8) / uplink.kbitPerSec;
    if (timeout > 0 && takesMs > timeout) {
      return void setTimeout(() => end('timeout', Platform.OS === 'ios'), timeout);
    }
    setTimeout(() => {
      emit('didReceiveNetworkResponse', id, 201, { 'content-type': 'application/json' }, url);
      emit('didReceiveNetworkData', id, JSON.stringify(uplink.reply));
      end(null, false);
    }, takesMs);
  },
};

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: require('./uplink').networking,
}));

// As on a phone, React Native's own classes are in place before axios loads and takes note of them.
global.FormData = require('react-native/Libraries/Network/FormData').default;
global.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
