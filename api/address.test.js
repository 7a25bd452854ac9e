function addressWith({ setting, hostUri }) {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { hostUri } }));
  process.env.EXPO_PUBLIC_API_URL = setting ?? '';
  return require('./address').API_URL;
}

afterEach(() => delete process.env.EXPO_PUBLIC_API_URL);

test('a development build, which is told no host, calls the address that it was given', () => {
  expect(addressWith({ setting: 'http://192.168.1.20:3000/' })).toBe('http://192.168.1.20:3000');
});

test('Expo Go calls the given address, or else the computer that serves its JavaScript', () => {
  const hostUri = '192.168.1.20:8081';
  expect(addressWith({ hostUri, setting: 'https://shop.example' })).toBe('https://shop.example');
  expect(addressWith({ hostUri })).toBe('http://192.168.1.20:3000');
});
