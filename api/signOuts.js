// Sign-outs that the server has yet to hear of. Only a session's id is kept for this: unlike a
// token, it names nobody and can do nothing except end that session.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { client } from './client';

const PREFIX = 'recipe-grocery.signOuts/';

export const noteSignOut = (sessionId) => AsyncStorage.setItem(PREFIX + sessionId, '1');

export const sendSignOut = (sessionId) =>
  client.post('/auth/logout', { sessionId }, { anonymous: true });

/** Tells the server of each noted sign-out. Never rejects: what fails waits for the next call. */
export async function sendNotedSignOuts() {
  const keys = await AsyncStorage.getAllKeys().catch(() => []);
  const sending = keys
    .filter((key) => key.startsWith(PREFIX))
    .map((key) => sendSignOut(key.slice(PREFIX.length)).then(() => AsyncStorage.removeItem(key)));
  await Promise.allSettled(sending);
}
