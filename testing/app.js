import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { clearTokens, saveTokens } from '../api/tokens';
import App from '../App';
import { createStore, startStore } from '../store';

export const EMAIL = 'sam@example.com';
export const PASSWORD = 'correct horse battery';

let stopStore;

afterEach(async () => {
  cleanup();
  stopStore?.();
  stopStore = undefined;
  await clearTokens();
  jest.useRealTimers();
});

/** Leaves the device as an earlier sign-in would have. A negative `lifetime` expires the token. */
export async function signInDevice(api, { lifetime, ...fields } = {}) {
  const user = api.addAccount(EMAIL, PASSWORD, fields);
  await saveTokens(api.issueTokens(user, lifetime));
  return user;
}

/** A cold start without screens: a new store, which knows only what the device holds. */
export async function launchStore() {
  stopStore?.();
  const store = createStore();
  stopStore = startStore(store);
  await waitFor(() => expect(store.getState().session.status).not.toBe('starting'));
  return store;
}

const settle = () => act(() => jest.advanceTimersByTimeAsync(0));

/** A cold start of the whole app. Timers are faked, so that no animation outlives the test. */
export async function launchApp() {
  jest.useFakeTimers();
  render(<App />);
  await settle();
}

export async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await settle();
}

export async function fill(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
}

/** Everything in AsyncStorage, as one text. */
export const storedText = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat().join('\n');
