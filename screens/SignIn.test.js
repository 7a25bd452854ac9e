import { act, screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { noteSignOut } from '../api/signOuts';
import { CODE, refusal } from '../testing/accountsFake';
import { EMAIL, fill, launchApp, PASSWORD, press } from '../testing/app';
import { installFakeApi, listOf, TIMED_OUT } from '../testing/fakeApi';

async function signInWith(email, password) {
  await fill('E-mail', email);
  await fill('Password', password);
  await press('Sign in');
}

let api;
beforeEach(async () => {
  api = installFakeApi();
  api.addAccount(EMAIL, PASSWORD);
  await launchApp();
});

test('names what is wrong with each field, and sends nothing', async () => {
  await signInWith('sam', '');
  expect(await screen.findByText('Enter an e-mail address like name@example.com')).toBeVisible();
  expect(screen.getByText('Enter your password')).toBeVisible();
  expect(api.calls).toEqual([]);
});

test("shows the server's message for wrong credentials, and keeps what was typed", async () => {
  await signInWith(EMAIL, 'not it');
  expect(await screen.findByText('Wrong e-mail or password')).toBeVisible();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
  expect(api.calls).toEqual(['POST /auth/login']);
});

test('a time-out offers Retry', async () => {
  api.on('POST /auth/login', () => Promise.reject(TIMED_OUT));
  await signInWith(' Sam@Example.com ', PASSWORD);
  await screen.findByText(/took too long/);
  api.on('POST /auth/login', api.routes['POST /auth/login']);
  await press('Retry');
  expect(await screen.findByText('Where do you shop?')).toBeVisible();
});

test('a sign-out is sent again until the server is back, and then no more', async () => {
  const wait = () => act(() => jest.advanceTimersByTimeAsync(30000));
  await noteSignOut('earlier');
  api.on('POST /auth/logout', () => Promise.reject(TIMED_OUT));
  await wait();
  api.on('POST /auth/logout', api.routes['POST /auth/logout']);
  await wait();
  await wait();
  expect(api.count('POST /auth/logout')).toBe(2);
});

test('a password typed earlier is never sent with a code, which alone needs a yes', async () => {
  const sent = [];
  api.on('POST /auth/otp', (request) => {
    sent.push(request.body);
    if (request.body.warnFirst) throw refusal(409, 'password_wanted');
    return api.routes['POST /auth/otp'](request);
  });
  await signInWith(EMAIL, 'not it');
  await press('E-mail me a code instead');
  await press('Send code');
  await fill('One-time code', CODE);
  await press('Sign in');
  expect(await screen.findByLabelText('Current password')).toHaveDisplayValue('');
  await press("I don't know the password");
  await press('Remove and sign in');

  expect(await screen.findByText('Where do you shop?')).toBeVisible();
  expect(sent).toEqual([
    { email: EMAIL },
    { email: EMAIL, code: CODE, warnFirst: true },
    { email: EMAIL, code: CODE },
  ]);
});

test("a code signs in, and a supermarket links through the app's scheme", async () => {
  const link = jest.fn(({ body }) => body);
  api.on('GET /retailers', () => listOf([{ id: 'shop', name: 'The Shop', standIn: true }]));
  api.on('POST /retailer-links/start', () => ({ signInUrl: 'https://shop.test/sign-in' }));
  api.on('POST /retailer-links', link);
  openAuthSessionAsync.mockResolvedValue({
    type: 'success',
    url: 'recipegrocery://linked?code=a%2Bb&state=s',
  });

  await fill('E-mail', EMAIL);
  await press('E-mail me a code instead');
  await press('Send code');
  await fill('One-time code', CODE);
  await press('Sign in');
  await fill('Postcode', 'm11ae');
  await press('Find supermarkets');
  await press('Link The Shop');

  expect(await screen.findByText('The Shop is linked')).toBeVisible();
  expect(await screen.findByText('No recipes yet')).toBeVisible();
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://shop.test/sign-in',
    'recipegrocery://linked',
  );
  expect(link).toHaveReturnedWith({
    retailerId: 'shop',
    postcode: 'M1 1AE',
    code: 'a+b',
    state: 's',
  });
});
