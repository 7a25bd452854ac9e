import { addDays, formatDay } from '../core/calendar.js';
import { button, doubleTap, openTab, recipeCard, tapInTurn, text } from './support/actions.js';
import { expect, expectTotal, SUNDAY, test, WEEK } from './support/shop.js';

const titlesOf = async (cook) =>
  (await cook.get('/plan-entries')).body.items.map(({ recipe }) => recipe.title);

const centreOf = async (target) => {
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

for (const gapMs of [120, 300]) {
  test(`two taps ${gapMs} ms apart heart a recipe, and don't undo it`, async ({
    page,
    shop,
    cook,
  }) => {
    await shop.publish('Soup', { onion: 500 });
    await shop.open('Home');
    await doubleTap(page, button(page, /^Save /), gapMs);
    await openTab(page, 'Favourites');
    await expect(recipeCard(page, 'Soup')).toBeVisible();
    await expect.poll(async () => (await cook.get('/favourites')).body.items).toHaveLength(1);
  });
}

test('a double tap that leaves a screen does nothing on the next', async ({ page, shop, cook }) => {
  await shop.publish('Soup', { onion: 500 });
  await shop.open('Home');
  await recipeCard(page, 'Soup').click();
  await button(page, 'Add to week').click();
  await doubleTap(page, button(page, 'Back'));

  await button(page, 'Add to week').click();
  await doubleTap(page, button(page, new RegExp(`^Add to ${formatDay(SUNDAY)}`)));
  await expect(text(page, /^Added to /)).toBeVisible();
  await expect.poll(() => titlesOf(cook)).toEqual(['Soup']);
});

test('a double tap on a tab opens it where it was left', async ({ page, shop }) => {
  await shop.stewBasket();
  await shop.open('Basket');
  await button(page, 'Add groceries').click();
  await openTab(page, 'Home');
  await doubleTap(page, page.getByRole('tab', { name: 'Basket' }));
  await openTab(page, 'Home');
  await openTab(page, 'Basket');
  await expect(page.getByRole('searchbox', { name: 'Search products' })).toBeVisible();
});

test('a stepper counts every tap, and quick taps on two controls both act', async ({
  page,
  shop,
  cook,
}) => {
  await shop.plan('Soup', { onion: 500 }, WEEK);
  await shop.plan('Pilaf', { rice: 500 }, addDays(WEEK, 1));
  const servings = async () =>
    (await cook.get('/plan-entries')).body.items.map((meal) => meal.servings);
  const [soup, pilaf] = await servings();
  await shop.open('Week');
  await expectTotal(page, '£2.70');

  await doubleTap(page, button(page, 'Increase servings of Soup'), 120);
  await expect.poll(servings).toEqual([soup + 2, pilaf]);

  const fewer = ['Soup', 'Pilaf'].map((title) => button(page, `Decrease servings of ${title}`));
  await tapInTurn(page, await Promise.all(fewer.map(centreOf)), 120);
  await expect.poll(servings).toEqual([soup + 1, pilaf - 1]);
});

test('a keyboard is never taken for a double tap', async ({ page, shop }) => {
  await shop.publish('Soup', { onion: 500 });
  await shop.open('Home');
  await button(page, 'Save Soup').focus();
  await page.keyboard.press('Enter');
  await page.keyboard.press('Space');
  await expect(button(page, 'Save Soup')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(button(page, 'Unsave Soup')).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).press('Enter');
  await expect(button(page, /^Sign out/)).toBeVisible();
});

test("a double tap removes one of a day's two meals", async ({ page, shop, cook }) => {
  await shop.plan('Soup', { onion: 500 }, WEEK);
  await shop.plan('Pilaf', { rice: 500 }, WEEK);
  await shop.open('Week');
  await expectTotal(page, '£2.70');
  await doubleTap(page, button(page, 'Remove: Soup'));

  await expectTotal(page, '£1.50');
  await expect.poll(() => titlesOf(cook)).toEqual(['Pilaf']);
});
