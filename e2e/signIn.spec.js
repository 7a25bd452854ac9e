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

async function askForCode(page, email, link = 'E-mail me a code instead') {
  await page.goto('/');
  await field(page, 'E-mail').fill(email);
  await button(page, link).click();
  await button(page, 'Send code').click();
  await expect(field(page, 'One-time code')).toBeVisible();
  return codes.get(email);
}

async function submitCode(page, code) {
  await field(page, 'One-time code').fill(code);
  await button(page, 'Sign in').click();
}

async function signInWithoutPassword(page) {
  await button(page, "I don't know the password").click();
  await button(page, 'Remove and sign in').click();
}

async function keepEverything(page, password) {
  await field(page, 'Current password').fill(password);
  await button(page, 'Keep everything').click();
}

test('signing up leads to Supermarket Setup, which can be put off', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Create an account').click();
  await submitPassword(page, { email: ' R&D@Example.com ', password: 'short' });
  await expect(text(page, 'Choose a password of at least 8 characters')).toBeVisible();

  await field(page, 'Password').fill('long enough now');
  await button(page, 'Sign up').click();
  await button(page, 'Not now').click();
  await expect(text(page, 'No recipes yet')).toBeVisible();

  await page.reload();
  await openTab(page, 'Settings');
  await expect(text(page, 'r&d@example.com')).toBeVisible();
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

test.describe('the first code for an account with a password', () => {
  test.beforeEach(async ({ page, cook }) => {
    await cook.patch('/me', { postcode: 'M1 1AE' });
    await linkRetailer(cook, 'tumblewick');
    await submitCode(page, await askForCode(page, cook.email));
    await expect(text(page, /these go: .*supermarket link, the postcode/)).toBeVisible();
    expect((await cook.get('/me')).status).toBe(200);
  });

  test('keeps everything, given the password', async ({ page, server, cook }) => {
    await keepEverything(page, 'a wrong guess');
    await expect(text(page, 'That password is wrong')).toBeVisible();
    await keepEverything(page, cook.password);

    await expect(text(page, 'No recipes yet')).toBeVisible();
    expect((await cook.get('/me')).body.postcode).toBe('M1 1AE');
    expect((await server.signIn(cook.email)).id).toBe(cook.id);
  });

  test('removes what it said it would, without the password', async ({ page, cook }) => {
    await signInWithoutPassword(page);
    await expect(text(page, /old password no longer works.*Settings/)).toBeVisible();
    await expect(text(page, 'Where do you shop?')).toBeVisible();
    await expect(field(page, 'Postcode')).toHaveValue('');
    expect((await cook.get('/me')).status).toBe(401);
  });

  test('can be replaced if it runs out meanwhile', async ({ page, server, cook }) => {
    await server.db.deleteFrom('oneTimeCodes').execute();
    await keepEverything(page, cook.password);
    await expect(text(page, 'That code is wrong or has expired')).toBeVisible();
    await button(page, 'Get a new code').click();
    await expect(field(page, 'E-mail')).toHaveValue(cook.email);
  });
});

test('"Forgot password?" saves a new one', async ({ page, server, cook }) => {
  await field(page, 'One-time code').fill(await askForCode(page, cook.email, 'Forgot password?'));
  await field(page, 'New password').fill('one I will recall');
  await button(page, 'Save and sign in').click();
  await signInWithoutPassword(page);

  await expect(text(page, 'Your new password is saved')).toBeVisible();
  expect((await server.signIn(cook.email, 'one I will recall')).id).toBe(cook.id);
});

test('Settings asks for no old password just after a code, and does later', async ({
  page,
  server,
}) => {
  const email = 'forgetful@example.com';
  await server.call('POST', '/auth/otp', { email });
  await server.call('POST', '/auth/otp', {
    email,
    code: codes.get(email),
    newPassword: 'soon forgotten',
  });
  await submitCode(page, await askForCode(page, email));
  await button(page, 'Not now').click();
  await openTab(page, 'Settings');

  async function replaceWith(password) {
    await button(page, /^Password, /).click();
    await field(page, 'New password').fill(password);
    await button(page, 'Save').click();
  }
  await replaceWith('one I will recall');
  await expect(text(page, 'Your new password is saved')).toBeVisible();
  expect((await server.signIn(email, 'one I will recall')).id).toBeDefined();

  await server.db.updateTable('sessions').set({ codeEnteredAt: '2020-01-01T00:00:00Z' }).execute();
  await replaceWith('much later on');
  await field(page, 'Current password').fill('one I will recall');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await server.signIn(email, 'much later on')).id).toBeDefined();
});

test('an expired token is renewed; an ended session returns to Sign in, with the reason', async ({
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
  await expect(text(page, /password was changed on another device/)).toBeVisible();
});
