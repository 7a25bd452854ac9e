import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { addDays } from '../../core/calendar.js';
import { bodyOf } from '../testing/client.js';
import { startTestServer } from '../testing/server.js';
import {
  checkOut,
  decide,
  linkRetailer,
  signUpShopper,
  submit,
  withSlot,
} from '../testing/shopper.js';
import { NEXT_WEEK, buildWeek, byWeight, findProduct, planMeal, stocked } from '../testing/week.js';

const catalogues = {
  north: [
    stocked('Onions', '1kg', 120),
    stocked('Onions', '500g', 70, 'value'),
    stocked('North Whole Milk', '1l', 115),
    stocked('Toilet Roll', '4 pack', 200),
    stocked('Birthday Candles', '12 pack', 90),
  ],
  south: [
    stocked('Brown Onions', '1kg', 99),
    stocked('South Whole Milk', '1 Litre', 105),
    stocked('Toilet Roll', '4 pack', 180),
  ],
};

let server;
let stew;
before(async () => {
  server = await startTestServer({ catalogues });
  stew = await server.publishRecipe({ ingredients: byWeight({ onion: 900, yuzu: 50 }) });
});
after(() => server.close());

async function cookWithBasket() {
  const cook = await signUpShopper(server, 'north');
  const entry = await planMeal(cook, stew);
  const basket = await buildWeek(cook);
  const path = `/baskets/${basket.id}`;
  const [onion, yuzu] = basket.lines.map((line) => `${path}/lines/${line.id}`);
  const add = async (query, headers) => {
    const { productId } = await findProduct(cook, query);
    return cook.post(`${path}/lines`, { productId, qty: 1 }, headers);
  };
  const read = async () => bodyOf(await cook.get(path));
  return { cook, entry, basket, path, onion, yuzu, add, read };
}

test('a build prices what it finds and leaves the rest unpriced', async () => {
  const { basket } = await cookWithBasket();
  const rows = basket.lines.map((l) => [l.ingredientName, l.productName, l.unitPricePence, l.qty]);
  assert.deepEqual(rows, [
    ['onion', 'Onions 1kg', 120, 1],
    ['yuzu', null, null, 0],
  ]);
  assert.deepEqual([basket.status, basket.totalPence, basket.slotId], ['draft', 120, null]);
});

test('a week has one draft, however many builds race for it', async () => {
  const cook = await signUpShopper(server);
  const drafts = await Promise.all(Array.from({ length: 10 }, () => buildWeek(cook)));
  assert.equal(new Set(drafts.map(({ id }) => id)).size, 1);
  assert.deepEqual(drafts[0].lines, []);
});

test('a build needs a Monday and a linked supermarket', async () => {
  const cook = await server.signUp();
  const tuesday = await cook.post('/baskets/build', { weekStart: addDays(NEXT_WEEK, 1) });
  assert.match(tuesday.body.message, /Monday/);
  const unlinked = await cook.post('/baskets/build', { weekStart: NEXT_WEEK });
  assert.equal(unlinked.body.code, 'link_required');
});

test('lines can be counted, swapped, filled, put aside and removed', async () => {
  const { cook, onion, yuzu } = await cookWithBasket();
  const total = async (reply) => bodyOf(await reply).totalPence;
  const [small, milk] = [await findProduct(cook, 'onions 500g'), await findProduct(cook, 'milk')];
  assert.equal(await total(cook.patch(onion, { qty: 3 })), 360);
  assert.equal(await total(cook.patch(onion, { productId: small.productId })), 420);
  assert.equal(await total(cook.patch(onion, { haveAlready: true })), 0);
  assert.equal(await total(cook.patch(yuzu, { productId: milk.productId })), 115);
  assert.equal(bodyOf(await cook.delete(yuzu)).lines.length, 1);
  assert.equal((await buildWeek(cook)).lines.length, 1);
});

test('a bad edit names its cause and changes nothing, and no price is taken from the app', async () => {
  const { cook, basket, path, onion, yuzu, read } = await cookWithBasket();
  for (const qty of [0, 100, 1.5, '2', null]) {
    assert.match((await cook.patch(onion, { qty })).body.message, /1 to 99/);
  }
  assert.equal((await cook.patch(yuzu, { qty: 2 })).body.code, 'no_product');
  assert.equal((await cook.patch(onion, { productId: 'none' })).body.code, 'product_unavailable');
  const edits = [basket.lines[0].id, 'gone'].map((id) => ({ itemIds: [id], qty: 2 }));
  assert.equal((await cook.post(`${path}/edits`, { edits })).status, 404);
  await cook.patch(onion, { unitPricePence: 1, product: { unitPricePence: 1 } });
  assert.deepEqual((await read()).lines, basket.lines);
});

test('simultaneous additions all count, and a retried one counts once', async () => {
  const { add, read } = await cookWithBasket();
  await Promise.all(Array.from({ length: 12 }, () => add('milk')));
  await Promise.all(Array.from({ length: 5 }, () => add('milk', { 'idempotency-key': 'once' })));
  assert.equal((await read()).totalPence, 120 + 13 * 115);
});

