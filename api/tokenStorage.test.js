import AsyncStorage from '@react-native-async-storage/async-storage';
import { launchStore, signInDevice } from '../testing/app';
import { device } from '../testing/device';
import { installFakeApi } from '../testing/fakeApi';

const statusAtLaunch = async () => (await launchStore()).getState().session.status;

beforeEach(() => signInDevice(installFakeApi()));

test('a restart keeps the user signed in', async () => {
  expect(await statusAtLaunch()).toBe('signedIn');
});

test('a reinstall, which only the keychain outlives, signs nobody in', async () => {
  await AsyncStorage.clear();
  expect(await statusAtLaunch()).toBe('signedOut');
  expect(device.keychain.size).toBe(0);
});

test('someone who signed in with a release that left only its cache stays signed in', async () => {
  await AsyncStorage.clear();
  await AsyncStorage.setItem('recipe-grocery.cache/me', '{}');
  expect(await statusAtLaunch()).toBe('signedIn');
});
