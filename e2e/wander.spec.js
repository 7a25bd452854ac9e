// `WANDER_SEEDS=3,4,5 npm run test:e2e -- wander` takes other walks. A seed fixes the order of the
// moves; which call meets which fault also depends on timing.
import { seeded } from '../bench/support/timing.js';
import { formatPence } from '../core/money.js';
import { stocked } from '../server/testing/week.js';
import { button, text } from './support/actions.js';
import { expect, test, total } from './support/shop.js';
import { badConnection } from './support/wander/connection.js';
import { createLedger } from './support/wander/ledger.js';
import { attempt, movesFor } from './support/wander/moves.js';
import { storedWeek } from './support/wander/stored.js';

const SEEDS = (process.env.WANDER_SEEDS ?? '1').split(',');
const FOODS = ['Rice', 'Onions', 'Carrots', 'Potatoes', 'Leeks', 'Spaghetti', 'Couscous'];
const GROCERIES = ['Toilet Roll', 'Bin Bags', 'Shampoo', 'Foil', 'Bleach', 'Toothpaste'];
const MOVES_IN_TOP_UP = 4;
const CATCH_UP_MS = 25000;

const groceries = GROCERIES.map((name) => stocked(name, '1 pack', 150));
const foods = FOODS.flatMap((name) => [
  stocked(name, '500g', 400),
  stocked(`Value ${name}`, '500g', 350, 'value'),
]);

// The screen is tall so that the lists draw every row.
test.use({
  serverOptions: { catalogues: { corner: [...foods, ...groceries] } },
  viewport: { width: 390, height: 1500 },
});

async function arrange(shop, cook) {
  const dinners = FOODS.map((food) => `${food} bake`);
  for (const [index, food] of FOODS.entries()) {
    const grams = { [food.toLowerCase()]: 400 };
    await (index < 4 ? shop.plan(dinners[index], grams) : shop.publish(dinners[index], grams));
  }
  const { id } = await shop.build();
  const [{ productId }] = (await cook.get('/products?q=foil')).body.items;
  await cook.post(`/baskets/${id}/lines`, { productId, qty: 1 });
  await shop.setLimit(100);
  return dinners;
}

/** Holds the screen in view, if it is Week or Basket, to what the server has. Nothing is tapped to refresh it. */
async function expectScreenToShow(page, { entries, baskets, totalPence }) {
  if (await page.getByRole('heading', { name: 'Week plan' }).isVisible()) {
    await expect(page.getByTestId('meal')).toHaveCount(entries.length, { timeout: CATCH_UP_MS });
    for (const { recipe, servings } of entries) {
      const stepper = page.getByRole('group', { name: `servings of ${recipe.title}` });
      await expect(text(stepper, String(servings))).toBeVisible({ timeout: CATCH_UP_MS });
    }
  } else if (baskets.length > 0 && (await button(page, 'Add groceries').isVisible())) {
    await expect(total(page)).toHaveText(formatPence(totalPence), { timeout: CATCH_UP_MS });
  }
}

/** Every move in a seeded order and a checkout, then some more moves and a top-up's checkout. */
function routeOf({ 'check out': checkOut, ...others }, below) {
  const shuffled = () =>
    Object.keys(others)
      .map((name) => ({ name, place: below(1000) }))
      .sort((a, b) => a.place - b.place)
      .map(({ name }) => name);
  const topUp = ['add a meal', 'add an extra', ...shuffled().slice(0, MOVES_IN_TOP_UP)];
  return [...shuffled(), 'check out', ...topUp, 'check out'];
}

for (const seed of SEEDS) {
  test(`walk ${seed}: double taps on a bad connection lose and double nothing`, async ({
    page,
    shop,
    cook,
    server,
  }) => {
    test.setTimeout(300000);
    const dinners = await arrange(shop, cook);
    await shop.open('Week');
    const connection = await badConnection(page, seeded(`connection ${seed}`));
    const ledger = await createLedger(() => storedWeek(cook, server), connection);
    const below = seeded(seed);
    const names = groceries.map(({ name }) => name);
    const { moves, open } = movesFor({
      page,
      cook,
      dinners,
      groceries: names,
      connection,
      ledger,
      below,
    });

    const route = routeOf(moves, below);
    let finished = 0;
    for (const name of route) {
      await test.step(name, async () => {
        if (await attempt(moves[name])) finished += 1;
        // Otherwise the next move begins while this one's calls are still under way.
        if (below(2) === 0) await expectScreenToShow(page, await ledger.settle());
      });
    }
    expect(finished, 'moves that were not given up').toBeGreaterThan(route.length / 2);

    connection.faulty = false;
    const week = await ledger.settle();
    for (const tab of ['Week', 'Basket']) {
      await open(tab);
      await expectScreenToShow(page, week);
    }
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
}
