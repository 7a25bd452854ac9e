import { launchImageLibraryAsync } from 'expo-image-picker';
import { signInDevice } from '../testing/app';
import { installFakeApi } from '../testing/fakeApi';
import { client } from './client';
import { pickPicture, uploadPicture } from './uploadPicture';

// As on a phone, React Native's FormData is in place before axios loads and takes note of it.
jest.mock('axios', () => {
  global.FormData = require('react-native/Libraries/Network/FormData').default;
  return jest.requireActual('axios');
});
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

test('the picker is asked to convert HEIC on both phones, and may be cancelled', async () => {
  expect(await pickPicture()).toBeNull();
  const [options] = launchImageLibraryAsync.mock.lastCall;
  expect(options.preferredAssetRepresentationMode).toBe('compatible');
  expect(options.quality).toBeLessThan(1);
});

test("a phone's file goes out as a named, typed part of React Native's own form", async () => {
  await signInDevice(installFakeApi(), { role: 'editor' });
  client.defaults.adapter = jest.fn(async () => ({ status: 201, data: { imageKey: 'abc' } }));

  expect(await uploadPicture({ uri: 'file:///cache/photo.jpg' })).toBe('abc');
  const [{ url, data }] = client.defaults.adapter.mock.lastCall;
  expect(url).toBe('/media');
  expect(data.getParts()).toMatchObject([
    {
      uri: 'file:///cache/photo.jpg',
      headers: {
        'content-disposition': expect.stringContaining('filename="picture"'),
        'content-type': 'application/octet-stream',
      },
    },
  ]);
});
