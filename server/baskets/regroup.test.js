import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { addDays } from '../../core/calendar.js';
import { bodyOf } from '../testing/client.js';
import {
  addExtra,
  lineFor,
  packsIn,
  refusalOf,
  reload,
  rowsOf,
  startCornerShop,
  WEEK,
} from '../testing/cornerShop.js';
import { checkOut, decide, signUpShopper, submit, withSlot } from '../testing/shopper.js';
import { buildWeek, byWeight, planMeal } from '../testing/week.js';

const [MONDAY, FRIDAY] = [1, 5];
// Far enough ahead that no slot falls in these weeks.
const day = (count) => addDays(WEEK, 21 + count);

let shop;
before(async () => (shop = await startCornerShop()));
after(() => shop.close());

async function cookWith(gramsByDay) {
  const cook = await signUpShopper(shop, 'corner');
  for (const [count, grams] of Object.entries(gramsByDay)) {
    await planMeal(cook, await shop.publishRecipe({ ingredients: byWeight(grams) }), {
      date: day(Number(count)),
    });
  }
  return cook;
}
const startOn = async (cook, weekStartsOn) => bodyOf(await cook.patch('/me', { weekStartsOn }));
const weekFrom = async (cook, count) =>
  bodyOf(await cook.get(`/baskets?weekStart=${day(count)}`)).items;

test("a week starts on the user's day, and another date is refused with the cause", async () => {
  const cook = await cookWith({});
  assert.equal(bodyOf(await cook.get('/me')).weekStartsOn, MONDAY);
  assert.equal((await cook.patch('/me', { weekStartsOn: 8 })).status, 400);
  await startOn(cook, FRIDAY);
  const { status, body } = await cook.post('/baskets/build', { weekStart: day(0) });
  assert.deepEqual([status, /start on a Friday/.test(body.message)], [400, true]);
  assert.equal((await startOn(cook, null)).weekStartsOn, MONDAY);
});

test('two drafts that meet become one, with every extra and decision and one slot', async () => {
  const cook = await cookWith({ 4: { onion: 900 }, 7: { 'basmati rice': 400 } });
  const first = await withSlot(cook, await addExtra(cook, await buildWeek(cook, day(0)), 'milk'));
  const second = await withSlot(
    cook,
    await addExtra(cook, await buildWeek(cook, day(7)), 'washing'),
  );
  await cook.patch(`/baskets/${first.id}/lines/need-onion`, { qty: 3 });
  await cook.patch(`/baskets/${second.id}/lines/need-basmati-rice`, { haveAlready: true });

  await startOn(cook, FRIDAY);
  const [draft, ...others] = await weekFrom(cook, 4);
  assert.deepEqual(
    [others, draft.stale, draft.bill.groceriesPence],
    [[], false, 3 * 120 + 115 + 95],
  );
  assert.equal(lineFor(draft, 'Rice').haveAlready, true);
  assert.equal((await rowsOf(shop, 'standInHolds', cook)).length, 1);
});

test('a draft that is split leaves its decisions with each meal, and its extras once', async () => {
  const cook = await cookWith({ 0: { onion: 400 }, 1: { onion: 400 }, 5: { 'basmati rice': 400 } });
  const { id } = await addExtra(cook, await buildWeek(cook, day(0)), 'milk');
  await cook.patch(`/baskets/${id}/lines/need-basmati-rice`, { qty: 2 });

  await startOn(cook, FRIDAY);
  assert.deepEqual((await weekFrom(cook, -3)).map(packsIn), [
    { 'Brown Onions 1kg': 1, 'Whole Milk 1l': 1 },
  ]);
  assert.deepEqual((await weekFrom(cook, 4)).map(packsIn), [{ 'Basmati Rice 1kg': 2 }]);
});

