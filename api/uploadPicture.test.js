import { launchImageLibraryAsync } from 'expo-image-picker';
import { signInDevice } from '../testing/app';
import { device } from '../testing/device';
import { installFakeApi } from '../testing/fakeApi';
import { uplink } from '../testing/uplink';
import { client } from './client';
import { pickPicture, uploadPicture } from './uploadPicture';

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

describe("through React Native's own request and form", () => {
  const photo = { uri: 'file:///cache/photo.jpg', fileSize: 1.6e6 };

  /** Resolves to the key or the failure, with the seconds that it took. */
  async function upload(picked, kbitPerSec) {
    launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: [picked] });
    Object.assign(uplink, { kbitPerSec, reply: { imageKey: 'abc' } });
    const startedAt = Date.now();
    const outcome = uploadPicture(await pickPicture())
      .catch((error) => error)
      .then((result) => ({ result, seconds: (Date.now() - startedAt) / 1000 }));
    await jest.advanceTimersByTimeAsync(200000);
    return outcome;
  }

  beforeEach(async () => {
    await signInDevice(installFakeApi(), { role: 'editor' });
    client.defaults.adapter = 'xhr';
    device.files.set(photo.uri, 'x'.repeat(photo.fileSize));
    jest.useFakeTimers();
  });

  test('a 1.6 MB photo arrives at 750 kbit/s, as a named file', async () => {
    const { result, seconds } = await upload(photo, 750);
    expect(result).toBe('abc');
    expect(seconds).toBeGreaterThan(15);
    expect(uplink.lastRequest).toMatchObject({
      url: expect.stringMatching(/\/media$/),
      headers: { authorization: expect.stringMatching(/^Bearer /) },
      parts: [{ fieldName: 'file', uri: photo.uri, name: 'picture' }],
    });
  });

  test("it arrives when the picker doesn't give its size", async () => {
    expect((await upload({ ...photo, fileSize: null }, 750)).result).toBe('abc');
  });

  test('a stalled upload ends as a time-out', async () => {
    const { result, seconds } = await upload(photo, 1);
    expect(result.code).toBe('timeout');
    expect(seconds).toBeLessThan(70);
  });
});
