import { formatWeek } from '../core/calendar.js';
import { button, field, openTab, recipeCard, scrollTo, text } from './support/actions.js';
import { storedOn } from './support/device.js';
import { AMBER, expect, expectTotal, spendBar, test, WEEK } from './support/shop.js';

const priceOn = (page, title) => recipeCard(page, title).getByTestId('meal-price');
const isPriced = (url) => url.searchParams.has('pricedFor');
const cardsInOrder = async (page, titles) => {
  const tops = await Promise.all(
    titles.map(async (title) => (await recipeCard(page, title).boundingBox()).y),
  );
  return titles.toSorted((a, b) => tops[titles.indexOf(a)] - tops[titles.indexOf(b)]);
};

test.beforeEach(({ cook }) => cook.patch('/me', { defaultServings: 4 }));

test("a card's price is what the week then grows by, and the others follow", async ({
  page,
  shop,
}) => {
  await shop.publish('Pilaf', { rice: 400, onions: 300 });
  await shop.publish('Soup', { onions: 600 });
  await shop.open('Home');
  await expect(priceOn(page, 'Pilaf')).toHaveText('+£2.70');
  await expect(priceOn(page, 'Soup')).toHaveText('+£1.20');

  await recipeCard(page, 'Pilaf').click();
  await expect(text(page, /^\+£2\.70 to .*, for 4 servings$/)).toBeVisible();
  await button(page, 'Add to week').click();
  await button(page, /^Add to Sun/).click();
  await button(page, 'Back').click();
  await expectTotal(page, '£2.70');
  await expect(priceOn(page, 'Soup')).toHaveText('+£0.00');

  await recipeCard(page, 'Soup').click();
  await button(page, 'Increase servings').click();
  await expect(text(page, /^\+£1\.20 to .*, for 5 servings$/)).toBeVisible();
});

test('only a meal that tips the week over is amber, on Favourites too', async ({ page, shop }) => {
  await shop.setLimit(1000);
  await shop.publish('Burgers', { 'beef mince': 500 });
  await shop.publish('Paella', { rice: 400, saffron: 1 });
  await shop.open('Home');
  await expect(priceOn(page, 'Burgers').getByText('£6.65 over')).toHaveCSS('color', AMBER);
  await expect(recipeCard(page, 'Paella')).toHaveAccessibleName(
    /\+£1\.50 to the week, 1 item not priced$/,
  );

  await button(page, 'Save Burgers').click();
  await openTab(page, 'Favourites');
  await expect(recipeCard(page, 'Burgers')).toHaveAccessibleName(/£6\.65 over your limit$/);

  await shop.plan('Pie', { 'beef mince': 500 });
  await openTab(page, 'Home');
  await expectTotal(page, '£16.65');
  await expect(spendBar(page)).toContainText(formatWeek(WEEK));
  await expect(priceOn(page, 'Burgers')).toHaveText('+£16.65');
});

test('the cheapest come first, and part-priced recipes last', async ({ page, shop }) => {
  await shop.publish('Burgers', { 'beef mince': 500 });
  await shop.publish('Paella', { saffron: 1 });
  await shop.publish('Soup', { onions: 600 });
  await shop.open('Home');
  const order = () => cardsInOrder(page, ['Burgers', 'Paella', 'Soup']);
  await button(page, 'Cheapest for this week').click();
  await expect.poll(order).toEqual(['Soup', 'Burgers', 'Paella']);
  await button(page, 'Cheapest for this week').click();
  await expect.poll(order).toEqual(['Burgers', 'Paella', 'Soup']);
});

test('recipes never wait for their prices, and stay when prices fail', async ({ page, shop }) => {
  await shop.publish('Soup', { onions: 600 });
  let fail;
  const failed = new Promise((resolve) => (fail = resolve));
  await page.route(isPriced, (route) => failed.then(() => route.abort()));
  await shop.open('Home');
  await button(page, 'Cheapest for this week').click();
  await expect(recipeCard(page, 'Soup')).toBeVisible();
  fail();
  await expect(text(page, /^Not sorted by price/)).toBeVisible();
  await expect(recipeCard(page, 'Soup')).toBeVisible();
  await expect(priceOn(page, 'Soup')).toBeHidden();

  await page.unroute(isPriced);
  await button(page, 'Retry').click();
  await expect(text(page, /^Not sorted by price/)).toBeHidden();
  await expect(priceOn(page, 'Soup')).toHaveText('+£1.20', { timeout: 3000 });
});

test('cards far down a long list have their prices', async ({ page, shop }) => {
  for (let number = 10; number < 80; number += 1) {
    await shop.publish(`Soup ${number}`, { onions: 600 });
  }
  await shop.open('Home');
  await expect(priceOn(page, 'Soup 10')).toBeVisible();
  await scrollTo(page, recipeCard(page, 'Soup 79'));
  await expect(priceOn(page, 'Soup 79')).toHaveText('+£1.20');
});

test('offline, cards are plain', async ({ page, context, shop }) => {
  await shop.publish('Soup', { onions: 600 });
  await shop.open('Home');
  await expect(priceOn(page, 'Soup')).toBeVisible();
  await context.setOffline(true);
  await expect(priceOn(page, 'Soup')).toBeHidden();
  await expect(button(page, 'Cheapest for this week')).toBeHidden();
  await context.setOffline(false);
  await expect(priceOn(page, 'Soup')).toBeVisible();
});

test.describe('a new user is asked once', () => {
  const QUESTION = 'Price recipes for your home';
  test.beforeEach(async ({ cook, shop }) => {
    await cook.patch('/me', { defaultServings: null });
    await shop.publish('Soup', { onions: 1600 });
    await shop.open('Home');
  });

  test('and the answers price the cards', async ({ page, cook }) => {
    await expect(priceOn(page, 'Soup')).toHaveText('+£1.20');
    await button(page, 'Increase people').click();
    await field(page, 'Weekly limit (£)').fill('sixty');
    await button(page, 'Done').click();
    await expect(text(page, /^Type the limit in digits/)).toBeVisible();
    await field(page, 'Weekly limit (£)').fill('£60');
    await button(page, 'Done').click();

    await expect(text(page, QUESTION)).toBeHidden();
    await expect(priceOn(page, 'Soup')).toHaveText('+£2.40');
    expect((await cook.get('/me')).body).toMatchObject({
      defaultServings: 3,
      spendLimitPence: 6000,
    });
  });

  test('and not again once the card is dismissed', async ({ page }) => {
    await button(page, 'Dismiss').click();
    await expect.poll(async () => (await storedOn(page)).text).toContain('"questionsClosed":true');
    await page.reload();
    await expect(priceOn(page, 'Soup')).toBeVisible();
    await expect(text(page, QUESTION)).toBeHidden();
  });
});
