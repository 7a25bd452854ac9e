import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused, statusesOf } from '../testing/assertions.js';
import { startTestServer } from '../testing/server.js';

const server = await startTestServer();
after(server.close);

const savedTitles = async (cook) =>
  (await cook.get('/favourites')).body.items.map(({ recipe }) => recipe.title);

test('saving and unsaving can both be repeated', async () => {
  const cook = await server.signUp();
  const { id } = await server.publishRecipe({ title: 'Dhal' });
  const path = `/favourites/${id}`;
  assert.deepEqual(statusesOf(await Promise.all([cook.put(path), cook.put(path)])), [204, 204]);
  assert.deepEqual(await savedTitles(cook), ['Dhal']);
  const [{ userId, recipeId }] = (await cook.get('/favourites')).body.items;
  assert.deepEqual([userId, recipeId], [cook.id, id]);
  assert.deepEqual(statusesOf([await cook.delete(path), await cook.delete(path)]), [204, 204]);
  assert.deepEqual(await savedTitles(cook), []);
});

test('a withdrawn favourite is listed apart until it is published again', async () => {
  const [cook, editor] = [await server.signUp(), await server.signUpEditor()];
  const { id } = await server.publishRecipe({ title: 'Pie' });
  await cook.put(`/favourites/${id}`);
  await editor.post(`/recipes/${id}/withdraw`);
  assert.deepEqual(await savedTitles(cook), []);
  const { withdrawn } = (await cook.get('/favourites')).body;
  assert.deepEqual(
    withdrawn.map(({ recipe }) => [recipe.title, recipe.status]),
    [['Pie', 'withdrawn']],
  );
  assertRefused(await cook.put(`/favourites/${id}`), 404, 'not_found');
  await editor.post(`/recipes/${id}/publish`);
  assert.deepEqual(await savedTitles(cook), ['Pie']);
});
