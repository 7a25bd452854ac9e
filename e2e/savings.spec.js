import { addDays } from '../core/calendar.js';
import { formatPence } from '../core/money.js';
import { loadSamples } from '../server/samples/loadSamples.js';
import {
  checkOut,
  linkRetailer,
  reserve,
  slotsOf,
  submit,
  withSlot,
} from '../server/testing/shopper.js';
import { buildWeek, findProduct, planMeal } from '../server/testing/week.js';
import { button, openTab, text } from './support/actions.js';
import { AMBER, expect, expectTotal, openSpend, test, total, WEEK, WHITE } from './support/shop.js';
import { test as sampleTest } from './support/test.js';

const SAVE = '**/savings';
const undoButtons = (page) => button(page, /^Undo: /);
const onPosts = (page, url, handle) =>
  page.route(url, (route) =>
    route.request().method() === 'POST' ? handle(route) : route.fallback(),
  );
const mealsOf = async (cook) =>
  (await cook.get('/plan-entries')).body.items.map(({ recipe }) => recipe.title);

/** Opens Where it goes on the £34.50 stew, with a limit of £30. */
async function openOverspent(page, shop) {
  await shop.stewBasket();
  await shop.setLimit(3000);
  await shop.open('Basket');
  await openSpend(page);
}

test('each saving changes the total by what it says, and Undo takes it back', async ({
  page,
  shop,
  cook,
}) => {
  await shop.plan('Pilaf', { rice: 400, onion: 100 });
  await shop.publish('Risotto', { rice: 300 });
  const basket = await shop.stewBasket();
  const { productId } = await findProduct(cook, 'milk');
  await cook.post(`/baskets/${basket.id}/lines`, { productId, qty: 2 });
  const onions = basket.lines.find((line) => line.productName === 'Onions 1kg');
  await cook.patch(`/baskets/${basket.id}/lines/${onions.id}`, { qty: 3 });
  const dearest = (await slotsOf(cook)).reduce((a, b) => (b.pricePence >= a.pricePence ? b : a));
  const { totalPence } = (await reserve(cook, basket, dearest)).body;
  await shop.setLimit(1000);
  await shop.open('Basket');
  await openSpend(page);
  await expect(page.getByTestId('breakdown')).toContainText('Milk 1lExtra · 1l · 2 × £1.15£2.30');
  // The week is over already, so no choice is the one that crosses the limit.
  await expect(button(page, /^Drop Milk/)).not.toContainText('over your limit');

  for (const offer of [
    /^Value Beef Mince/,
    /In place of your delivery slot/,
    /^Risotto, In place of Sunday's Stew/,
    /^Drop Milk/,
    /^Drop Pilaf/,
  ]) {
    const [, pounds] = /−£([\d.]+)/.exec(await button(page, offer).textContent());
    const promised = totalPence - Math.round(pounds * 100);
    await button(page, offer).click();
    await expect(button(page, /^Undo: /)).toBeVisible();
    await expectTotal(page, formatPence(promised));
    expect((await shop.baskets())[0].totalPence).toBe(promised);
    await button(page, /^Undo: /).click();
    await expect(button(page, /^Undo: /)).toHaveCount(0);
    await expectTotal(page, formatPence(totalPence));
    await expect(button(page, /^Apply /)).toHaveAttribute('aria-busy', 'false');
  }
});

test('a second saving waits its turn behind a slow one, and each has its own Undo', async ({
  page,
  shop,
  cook,
}) => {
  await shop.plan('Pilaf', { rice: 400 });
  await openOverspent(page, shop);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await onPosts(page, SAVE, (route) => released.then(() => route.continue()));
  await button(page, /^Value Beef Mince/).click();
  await expect(button(page, /^Value Beef Mince/)).toBeDisabled();
  await page.waitForTimeout(500); // any sooner would be a double tap
  await button(page, /^Drop Pilaf/).click();
  await expect(text(page, /on its way$/)).toHaveCount(2);
  release();
  await expect(undoButtons(page)).toHaveCount(2);
  await expectTotal(page, '£25.20');

  await button(page, /^Undo: Swapped/).click();
  await expectTotal(page, '£34.50');
  expect(await mealsOf(cook)).toEqual(['Stew']);
  await button(page, 'Back').click();
  await openSpend(page);
  await button(page, 'Undo: Dropped Pilaf').click();
  await expectTotal(page, '£36.00');
});

