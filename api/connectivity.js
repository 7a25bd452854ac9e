import NetInfo from '@react-native-community/netinfo';

// Left on, the reachability check pings a third party's host.
NetInfo.configure({ reachabilityShouldRun: () => false });

let reportedOnline = true;
let online = true;
const listeners = new Set();

function setOnline(nowOnline) {
  if (nowOnline === online) return;
  online = nowOnline;
  listeners.forEach((listener) => listener(online));
}

NetInfo.addEventListener(({ isConnected }) => {
  reportedOnline = isConnected !== false; // null means not known yet
  setOnline(reportedOnline);
});

export const isOnline = () => online;

/** NetInfo misses changes while the app is in the background, so a reply overrules it. */
export const noteReply = () => setOnline(true);

/** With no reply to go by, NetInfo is believed again. */
export const noteNoReply = () => setOnline(reportedOnline);

/** Calls `listener(online)` on each change, and returns the function that stops it. */
export function onConnectivityChange(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
