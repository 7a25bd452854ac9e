import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused, statusesOf } from '../testing/assertions.js';
import { recipeFields } from '../testing/fixtures.js';
import { startTestServer } from '../testing/server.js';

const server = await startTestServer();
after(server.close);
const editor = await server.signUpEditor();
const cook = await server.signUp();

const addChef = async (displayName) => (await editor.post('/chefs', { displayName, bio: '' })).body;
const chef = await addChef('Test Kitchen');
const saveDraft = (fields) => editor.post('/recipes', recipeFields({ chefId: chef.id, ...fields }));
const publish = ({ id }) => editor.post(`/recipes/${id}/publish`);

test('the server sets ids, order and status, and fills in what may be left out', async () => {
  const { status, body } = await saveDraft({
    id: 'mine',
    status: 'published',
    tags: [' Vegan', 'vegan'],
    ingredients: [{ name: ' Rice ', quantity: 0.25, unit: 'kg', stepRefs: [2, 1, 2] }],
    steps: [
      { text: 'Rinse.', order: 9 },
      { text: 'Boil.', timerSec: 600 },
    ],
  });
  assert.equal(status, 201);
  assert.notEqual(body.id, 'mine');
  assert.deepEqual(
    [body.status, body.tags, body.imageKey, body.nutritionPerServing, body.chefName],
    ['draft', ['vegan'], null, null, 'Test Kitchen'],
  );
  const [{ id, ...line }] = body.ingredients;
  assert.deepEqual(line, {
    recipeId: body.id,
    name: 'Rice',
    searchTerm: 'Rice',
    quantity: 0.25,
    unit: 'kg',
    pantry: false,
    stepRefs: [1, 2],
  });
  assert.deepEqual(
    body.steps.map((step) => [step.order, step.timerSec]),
    [
      [1, null],
      [2, 600],
    ],
  );
  assert.equal(new Set([id, ...body.steps.map((step) => step.id)]).size, 3);
  assert.deepEqual((await editor.get(`/recipes/${body.id}`)).body, body);
});

test('cooks see a recipe only while it is published', async () => {
  const { body: recipe } = await saveDraft({ title: 'Fleeting' });
  const seen = async () => [
    (await cook.get(`/recipes/${recipe.id}`)).status,
    (await cook.get('/recipes?q=fleeting')).body.items.length,
  ];
  assert.deepEqual(await seen(), [404, 0]);
  assertRefused(await editor.post(`/recipes/${recipe.id}/withdraw`), 409, 'not_published');
  await publish(recipe);
  assert.deepEqual(await seen(), [200, 1]);
  await editor.post(`/recipes/${recipe.id}/withdraw`);
  assert.deepEqual(await seen(), [404, 0]);
  assert.equal((await editor.get('/recipes?status=withdrawn')).body.items[0].id, recipe.id);
  await publish(recipe);
  assert.deepEqual(await seen(), [200, 1]);

  for (const status of ['draft', 'withdrawn', 'all']) {
    assertRefused(await cook.get(`/recipes?status=${status}`), 403, 'forbidden');
  }
});

test('a draft may be incomplete, and publishing reports everything it lacks', async () => {
  const noSteps = await publish((await saveDraft({ steps: [] })).body);
  assertRefused(noSteps, 422, 'not_publishable', /^Add at least one step$/);

  const blank = await publish((await editor.post('/recipes', {})).body);
  assert.deepEqual(blank.body.problems, [
    'Add a title',
    'Choose a chef',
    'Add at least one ingredient',
    'Add at least one step',
  ]);

  const ingredients = [{ name: 'salt', quantity: 1, unit: 'pinch', stepRefs: [2] }];
  assertRefused(
    await publish((await saveDraft({ ingredients })).body),
    422,
    'not_publishable',
    /step 2/,
  );
});

test('values that are wrong, not just missing, are refused even in a draft', async () => {
  const line = (changes) => ({
    ingredients: [{ name: 'rice', quantity: 1, unit: 'g', ...changes }],
  });
  const cases = [
    [line({ quantity: 0 }), /more than 0/],
    [line({ quantity: -1 }), /more than 0/],
    [line({ unit: 'cup' }), /unit must be/],
    [line({ stepRefs: [0] }), /step number/],
    [{ baseServings: 13 }, /1 to 12/],
    [{ prepMin: 2 ** 31 }, /minutes/],
    [{ title: 'x'.repeat(201) }, /at most 200/],
    [{ steps: Array(101).fill({ text: 'Stir.' }) }, /at most 100 steps/],
  ];
  for (const [fields, message] of cases)
    assertRefused(await saveDraft(fields), 400, 'invalid_input', message);
  assertRefused(await saveDraft({ chefId: 'nobody' }), 422, 'unknown_chef');
  assertRefused(await saveDraft({ imageKey: 'nothing' }), 422, 'unknown_picture');
});

test("a published recipe can't be edited into an unpublishable one", async () => {
  const recipe = await server.publishRecipe();
  for (const loss of [{ steps: [] }, { ingredients: [] }, { title: ' ' }, { chefId: null }]) {
    assertRefused(
      await editor.put(`/recipes/${recipe.id}`, { ...recipe, ...loss }),
      422,
      'not_publishable',
    );
  }
  assert.deepEqual((await cook.get(`/recipes/${recipe.id}`)).body, recipe);
});

test('of simultaneous edits from the same version, exactly one is saved', async () => {
  const records = [
    ['/recipes', await server.publishRecipe(), 'title'],
    ['/chefs', await addChef('Contested'), 'bio'],
  ];
  for (const [route, record, field] of records) {
    const path = `${route}/${record.id}`;
    const replies = await Promise.all(
      ['A', 'B', 'C'].map((text) => editor.put(path, { ...record, [field]: text })),
    );
    assert.deepEqual(statusesOf(replies), [200, 409, 409]);
    assertRefused(
      replies.find(({ status }) => status === 409),
      409,
      'edit_conflict',
    );
    assert.deepEqual(
      (await editor.get(path)).body,
      replies.find(({ status }) => status === 200).body,
    );
  }
});

test('a chef can be deleted only without recipes', async () => {
  await saveDraft();
  assertRefused(await editor.delete(`/chefs/${chef.id}`), 409, 'chef_has_recipes');

  const idle = await addChef('Idle');
  const names = async () =>
    (await cook.get('/chefs')).body.items.map(({ displayName }) => displayName);
  assert.ok((await names()).includes('Idle'));
  assert.equal((await editor.delete(`/chefs/${idle.id}`)).status, 204);
  assert.ok(!(await names()).includes('Idle'));
  assertRefused(await cook.get(`/chefs/${idle.id}`), 404, 'not_found');
});
