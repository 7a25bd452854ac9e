import { addDays, openingWeek } from '../../core/calendar.js';
import { londonDate } from '../../core/london.js';
import { linkRetailer } from '../../server/testing/shopper.js';
import { switchesFor } from '../../server/testing/switches.js';
import { buildWeek, byWeight, planMeal, stocked } from '../../server/testing/week.js';
import { button, openTab, text } from './actions.js';
import { expect, test as base } from './test.js';

/** The week that the app opens on. The browser's clock is set to London. */
export const WEEK = openingWeek(londonDate(Date.now()));
export const SUNDAY = addDays(WEEK, 6);

export const AMBER = 'rgb(255, 192, 45)';
export const WHITE = 'rgb(255, 255, 255)';

const corner = [
  stocked('Onions', '1kg', 120),
  stocked('Value Onions', '500g', 45, 'value'),
  stocked('Beef Mince', '500g', 1665),
  stocked('Value Beef Mince', '500g', 1200, 'value'),
  stocked('Rice', '1kg', 150),
  stocked('Milk', '1l', 115),
  stocked('Toilet Roll', '4 pack', 200),
];

/** `shop` arranges a linked cook's week at a small supermarket, and holds its test switches. */
export const test = base.extend({
  serverOptions: { catalogues: { corner }, gatewayTimeoutMs: 1500 },

  shop: async ({ server, cook, page, openApp }, use) => {
    await linkRetailer(cook, 'corner');
    const publish = (title, grams) => server.publishRecipe({ title, ingredients: byWeight(grams) });
    const plan = async (title, grams, date = SUNDAY) =>
      planMeal(cook, await publish(title, grams), { date });

    await use({
      ...switchesFor(server, 'corner'),
      publish,
      plan,
      build: () => buildWeek(cook, WEEK),
      baskets: async () => (await cook.get(`/baskets?weekStart=${WEEK}`)).body.items,
      setLimit: (spendLimitPence) => cook.patch('/me', { spendLimitPence }),

      /** A draft of £34.50: one bag of onions and two packs of mince. */
      async stewBasket() {
        await plan('Stew', { onions: 900, 'beef mince': 1000 });
        return buildWeek(cook, WEEK);
      },

      async open(tab) {
        await openApp(cook);
        await openTab(page, tab);
      },
    });
  },
});

// Screens out of view stay in the page, but their buttons have no role.
export const spendBar = (page) =>
  page.getByTestId('spend-bar').filter({ has: button(page, /limit/i) });

export const total = (page) => spendBar(page).getByTestId('spend-total');

export const expectTotal = (page, pounds) => expect(total(page)).toHaveText(pounds);

export const basketLine = (page, words) =>
  page.getByTestId('basket-line').filter({ hasText: words });

/** Taps a basket line's More, and then 'Swap', 'Have it' or 'Remove'. */
export async function lineAction(page, action, name) {
  await button(page, `More: ${name}`).click();
  await button(page, `${action}: ${name}`).click();
}

export const openSpend = (page) => button(page, /^Total £/).click();

export async function searchFor(page, words) {
  await page.getByRole('searchbox', { name: 'Search products' }).fill(words);
}

/** Goes from the Basket to the search, adds a litre of milk, and comes back. */
export async function addMilk(page) {
  await button(page, 'Add groceries').click();
  await searchFor(page, 'milk');
  await button(page, /^Milk 1l, /).click();
  await button(page, 'Back').click();
}

/** Taps a button that opens the supermarket's checkout, and answers with that page. */
export async function checkoutFrom(page, label) {
  const opened = page.context().waitForEvent('page');
  await button(page, label).click();
  await expect(text(page, 'Waiting for checkout')).toBeVisible();
  return opened;
}

/** Holds back the app's basket edits, and answers with the function that lets them through. */
export async function holdEdits(page) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/edits', (route) => released.then(() => route.continue()));
  return release;
}

export { expect };
