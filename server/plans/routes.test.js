import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_ENTRIES_PER_WEEK } from '../../core/validation/plan.js';
import { owned } from '../database/owned.js';
import { assertRefused, statusesOf } from '../testing/assertions.js';
import { startTestServer } from '../testing/server.js';
import { loadWeekMeals } from './weekMeals.js';

const server = await startTestServer();
after(server.close);
const recipe = await server.publishRecipe();

const plan = (cook, fields, headers) =>
  cook.post(
    '/plan-entries',
    { recipeId: recipe.id, date: '2027-06-07', servings: 2, ...fields },
    headers,
  );
const entriesOf = async (cook, query = '') => (await cook.get(`/plan-entries?${query}`)).body.items;

async function insertMany(cook, count) {
  const rows = Array.from({ length: count }, () => ({
    id: crypto.randomUUID(),
    userId: cook.id,
    recipeId: recipe.id,
    date: '2027-06-07',
    servings: 2,
    createdAt: '2027-06-01T00:00:00.000Z',
  }));
  await server.db.insertInto('planEntries').values(rows).execute();
}

test('a meal is planned, changed one field at a time, and removed', async () => {
  const cook = await server.signUp();
  const { status, body: entry } = await plan(cook);
  assert.deepEqual(
    [status, entry.userId, entry.recipeId, entry.date, entry.servings, entry.recipe.title],
    [201, cook.id, recipe.id, '2027-06-07', 2, recipe.title],
  );
  const path = `/plan-entries/${entry.id}`;
  await cook.patch(path, { servings: 12 });
  await cook.patch(path, { date: '2027-10-31' });
  assert.deepEqual((await cook.patch(path, {})).body, {
    ...entry,
    servings: 12,
    date: '2027-10-31',
  });

  assert.equal((await cook.delete(path)).status, 204);
  assertRefused(await cook.delete(path), 404, 'not_found');
  assert.deepEqual(await entriesOf(cook), []);
});

test('a range includes both ends, and a week runs from Monday to Sunday', async () => {
  const cook = await server.signUp();
  for (const date of ['2027-01-04', '2027-01-03', '2026-12-28', '2026-12-27'])
    await plan(cook, { date });
  const week = ['2026-12-28', '2027-01-03'];
  assert.deepEqual(
    (await entriesOf(cook, 'from=2026-12-28&to=2027-01-03')).map(({ date }) => date),
    week,
  );

  const meals = await loadWeekMeals(server.db, cook.id, '2026-12-28');
  assert.deepEqual(
    meals.map(({ date }) => date),
    week,
  );
  assert.deepEqual(meals[0].recipe.ingredients, recipe.ingredients);
});

test('bad servings and dates are refused with their cause', async () => {
  const cook = await server.signUp();
  for (const servings of [0, 13, 1.5, '2', null]) {
    assertRefused(await plan(cook, { servings }), 400, 'invalid_input', /1 to 12/);
  }
  for (const date of ['2027-02-29', '2027-6-7', '07/06/2027', '2027-06-07T00:00:00Z', 20270607]) {
    assertRefused(await plan(cook, { date }), 400, 'invalid_input', /YYYY-MM-DD/);
  }
  assertRefused(await plan(cook, { date: '9999-12-31' }), 400, 'invalid_input', /year/);
});

test("a withdrawn recipe stays in the plan, marked, and can't be added", async () => {
  const [cook, editor] = [await server.signUp(), await server.signUpEditor()];
  const { id: recipeId } = await server.publishRecipe();
  await plan(cook, { recipeId });
  await editor.post(`/recipes/${recipeId}/withdraw`);
  assert.equal((await entriesOf(cook))[0].recipe.status, 'withdrawn');
  assertRefused(await plan(cook, { recipeId }), 404, 'not_found');
});

test('an Idempotency-Key makes one entry, per user', async () => {
  const [cook, other] = [await server.signUp(), await server.signUp()];
  const key = { 'idempotency-key': 'tap-1' };
  const replies = await Promise.all([cook, cook, cook, other].map((user) => plan(user, {}, key)));
  assert.deepEqual(statusesOf(replies), [201, 201, 201, 201]);
  assert.equal(new Set(replies.map(({ body }) => body.id)).size, 2);
  assert.equal((await entriesOf(cook)).length, 1);

  const { id: recipeId } = await server.publishRecipe();
  for (const other of [{ recipeId }, { date: '2027-06-09' }, { servings: 7 }]) {
    assertRefused(await plan(cook, other, key), 409, 'key_reused');
  }

  const path = `/plan-entries/${replies[0].body.id}`;
  await cook.patch(path, { date: '2027-06-10' });
  assert.equal((await plan(cook, {}, key)).body.date, '2027-06-10');
  await cook.delete(path);
  assertRefused(await plan(cook, {}, key), 409, 'key_reused', /removed/);
  assert.deepEqual(await entriesOf(cook), []);
});

test('a removed meal can be put back, once however often it is asked for', async () => {
  const cook = await server.signUp();
  const { body: entry } = await plan(cook, {});
  const path = `/plan-entries/${entry.id}`;
  await cook.delete(path);
  assert.deepEqual(
    statusesOf([await cook.patch(path, { servings: 1 }), await cook.delete(path)]),
    [404, 404],
  );
  await Promise.all([cook.post(`${path}/restore`), cook.post(`${path}/restore`)]);
  assert.deepEqual(await entriesOf(cook), [entry]);
});

test('a full week takes no more meals, whether added at once or moved in', async () => {
  const cook = await server.signUp();
  await insertMany(cook, MAX_ENTRIES_PER_WEEK - 1);
  const replies = await Promise.all([1, 2, 3].map(() => plan(cook, { date: '2027-06-13' })));
  assert.deepEqual(statusesOf(replies), [201, 422, 422]);

  const { body: next } = await plan(cook, { date: '2027-06-14' });
  const moved = await cook.patch(`/plan-entries/${next.id}`, { date: '2027-06-08' });
  assertRefused(moved, 422, 'week_full', /at most 200 meals/);
  assert.deepEqual(await entriesOf(cook, 'from=2027-06-14'), [next]);
});

test('a very long plan comes in pages', async () => {
  const cook = await server.signUp();
  await insertMany(cook, 2003);
  const first = (await cook.get('/plan-entries')).body;
  const rest = await entriesOf(cook, `cursor=${first.nextCursor}`);
  const stored = await owned(server.db, 'planEntries', cook.id).select().select('id').execute();
  const idsOf = (entries) => entries.map(({ id }) => id).sort();
  assert.equal(rest.length, 3);
  assert.deepEqual(idsOf([...first.items, ...rest]), idsOf(stored));
});
