import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused } from '../testing/assertions.js';
import { startTestServer } from '../testing/server.js';

const server = await startTestServer();
after(server.close);
const cook = await server.signUp();

const using = (...names) => names.map((name) => ({ name, quantity: 1, unit: 'g' }));
const RECIPES = [
  {
    title: 'Bean stew',
    tags: ['vegan'],
    prepMin: 10,
    cookMin: 21,
    ingredients: using('tomato', 'jalapeño'),
  },
  {
    title: 'Crème brûlée',
    tags: ['vegetarian'],
    source: 'restaurant',
    prepMin: 10,
    cookMin: 20,
    ingredients: using('eggs'),
  },
  {
    title: 'Egg curry',
    tags: ['diet'],
    source: 'cookbook',
    cookMin: 60,
    ingredients: using('eggs', 'cherry tomatoes'),
  },
  { title: 'Mum’s "100%" cheesecake (no_bake)', cookMin: 60, ingredients: using('berries') },
];
for (const recipe of RECIPES) await server.publishRecipe(recipe);
const [STEW, CREME, CURRY, CAKE] = RECIPES.map(({ title }) => title);

const list = async (query, client = cook) =>
  (await client.get(`/recipes?${new URLSearchParams(query)}`)).body;
const titles = async (...args) => (await list(...args)).items.map(({ title }) => title);

test('the list holds summaries in title order', async () => {
  const { items, nextCursor } = await list({ status: 'published', tag: '', q: '' });
  assert.deepEqual(
    items.map(({ title }) => title),
    [STEW, CREME, CURRY, CAKE],
  );
  assert.equal(nextCursor, null);
  const { ingredients, steps, ...summary } = (await cook.get(`/recipes/${items[0].id}`)).body;
  assert.deepEqual([ingredients.length, steps.length], [2, 1]);
  assert.deepEqual(items[0], summary);
});

for (const [tag, expected] of Object.entries({
  quick: [CREME],
  vegan: [STEW],
  vegetarian: [STEW, CREME],
  diet: [CURRY],
  cookbook: [CURRY],
  restaurant: [CREME],
  'Vegetarian, quick': [CREME],
  'vegan,quick': [],
})) {
  test(`the chips "${tag}" filter the list`, async () =>
    assert.deepEqual(await titles({ tag }), expected));
}

async function assertFinds(expected) {
  for (const [q, found] of Object.entries(expected))
    assert.deepEqual(await titles({ q }), found, q);
}

test('search covers title, chef and ingredients, in any case, accent or number', () =>
  assertFinds({
    'CREME brul': [CREME],
    jalapeno: [STEW],
    stéw: [STEW],
    tomatoes: [STEW, CURRY],
    berry: [CAKE],
    'eggs, tomato': [CURRY],
    'kitchen curry': [CURRY],
    mums: [CAKE],
    "mum's": [CAKE],
    cake: [CAKE],
    'egg stew': [],
  }));

test('search covers tags and whatever a chip would find', () =>
  assertFinds({
    vegan: [STEW],
    vegetarian: [STEW, CREME],
    'vegan stew': [STEW],
    'vegan curry': [],
    'quick eggs': [CREME],
    cookbook: [CURRY],
  }));

test('punctuation and joining words never hide a recipe', () =>
  assertFinds({
    'eggs & tomatoes': [CURRY],
    'egg,tomato': [CURRY],
    'egg/tomato': [CURRY],
    'egg-curry': [CURRY],
    'a curry with eggs': [CURRY],
    'egg curry recipe': [CURRY],
    'curry.': [CURRY],
    'Curry?!': [CURRY],
    '...': [],
  }));

test('a slip in spelling finds what was meant, but a real word is taken as typed', () =>
  assertFinds({
    cury: [CURRY],
    crury: [CURRY],
    'vegen stew': [STEW],
    cheescake: [CAKE],
    tomatos: [STEW, CURRY],
    beef: [],
    pear: [],
  }));

test('a match in the title comes before one among the ingredients', async () => {
  assert.deepEqual(await titles({ q: 'egg' }), [CURRY, CREME]);
});

test('signs in a search are plain text', async () => {
  for (const q of ['%', '_', '(', '"', "'", '100%', '“100%”', '(no_bake)']) {
    assert.deepEqual(await titles({ q }), [CAKE], q);
  }
  for (const q of ['.*', '\\', 'e_g', '%stew%', "' or 1=1 --"])
    assert.deepEqual(await titles({ q }), [], q);
});

test('a bad page size or cursor is refused', async () => {
  for (const query of ['limit=0', 'limit=1.5', 'limit=many', 'cursor=nonsense', 'cursor=e30']) {
    assertRefused(await cook.get(`/recipes?${query}`), 400, 'invalid_input', /page/);
  }
});

test('only a catalogue with nothing published is empty', async (t) => {
  const fresh = await startTestServer();
  t.after(fresh.close);
  const editor = await fresh.signUpEditor();
  await editor.post('/recipes', { title: 'Draft' });
  assert.deepEqual(await list({}, editor), { items: [], nextCursor: null, catalogueEmpty: true });
  assert.deepEqual(await list({ q: 'zzz' }), {
    items: [],
    nextCursor: null,
    catalogueEmpty: false,
  });
});

test('paging skips and repeats nothing, with equal titles and edits between pages', async (t) => {
  const fresh = await startTestServer();
  t.after(fresh.close);
  const reader = await fresh.signUp();
  const made = [];
  for (const title of ['Rice', 'Rice', 'Rice', 'Pilaf', 'Pilaf'])
    made.push((await fresh.publishRecipe({ title })).id);

  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await list({ q: 'rice', limit: 2, cursor }, reader);
    seen.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
    await fresh.publishRecipe({ title: 'Another rice' });
  }
  assert.deepEqual(seen.sort(), made.sort());
});

test("one server's edits show at once in another's list", async (t) => {
  const first = await startTestServer();
  t.after(first.close);
  const editor = await first.signUpEditor();
  const onSecond = (await first.startTwin()).as(editor);
  assert.deepEqual(await titles({}, onSecond), []);

  const recipe = await first.publishRecipe({ title: 'Soup' });
  assert.deepEqual(await titles({}, onSecond), ['Soup']);
  await editor.put(`/recipes/${recipe.id}`, { ...recipe, title: 'Broth' });
  await editor.put(`/chefs/${recipe.chefId}`, { displayName: 'Zoë' });
  assert.deepEqual(await titles({ q: 'zoe' }, onSecond), ['Broth']);
  await editor.post(`/recipes/${recipe.id}/withdraw`);
  assert.deepEqual(await titles({}, onSecond), []);

  const busy = Array.from({ length: 20 }, () => [first.publishRecipe(), list({}, onSecond)]);
  await Promise.all(busy.flat());
  assert.equal((await titles({}, onSecond)).length, 20);
});
