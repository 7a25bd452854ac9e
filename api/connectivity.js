import NetInfo from '@react-native-community/netinfo';

// Left on, the reachability check pings a third party's host.
NetInfo.configure({ reachabilityShouldRun: () => false });

let online = true;
const listeners = new Set();

NetInfo.addEventListener(({ isConnected }) => {
  const nowOnline = isConnected !== false; // null means not known yet
  if (nowOnline === online) return;
  online = nowOnline;
  listeners.forEach((listener) => listener(online));
});

export const isOnline = () => online;

/** Calls `listener(online)` on each change, and returns the function that stops it. */
export function onConnectivityChange(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
