import { openingWeek, today } from '../core/calendar.js';
import { button, openTab, recipeCard, text } from './support/actions.js';
import { cutOffApi, expireAccessToken, keptOffline, storedOn } from './support/device.js';
import { publishDinner } from './support/recipes.js';
import { expect, test } from './support/test.js';

async function expectEveryStep(page, { steps }) {
  for (const step of steps) {
    if (step.order > 1) await button(page, 'Next').click();
    await expect(text(page, step.text)).toBeInViewport();
  }
}

const pictureWidth = (page) =>
  page
    .locator('img[src^="blob:"]')
    .filter({ visible: true })
    .evaluate((image) => image.naturalWidth);

test('Check 10: Offline cooking', async ({ page, context, server, cook, openApp }) => {
  const pilau = await publishDinner(server, 'Pilau');
  await openApp(cook);
  await button(page, 'Save Pilau').click();
  await keptOffline(page, [pilau]);

  await context.setOffline(true);
  await openTab(page, 'Favourites');
  await recipeCard(page, 'Pilau').click();
  await button(page, 'Cook').click();
  await expectEveryStep(page, pilau);
});

test('a recipe saved on another device opens after a cold start with no API and an expired token', async ({
  page,
  server,
  cook,
  openApp,
}) => {
  const pilau = await publishDinner(server, 'Pilau');
  await cook.put(`/favourites/${pilau.id}`);
  await openApp(cook);
  await keptOffline(page, [pilau]);

  await expireAccessToken(page, server, cook);
  const reconnect = await cutOffApi(page);
  await page.reload();
  await button(page, 'Open favourites').click();
  await recipeCard(page, 'Pilau').click();
  await expect.poll(() => pictureWidth(page)).toBeGreaterThan(0);
  await button(page, 'Cook').click();
  await expectEveryStep(page, pilau);
  await button(page, 'Finish').click();

  await reconnect();
  await page.reload();
  await expect(recipeCard(page, 'Pilau')).toBeVisible();
});

test('a planned recipe that is withdrawn stays readable offline, and is marked', async ({
  page,
  server,
  cook,
  openApp,
}) => {
  const pilau = await publishDinner(server, 'Pilau');
  const date = openingWeek(today());
  await cook.post('/plan-entries', { recipeId: pilau.id, date, servings: 6 });
  await openApp(cook);
  await keptOffline(page, [pilau]);
  await (await server.signUpEditor()).post(`/recipes/${pilau.id}/withdraw`);
  await page.reload();
  await expect
    .poll(async () => (await storedOn(page)).text)
    .toMatch(/"withdrawn"[^\n]*"steps"|"steps"[^\n]*"withdrawn"/);

  await expireAccessToken(page, server, cook);
  await cutOffApi(page);
  await page.reload();
  await openTab(page, 'Week');
  await text(page, 'Pilau').click();
  await expect(text(page, 'No longer available')).toBeVisible();
  await expect(button(page, 'Add to week')).toBeHidden();
  await button(page, 'Cook').click();
  await expect(page.getByRole('listitem')).toHaveText(['Rice600 g']);
  await expectEveryStep(page, pilau);
});

test('a heart tapped offline is sent on reconnecting', async ({
  page,
  context,
  server,
  cook,
  openApp,
}) => {
  const pilau = await publishDinner(server, 'Pilau');
  const savedOnServer = async () => (await cook.get('/favourites')).body.items.length;
  await openApp(cook);
  await expect(recipeCard(page, 'Pilau')).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Save Pilau').click();
  await expect(button(page, 'Unsave Pilau')).toBeVisible();
  await recipeCard(page, 'Pilau').click();
  await expect(text(page, "You're offline")).toBeVisible();
  expect(await savedOnServer()).toBe(0);

  await context.setOffline(false);
  await expect.poll(savedOnServer).toBe(1);
  await expect(button(page, 'Cook')).toBeVisible();
  await keptOffline(page, [pilau]);
});

test('a recipe hearted offline is marked until it is on the device, and sign-out warns of its heart', async ({
  page,
  context,
  server,
  cook,
  openApp,
}) => {
  const pilau = await publishDinner(server, 'Pilau');
  await openApp(cook);
  await expect(recipeCard(page, 'Pilau')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Save Pilau').click();
  await openTab(page, 'Favourites');
  await expect(text(page, 'Not on this device yet')).toBeVisible();

  await openTab(page, 'Settings');
  await button(page, /^Sign out/).click();
  await expect(text(page, /\(Pilau\) hasn't reached your account/)).toBeVisible();
  await expect(button(page, 'Sign out anyway')).toBeVisible();
  await context.setOffline(false);
  await expect(button(page, 'Sign out anyway')).toBeHidden();
  await button(page, 'Cancel').click();

  await keptOffline(page, [pilau]);
  await openTab(page, 'Favourites');
  await expect(recipeCard(page, 'Pilau')).toBeVisible();
  await expect(text(page, 'Not on this device yet')).toBeHidden();
});

test("a stalled picture holds up no recipe's text, and is given up", async ({
  page,
  server,
  cook,
  openApp,
}) => {
  const [pilau, risotto] = [
    await publishDinner(server, 'Pilau'),
    await server.publishRecipe({ title: 'Risotto', steps: [{ text: 'Stir the risotto.' }] }),
  ];
  await page.clock.install();
  await openApp(cook);
  const isDownload = (url) => url.href.endsWith(`/media/${pilau.imageKey}`);
  await page.route(isDownload, () => {}, { times: 1 });
  const stalled = page.waitForRequest((request) => isDownload(new URL(request.url())));
  await button(page, 'Save Pilau').click();
  await stalled;
  await button(page, 'Save Risotto').click();
  await keptOffline(page, [risotto]);

  await page.clock.fastForward(30_000);
  await keptOffline(page, [pilau, risotto]);
});

test("a renamed chef's new name reaches a planned recipe", async ({
  page,
  server,
  cook,
  openApp,
}) => {
  const pilau = await publishDinner(server, 'Pilau');
  await cook.post('/plan-entries', { recipeId: pilau.id, date: openingWeek(today()), servings: 2 });
  await openApp(cook);
  await keptOffline(page, [pilau]);
  await (
    await server.signUpEditor()
  ).put(`/chefs/${pilau.chefId}`, { displayName: 'Asha Renamed' });
  await openTab(page, 'Week');
  await expect.poll(async () => (await storedOn(page)).text).toMatch(/"Asha Renamed"[^\n]*"steps"/);
});

test('a withdrawn favourite stays, marked and without a heart, until it is removed', async ({
  page,
  server,
  cook,
  openApp,
}) => {
  const pilau = await publishDinner(server, 'Pilau');
  await cook.put(`/favourites/${pilau.id}`);
  await openApp(cook);
  await keptOffline(page, [pilau]);
  await (await server.signUpEditor()).post(`/recipes/${pilau.id}/withdraw`);

  await openTab(page, 'Favourites');
  await expect(text(page, 'No longer available')).toBeVisible();
  await expect(button(page, /save Pilau/i)).toBeHidden();
  await recipeCard(page, 'Pilau').click();
  await expect(button(page, 'Cook')).toBeVisible();
  await expect(button(page, /save Pilau/i)).toBeHidden();
  await button(page, 'Back').click();

  await button(page, 'Remove Pilau from favourites').click();
  await expect(text(page, 'No favourites yet')).toBeVisible();
  await expect.poll(async () => (await cook.get('/favourites')).body.withdrawn).toEqual([]);
});
