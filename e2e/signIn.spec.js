import { linkRetailer } from '../server/testing/shopper.js';
import { button, field, openTab, text } from './support/actions.js';
import { expireAccessToken } from './support/device.js';
import { expect, test } from './support/test.js';

const codes = new Map();
test.use({ serverOptions: { showCode: (email, code) => codes.set(email, code) } });

async function submitPassword(page, { email, password }) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await field(page, 'Password').press('Enter');
}

async function askForCode(page, email) {
  await page.goto('/');
  await field(page, 'E-mail').fill(email);
  await button(page, 'E-mail me a code instead').click();
  await button(page, 'Send code').click();
  await expect(field(page, 'One-time code')).toBeVisible();
  return codes.get(email);
}

async function submitCode(page, code) {
  await field(page, 'One-time code').fill(code);
  await button(page, 'Sign in').click();
}

test('signing up leads to Supermarket Setup, which can be put off', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Create an account').click();
  await submitPassword(page, { email: ' Sam@Example.com ', password: 'short' });
  await expect(text(page, 'Choose a password of at least 8 characters')).toBeVisible();

  await field(page, 'Password').fill('long enough now');
  await button(page, 'Sign up').click();
  await button(page, 'Not now').click();
  await expect(text(page, 'No recipes yet')).toBeVisible();

  await page.reload();
  await openTab(page, 'Settings');
  await expect(text(page, 'sam@example.com')).toBeVisible();
});

test("a wrong password shows the server's message; the right one opens Home", async ({
  page,
  cook,
}) => {
  await linkRetailer(cook, 'tumblewick');
  await page.goto('/');
  await submitPassword(page, { ...cook, password: 'not my password' });
  await expect(text(page, 'Wrong e-mail or password')).toBeVisible();

  await submitPassword(page, cook);
  await expect(text(page, 'No recipes yet')).toBeVisible();
});

test('a code creates an account, which can then set a password', async ({ page, server }) => {
  const code = await askForCode(page, 'new@example.com');
  await submitCode(page, code === '000000' ? '111111' : '000000');
  await expect(text(page, 'That code is wrong or has expired')).toBeVisible();
  await submitCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);
  await button(page, 'Not now').click();

  await openTab(page, 'Settings');
  await button(page, 'Password, Not set').click();
  await field(page, 'New password').fill('my first password');
  await button(page, 'Save').click();
  await expect(text(page, 'Your new password is saved')).toBeVisible();
  expect((await server.signIn('new@example.com', 'my first password')).id).toBeDefined();
});

test('the first code sign-in opens Home, and says that the password has gone', async ({
  page,
  cook,
}) => {
  await linkRetailer(cook, 'tumblewick');
  await submitCode(page, await askForCode(page, cook.email));
  await expect(text(page, 'No recipes yet')).toBeVisible();
  await expect(text(page, /old password no longer works.*Settings/)).toBeVisible();
});

test('an expired token is renewed; an ended session returns to Sign in', async ({
  page,
  server,
  cook,
  openApp,
}) => {
  await openApp(cook);
  await expireAccessToken(page, server, cook);
  await page.reload();
  await expect(text(page, 'No recipes yet')).toBeVisible();

  const otherDevice = await server.signIn(cook.email);
  await otherDevice.put('/me/password', {
    password: 'another one',
    currentPassword: cook.password,
  });
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
});
