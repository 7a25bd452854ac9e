// Input that is valid, but far from the usual.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { bodyOf } from './testing/client.js';
import { startTestServer } from './testing/server.js';
import { checkOut, signUpShopper, slotsOf } from './testing/shopper.js';
import { buildWeek, byWeight, findProduct, planMeal, stocked } from './testing/week.js';

const SHOP = 'café & co #1?%';

const server = await startTestServer({
  catalogues: { [SHOP]: [stocked('Saffron', '1g', 10_000_000)] },
});
after(server.close);

async function basketOf(grams) {
  const cook = await signUpShopper(server);
  await planMeal(cook, await server.publishRecipe({ ingredients: byWeight(grams) }));
  return { cook, basket: await buildWeek(cook) };
}

test('a total past 32 bits is ordered to the penny', async () => {
  const { cook, basket } = await basketOf({ saffron: 100_000 });
  const { status, totalPence, slot } = await checkOut(cook, basket);
  assert.deepEqual([status, totalPence], ['confirmed', 1e12 + slot.pricePence]);
});

test("a slot's id needs no encoding, whatever its shop's file is called", async () => {
  const { cook, basket } = await basketOf({ saffron: 1 });
  const { id } = (await slotsOf(cook)).at(-1);
  assert.equal(bodyOf(await cook.post(`/slots/${id}/reserve`, { basketId: basket.id })).slotId, id);
});

test('a term in any script, or of symbols alone, has a line that can be filled', async () => {
  const short = ['лук', '豆腐', 'दाल', 'दिल', '!!!', '..', 'a/b?c#d', '🍅', 'constructor'];
  const longest = ['김', '!', 'ﷺ'].map((character) => character.repeat(120));
  const terms = [...short, ...longest];
  const { cook, basket } = await basketOf(Object.fromEntries(terms.map((term) => [term, 1])));
  assert.deepEqual(basket.lines.map((line) => line.ingredientName).sort(), terms.sort());
  const prices = await cook.post('/prices', { terms: basket.needs.map(({ term }) => term) });
  assert.equal(prices.status, 200);

  const { productId } = await findProduct(cook, 'saffron');
  for (const { id } of basket.lines) {
    const { lines } = bodyOf(await cook.patch(`/baskets/${basket.id}/lines/${id}`, { productId }));
    assert.equal(lines.find((line) => line.itemIds.includes(id)).productId, productId);
  }
});

test('asking for more recipes than a page holds gives a page', async () => {
  const cook = await server.signUp();
  const [usual, greedy] = [await cook.get('/recipes'), await cook.get('/recipes?limit=1000')];
  assert.deepEqual([greedy.status, greedy.body], [200, usual.body]);
});
