import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bodyOf } from '../../testing/client.js';
import { startTestServer } from '../../testing/server.js';
import { checkOut, signUpShopper } from '../../testing/shopper.js';
import { buildWeek, planMeal } from '../../testing/week.js';

const shop = [
  { name: 'Root Ginger', packSize: 'per kg', pricePence: 600, category: 'Vegetables' },
  { name: 'Loose Brown Onions per kg', packSize: '', pricePence: 100, category: 'Vegetables' },
  { name: 'Beef Mince', packSize: '/kg', pricePence: 900, category: 'Meat' },
];

test('goods priced by the kilo are sold by the piece or in 100 g steps', async (t) => {
  const server = await startTestServer({ catalogues: { shop } });
  t.after(() => server.close());
  const ingredients = [
    { name: 'ginger', quantity: 30, unit: 'g' },
    { name: 'onions', quantity: 2, unit: 'piece' },
    { name: 'beef mince', quantity: 450, unit: 'g' },
  ];
  const cook = await signUpShopper(server);
  await planMeal(cook, await server.publishRecipe({ ingredients }));
  const basket = await buildWeek(cook);

  assert.deepEqual(
    basket.lines.map(({ packSize, qty, unitPricePence }) => [packSize, qty, unitPricePence]),
    [
      ['100g', 1, 60],
      ['150g', 2, 15],
      ['100g', 5, 90],
    ],
  );
  assert.equal(bodyOf(await cook.get('/products?q=ginger')).items[0].priceVaries, true);
  assert.equal((await checkOut(cook, basket)).status, 'confirmed');
});
