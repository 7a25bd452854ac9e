import { button, openTab, recipeCard, text } from './support/actions.js';
import { cutOffApi } from './support/device.js';
import { expect, test } from './support/test.js';

const searchBox = (page) => page.getByRole('searchbox', { name: 'Search recipes' });

test('Check 1: Empty catalogue', async ({ page, cook, openApp }) => {
  await openApp(cook);
  await expect(text(page, 'No recipes yet')).toBeVisible();
});

test('Check 4: Scaling', async ({ page, server, cook, openApp }) => {
  await server.publishRecipe({
    title: 'Pilau',
    baseServings: 4,
    ingredients: [{ name: 'rice', quantity: 400, unit: 'g' }],
  });
  await cook.patch('/me', { defaultServings: 4 });
  await openApp(cook);
  await recipeCard(page, 'Pilau').click();
  await expect(text(page, '400 g')).toBeVisible();

  await button(page, 'Decrease servings').click();
  await button(page, 'Decrease servings').click();
  await expect(text(page, '200 g')).toBeVisible();
});

test('Check 6: Vegan filter', async ({ page, server, cook, openApp }) => {
  await server.publishRecipe({ title: 'Dal', tags: ['vegan'] });
  await server.publishRecipe({ title: 'Omelette', tags: ['vegetarian'] });
  await server.publishRecipe({ title: 'Steak' });
  await openApp(cook);
  await expect(recipeCard(page, 'Steak')).toBeVisible();

  await button(page, 'Vegan').click();
  await expect(button(page, 'Vegan')).toHaveAttribute('aria-pressed', 'true');
  await expect(recipeCard(page, 'Steak')).toBeHidden();
  await expect(recipeCard(page, 'Omelette')).toBeHidden();
  await expect(recipeCard(page, 'Dal')).toBeVisible();
});

test('a search is plain text, and no match has its own message', async ({
  page,
  server,
  cook,
  openApp,
}) => {
  await server.publishRecipe({ title: '100% rye (dark) <b>loaf</b>' });
  await server.publishRecipe({ title: 'Steak' });
  await openApp(cook);
  await expect(recipeCard(page, 'Steak')).toBeVisible();

  await searchBox(page).fill('100% rye (');
  await expect(recipeCard(page, 'Steak')).toBeHidden();
  await expect(text(page, '100% rye (dark) <b>loaf</b>')).toBeVisible();

  await searchBox(page).fill('"haggis_');
  await expect(text(page, 'No recipes match')).toBeVisible();
  await button(page, 'Show all recipes').click();
  await expect(recipeCard(page, 'Steak')).toBeVisible();
});

test('a search finds tags, and forgives punctuation and a slip', async ({
  page,
  server,
  cook,
  openApp,
}) => {
  await server.publishRecipe({ title: 'Chickpea curry', tags: ['vegan'] });
  await server.publishRecipe({ title: 'Fish and chips' });
  await openApp(cook);
  for (const [words, found, other] of [
    ['vegan curry.', 'Chickpea curry', 'Fish and chips'],
    ['fish & chips', 'Fish and chips', 'Chickpea curry'],
    ['chikpea with rice', 'Chickpea curry', 'Fish and chips'],
  ]) {
    await searchBox(page).fill(words);
    await expect(recipeCard(page, other)).toBeHidden();
    await expect(recipeCard(page, found)).toBeVisible();
  }
});

test('on a slow connection a chip shows that it is loading, and nothing that it rules out', async ({
  page,
  server,
  cook,
  openApp,
}) => {
  await server.publishRecipe({ title: 'Dal', tags: ['vegan'] });
  await server.publishRecipe({ title: 'Steak' });
  await openApp(cook);
  await expect(recipeCard(page, 'Steak')).toBeVisible();
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(/tag=vegan/, (route) => released.then(() => route.continue()));

  const loading = page.getByRole('progressbar', { name: 'Loading recipes' });
  await button(page, 'Vegan').click();
  await expect(loading).toBeVisible();
  await expect(recipeCard(page, 'Steak')).toBeHidden();
  release();
  await expect(loading).toBeHidden();
  await expect(recipeCard(page, 'Dal')).toBeVisible();
});

test('a dietary default that is set again applies, though its chip was switched off', async ({
  page,
  cook,
  openApp,
}) => {
  async function toggleDefault() {
    await openTab(page, 'Settings');
    await button(page, /^Dietary defaults/).click();
    await button(page, 'Vegan').click();
    await button(page, 'Save').click();
    await expect(button(page, 'Save')).toBeHidden();
  }
  await cook.patch('/me', { dietDefaults: ['vegan'] });
  await openApp(cook);
  await expect(button(page, 'Vegan')).toHaveAttribute('aria-pressed', 'true');
  await button(page, 'Vegan').click();
  await toggleDefault();
  await toggleDefault();
  await openTab(page, 'Home');
  await expect(button(page, 'Vegan')).toHaveAttribute('aria-pressed', 'true');
});

test('the chips are on one row, and the last can be reached', async ({ page, cook, openApp }) => {
  await openApp(cook);
  const topOf = async (name) => (await button(page, name).boundingBox()).y;
  expect(await topOf('Restaurant')).toBe(await topOf('Vegan'));
  await button(page, 'Restaurant').click();
  await expect(button(page, 'Restaurant')).toBeInViewport();
});

test('a failed load has its own message, and Retry', async ({ page, server, cook, openApp }) => {
  await server.publishRecipe({ title: 'Steak' });
  await openApp(cook);
  const reconnect = await cutOffApi(page);
  await page.reload();
  await expect(text(page, "That didn't load")).toBeVisible();

  await reconnect();
  await button(page, 'Retry').click();
  await expect(recipeCard(page, 'Steak')).toBeVisible();
});

test('Home loads a page at a time', async ({ page, server, cook, openApp }) => {
  for (let number = 10; number < 60; number += 1) {
    await server.publishRecipe({ title: `Dinner ${number}` });
  }
  const cursors = new Set();
  page.on('request', (request) => {
    const url = new URL(request.url());
    if (url.pathname === '/recipes') cursors.add(url.searchParams.get('cursor'));
  });
  await openApp(cook);
  await recipeCard(page, 'Dinner 10').hover();
  expect(cursors.size).toBe(1);

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(recipeCard(page, 'Dinner 59')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  expect(cursors.size).toBe(3);
});

test("the browser's Back button leaves a recipe, not the app", async ({
  page,
  server,
  cook,
  openApp,
}) => {
  await server.publishRecipe({ title: 'Steak' });
  await openApp(cook);
  await recipeCard(page, 'Steak').click();
  await button(page, 'Cook').click();
  await expect(text(page, 'Step 1 of 1')).toBeVisible();

  await page.goBack();
  await expect(button(page, 'Add to week')).toBeVisible();
  await page.goBack();
  await expect(searchBox(page)).toBeVisible();
});

test('Home keeps its place while a recipe is open', async ({ page, server, cook, openApp }) => {
  for (let number = 10; number < 28; number += 1) {
    await server.publishRecipe({ title: `Dish ${number}` });
  }
  await openApp(cook);
  await button(page, 'Dismiss').click();
  await expect(recipeCard(page, 'Dish 10')).toBeVisible();
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 1000);
  const card = recipeCard(page, 'Dish 21');
  await expect(card).toBeInViewport();
  await card.click();
  await expect(button(page, 'Add to week')).toBeVisible();
  await expect(card).toBeHidden();
  await button(page, 'Back').click();
  await expect(card).toBeInViewport();
});