test('a draft says that its plan has changed, until it is rebuilt', async () => {
  const { cook, entry, read } = await cookWithBasket();
  assert.equal((await read()).stale, false);
  await cook.patch(`/plan-entries/${entry.id}`, { servings: 8 });
  assert.equal((await read()).stale, true);
  assert.equal((await buildWeek(cook)).totalPence, 240);
  await cook.delete(`/plan-entries/${entry.id}`);
  await planMeal(cook, stew, { servings: 8 });
  assert.equal((await read()).stale, false, 'a meal that is put back is no change');
});

test('a failed order gives its whole need back, whatever was decided about the shortfall', async () => {
  const { cook, basket, read } = await cookWithBasket();
  const { checkoutUrl } = bodyOf(await submit(cook, await withSlot(cook, basket)));
  await planMeal(cook, stew);
  const { id, lines } = await buildWeek(cook);
  await cook.patch(`/baskets/${id}/lines/${lines[0].id}`, { haveAlready: true });
  await decide(checkoutUrl, 'cancel');
  assert.equal((await read()).status, 'failed');
  assert.equal((await cook.get(`/baskets/${id}`)).body.totalPence, 240);
});

test('a withdrawn recipe makes the draft stale and is named when left out', async () => {
  const cook = await signUpShopper(server);
  const soup = await server.publishRecipe({ title: 'Soup', ingredients: byWeight({ onion: 100 }) });
  await planMeal(cook, soup);
  const { id } = await buildWeek(cook);
  await (await server.signUpEditor()).post(`/recipes/${soup.id}/withdraw`);
  assert.equal((await cook.get(`/baskets/${id}`)).body.stale, true);
  const { lines, leftOut } = await buildWeek(cook);
  assert.deepEqual([lines, leftOut], [[], ['Soup']]);
});

test('changing supermarket rematches the draft, drops the slot and marks lost extras', async () => {
  const { cook, basket, add, read } = await cookWithBasket();
  for (const query of ['milk', 'toilet roll', 'candles']) await add(query);
  await withSlot(cook, basket);
  await linkRetailer(cook, 'south');
  const moved = await read();
  assert.deepEqual(
    moved.lines.map((line) => line.unitPricePence),
    [99, null, 105, 180, null],
  );
  assert.match(moved.lines.at(-1).productName, /Birthday Candles/);
  assert.deepEqual([moved.retailerId, moved.slot], ['south', null]);
});

test('a new postcode drops the slot, and other settings do not', async () => {
  const { cook, basket, read } = await cookWithBasket();
  await withSlot(cook, basket);
  await cook.patch('/me', { defaultServings: 3 });
  assert.notEqual((await read()).slot, null);
  await cook.patch('/me', { postcode: 'm1 1ae' });
  const { totalPence, slotNotice } = await read();
  assert.equal(totalPence, 120);
  assert.match(slotNotice, /postcode/);
});

test('an ordered basket never changes, and the next build is a new draft', async () => {
  const { cook, basket, onion } = await cookWithBasket();
  await checkOut(cook, basket);
  assert.equal((await cook.patch(onion, { qty: 2 })).body.code, 'basket_locked');
  await buildWeek(cook);
  const { items } = bodyOf(await cook.get(`/baskets?weekStart=${NEXT_WEEK}`));
  assert.deepEqual(
    items.map(({ status }) => status),
    ['checkedOut', 'draft'],
  );
  assert.equal(items[1].totalPence, 0);
});

test('an edit answers with only what it can change, to a caller that holds the latest version', async () => {
  const { cook, basket, path, read } = await cookWithBasket();
  const send = async (qty, since, headers) => {
    const edits = [{ itemIds: ['need-onion'], qty }];
    return bodyOf(await cook.post(`${path}/edits`, { edits, since }, headers));
  };
  const key = { 'Idempotency-Key': 'once' };

  const changes = await send(2, basket.version, key);
  const whole = await read();
  assert.deepEqual([changes.totalPence, changes.needs, changes.lines], [240, undefined, undefined]);
  assert.deepEqual({ ...basket, ...changes, lines: whole.lines }, whole);

  // A retry, and a caller that has missed a change, get the whole basket.
  assert.deepEqual(await send(2, basket.version, key), whole);
  assert.deepEqual(await send(3, basket.version), await read());
  assert.deepEqual(await send(4, undefined), await read());
});

test('a recipe that is saved again makes the draft stale only if it needs other things', async () => {
  const cook = await signUpShopper(server);
  const editor = await server.signUpEditor();
  const soup = await server.publishRecipe({ ingredients: byWeight({ onion: 100 }) });
  await planMeal(cook, soup);
  const { id } = await buildWeek(cook);
  async function isStaleAfter(changes) {
    const { updatedAt, ...recipe } = soup;
    bodyOf(await editor.put(`/recipes/${soup.id}`, { ...recipe, ...changes }));
    return (await cook.get(`/baskets/${id}`)).body.stale;
  }
  assert.equal(await isStaleAfter({}), false);
  assert.equal(
    await isStaleAfter({ title: 'Better soup', steps: [{ text: 'Stir well.' }] }),
    false,
  );
  assert.equal(await isStaleAfter({ ingredients: byWeight({ onion: 200 }) }), true);
  assert.equal(await isStaleAfter({ tags: ['vegan'] }), true);
});

test('a term longer than a recipe allows is refused', async () => {
  const cook = await signUpShopper(server);
  const { status, body } = await cook.post('/prices', { terms: ['x'.repeat(121)] });
  assert.deepEqual([status, /at most 120 characters/.test(body.message)], [400, true]);
});
