import { linkRetailer } from '../server/testing/shopper.js';
import { button, field, openTab, recipeCard, text } from './support/actions.js';
import { keptOffline, storedOn } from './support/device.js';
import { publishDinner } from './support/recipes.js';
import { expect, test } from './support/test.js';

const NOTHING = { text: '', caches: [] };
const confirm = (page, label) => button(page.getByRole('dialog'), label).click();

test('default servings and diets are saved, and shape Home and recipes', async ({
  page,
  server,
  cook,
  openApp,
}) => {
  await server.publishRecipe({ title: 'Dal', tags: ['vegan'] });
  await server.publishRecipe({ title: 'Steak' });
  await openApp(cook);
  await openTab(page, 'Settings');
  await button(page, 'Default servings, 2').click();
  await button(page, 'Increase default servings').click();
  await confirm(page, 'Save');
  await button(page, 'Dietary defaults, None').click();
  await confirm(page, 'Vegetarian');
  await confirm(page, 'Save');
  await expect(button(page, 'Dietary defaults, Vegetarian')).toBeVisible();

  await openTab(page, 'Home');
  await expect(button(page, 'Vegetarian')).toHaveAttribute('aria-pressed', 'true');
  await expect(recipeCard(page, 'Steak')).toBeHidden();
  await recipeCard(page, 'Dal').click();
  await expect(text(page, '300 g')).toBeVisible();
  expect((await cook.get('/me')).body).toMatchObject({
    defaultServings: 3,
    dietDefaults: ['vegetarian'],
  });
});

test('a failed save says why and keeps what was typed', async ({
  page,
  context,
  cook,
  openApp,
}) => {
  await openApp(cook);
  await openTab(page, 'Settings');
  await button(page, 'Postcode, Not set').click();
  await field(page, 'Postcode').fill(' nr 10 3ez');
  await context.setOffline(true);
  await confirm(page, 'Save');
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(/You're offline/);

  await context.setOffline(false);
  await confirm(page, 'Retry');
  await expect(button(page, 'Postcode, NR10 3EZ')).toBeVisible();
});

test('a new password needs the current one, and this device stays signed in', async ({
  page,
  server,
  cook,
  openApp,
}) => {
  await openApp(cook);
  await openTab(page, 'Settings');
  await button(page, /^Password, /).click();
  await field(page, 'Current password').fill('a guess');
  await field(page, 'New password').fill('a brand new one');
  await confirm(page, 'Save');
  await expect(text(page, 'Your current password is wrong')).toBeVisible();
  await field(page, 'Current password').fill(cook.password);
  await confirm(page, 'Save');
  await expect(text(page, 'Your new password is saved')).toBeVisible();

  await page.reload();
  await expect(text(page, 'No recipes yet')).toBeVisible();
  expect((await server.signIn(cook.email, 'a brand new one')).id).toBe(cook.id);
});

test('the supermarket can be unlinked', async ({ page, cook, openApp }) => {
  await linkRetailer(cook, 'tumblewick');
  await openApp(cook);
  await openTab(page, 'Settings');
  await button(page, 'Unlink supermarket').click();
  await confirm(page, 'Unlink');
  await expect(button(page, 'Supermarket, Not linked')).toBeVisible();
});

test.describe('leaving', () => {
  test.beforeEach(async ({ page, server, cook, openApp }) => {
    const pilau = await publishDinner(server, 'Pilau');
    await cook.put(`/favourites/${pilau.id}`);
    await openApp(cook);
    await keptOffline(page, [pilau]);
    await openTab(page, 'Settings');
  });

  for (const offline of [false, true]) {
    test(`signing out ${offline ? 'offline' : 'online'} clears the device and ends the session`, async ({
      page,
      context,
      server,
      cook,
    }) => {
      await context.setOffline(offline);
      await button(page, /^Sign out/).click();
      await confirm(page, 'Sign out');
      await expect(button(page, 'Sign in')).toBeVisible();
      if (offline) {
        const onlyNote = { ...NOTHING, text: expect.stringMatching(/^\S+signOuts\/[\w-]{36}\n1$/) };
        await expect.poll(() => storedOn(page)).toEqual(onlyNote);
        await context.setOffline(false);
      }

      await expect.poll(() => storedOn(page)).toEqual(NOTHING);
      const { refreshToken } = cook;
      expect((await server.call('POST', '/auth/refresh', { refreshToken })).status).toBe(401);
    });
  }

  test('deleting the account warns about deliveries, and leaves nothing', async ({
    page,
    cook,
  }) => {
    await button(page, 'Delete account').click();
    await expect(text(page, /does not cancel any delivery/)).toBeVisible();
    await confirm(page, 'Delete');

    await expect(text(page, 'Your account has been deleted')).toBeVisible();
    await expect.poll(() => storedOn(page)).toEqual(NOTHING);
    expect((await cook.get('/me')).status).toBe(401);
  });
});