test('an order with as many meals in each week counts in the one with most of its days, and still covers its meals in both', async () => {
  const cook = await cookWith({ 0: { onion: 500 }, 5: { onion: 500 }, 8: { onion: 400 } });
  const { basketId } = await checkOut(cook, await buildWeek(cook, day(0)));
  const ordersIn = async (count) =>
    (await weekFrom(cook, count)).filter(({ open }) => !open).map(({ id }) => id);

  await startOn(cook, FRIDAY);
  assert.deepEqual([await ordersIn(-3), await ordersIn(4)], [[basketId], []]);
  assert.deepEqual(packsIn(await buildWeek(cook, day(-3))), {});
  assert.deepEqual(packsIn(await buildWeek(cook, day(4))), { 'Brown Onions 500g': 1 });

  for (const weekStartsOn of [3, 7, MONDAY]) await startOn(cook, weekStartsOn);
  assert.deepEqual(await ordersIn(0), [basketId]);
});

test('an order counts in the week with most of its meals, and no slot is held for nothing beside it', async () => {
  const cook = await cookWith({ 0: { onion: 200 }, 4: { onion: 200 }, 5: { onion: 200 } });
  const { basketId, slot } = await checkOut(cook, await buildWeek(cook, day(0)));
  await startOn(cook, FRIDAY);
  assert.deepEqual(
    (await weekFrom(cook, 4)).map(({ id }) => id),
    [basketId],
  );
  const saving = await cook.post('/savings', { weekStart: day(-3), slotId: slot.id });
  assert.deepEqual(refusalOf(saving), [422, 'nothing_to_buy']);
});

test('what was put aside in an order stays aside for its meals in the other week', async () => {
  const cook = await cookWith({ 0: { onion: 400 }, 5: { 'basmati rice': 400 } });
  const draft = await buildWeek(cook, day(0));
  await cook.patch(`/baskets/${draft.id}/lines/need-basmati-rice`, { haveAlready: true });
  await checkOut(cook, await reload(cook, draft));
  await startOn(cook, FRIDAY);
  assert.equal((await buildWeek(cook, day(4))).totalPence, 0);
});

test("a draft buys what the other week's order covered, once that order fails", async () => {
  const cook = await cookWith({ 0: { onion: 400 }, 5: { 'basmati rice': 400 }, 8: { milk: 100 } });
  const sent = bodyOf(await submit(cook, await withSlot(cook, await buildWeek(cook, day(0)))));
  await startOn(cook, FRIDAY);
  const later = await withSlot(cook, await buildWeek(cook, day(4)));
  assert.deepEqual(packsIn(later), { 'Whole Milk 1l': 1 });

  await decide(sent.checkoutUrl, 'cancel');
  const { status, body } = await submit(cook, later);
  assert.deepEqual(
    [status, body.changes, packsIn(body.basket)],
    [
      409,
      [{ kind: 'uncovered', productName: 'basmati rice' }],
      { 'Basmati Rice 1kg': 1, 'Whole Milk 1l': 1 },
    ],
  );
});

test('"Have it" points out the food that it takes over from another week, also on the way back', async () => {
  const rice = { 'basmati rice': 400 };
  const cook = await cookWith({ 0: rice, 5: rice, 8: rice });
  const { id } = await buildWeek(cook, day(0));
  await cook.patch(`/baskets/${id}/lines/need-basmati-rice`, { haveAlready: true });
  await buildWeek(cook, day(7));
  const riceIn = async (count) => lineFor((await weekFrom(cook, count))[0], 'Rice');

  await startOn(cook, FRIDAY);
  assert.deepEqual([(await riceIn(-3)).needGrew, (await riceIn(4)).needGrew], [false, true]);
  await startOn(cook, MONDAY);
  assert.equal((await riceIn(7)).needGrew, true);
});

test('a saving is no longer offered for undoing once its basket has other days', async () => {
  const cook = await cookWith({ 0: { onion: 400 }, 1: { 'basmati rice': 400 } });
  const edits = [{ itemIds: ['need-onion'], removed: true }];
  assert.equal(bodyOf(await cook.post('/savings', { weekStart: day(0), edits })).taken.length, 1);
  await startOn(cook, FRIDAY);
  assert.deepEqual(bodyOf(await cook.get(`/savings?weekStart=${day(-3)}`)).items, []);
});