test('when every reply to Apply and to Undo is lost, the screen still says what happened', async ({
  page,
  shop,
}) => {
  await openOverspent(page, shop);
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await onPosts(page, SAVE, loseReply);
  await onPosts(page, '**/undo', loseReply);
  await button(page, 'Apply 1 change').click();
  await expect(text(page, /^Swapped to Value Beef Mince 500g: saved £9.30/)).toBeVisible();
  await expectTotal(page, '£25.20');
  await undoButtons(page).click();
  await expectTotal(page, '£34.50');
  await expect(button(page, 'Apply 1 change')).toHaveAttribute('aria-busy', 'false');
  await expect(text(page, /go(ne)? through/)).toHaveCount(0);
});

test('a dropped meal that never reached the server stays, and Retry drops it', async ({
  page,
  shop,
  cook,
}) => {
  await openOverspent(page, shop);
  await onPosts(page, SAVE, (route) => route.abort());
  await button(page, /^Drop Stew/).click();
  await expect(text(page, /^That saving didn't go through/)).toBeVisible();
  await expectTotal(page, '£34.50');
  expect(await mealsOf(cook)).toEqual(['Stew']);

  await page.unroute(SAVE);
  await button(page, 'Retry').click();
  await expect(button(page, 'Undo: Dropped Stew')).toBeVisible();
  expect(await mealsOf(cook)).toEqual([]);
});

test('a week that only delivery would tip over is offered the way back too', async ({
  page,
  shop,
}) => {
  await shop.stewBasket();
  await shop.setLimit(3500);
  await shop.open('Week');
  await openSpend(page);
  await expect(text(page, /cheapest delivery would take you £1.50 over/)).toBeVisible();
  await expect(
    text(page, 'Save £9.30 and have £7.80 left after the cheapest delivery.'),
  ).toBeVisible();
});

test('savings that fail to load offer Retry, and never say that nothing is cheaper', async ({
  page,
  shop,
}) => {
  await page.route('**/savings/offers*', (route) => route.abort());
  await openOverspent(page, shop);
  await expect(text(page, /^Can't reach the server/)).toBeVisible();
  await expect(text(page, /nothing cheaper/)).toHaveCount(0);
  await page.unroute('**/savings/offers*');
  await button(page, 'Retry').click();
  await expect(button(page, 'Apply 1 change')).toBeVisible();
});

test('an ordered week that is over says that nothing is left to change', async ({
  page,
  shop,
  cook,
}) => {
  await checkOut(cook, await shop.stewBasket());
  await shop.setLimit(3000);
  await shop.open('Basket');
  await openSpend(page);
  await expect(text(page, /nothing left to change/)).toBeVisible();
});

test('an unfinished checkout leads to its order, not to a second basket', async ({
  page,
  shop,
  cook,
}) => {
  await submit(cook, await withSlot(cook, await shop.stewBasket()));
  await shop.plan('Pilaf', { rice: 400 });
  await shop.setLimit(3000);
  await shop.open('Week');
  await button(page, 'Not now').click();
  await openSpend(page);
  await button(page, 'See order').click();
  await expect(text(page, 'Waiting for checkout')).toBeVisible();
  expect(await shop.baskets()).toHaveLength(1);
});

for (const tab of ['Week', 'Basket']) {
  sampleTest(
    `from ${tab}, a sample week 10% over gets under in two taps with every meal kept`,
    async ({ page, server, cook, openApp }) => {
      await loadSamples(server.db);
      await linkRetailer(cook, 'tumblewick');
      const recipes = (await cook.get('/recipes?limit=5')).body.items;
      for (const [day, recipe] of recipes.entries()) {
        await planMeal(cook, recipe, { date: addDays(WEEK, day) });
      }
      const { id, totalPence } = await buildWeek(cook, WEEK);
      const spendLimitPence = Math.round(totalPence / 1.1);
      await cook.patch('/me', { spendLimitPence });
      await openApp(cook);
      await openTab(page, tab);
      await expect(total(page)).toHaveCSS('color', AMBER);

      await openSpend(page);
      await button(page, /^Apply \d+ changes?$/).click();
      await expect(button(page, /^Undo: /)).toBeVisible();
      await expect(total(page)).toHaveCSS('color', WHITE);
      const after = (await cook.get(`/baskets/${id}`)).body;
      expect(after.totalPence).toBeLessThanOrEqual(spendLimitPence);
      expect(after.meals).toHaveLength(5);
    },
  );
}
