import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import sharp from 'sharp';
import { CHIPS } from '../../core/recipes.js';
import { startTestServer } from '../testing/server.js';
import { loadSamples } from './loadSamples.js';
import { SAMPLE_RECIPES } from './recipes/index.js';

async function emptyServer(t) {
  const server = await startTestServer();
  t.after(server.close);
  return server;
}

const rowCount = async (db, table) => (await db.selectFrom(table).selectAll().execute()).length;

describe('a database with the samples', () => {
  let server, cook, added;
  const list = async (query = '') => (await cook.get(`/recipes?limit=50${query}`)).body.items;

  before(async () => {
    server = await startTestServer();
    added = await Promise.all([loadSamples(server.db), loadSamples(server.db)]);
    cook = await server.signUp();
  });
  after(() => server.close());

  it('shows cooks each recipe once, though two loads raced', async () => {
    const titles = (recipes) => recipes.map(({ title }) => title).sort();
    assert.deepEqual(titles(await list()), titles(SAMPLE_RECIPES));
    assert.deepEqual(added.sort(), [0, SAMPLE_RECIPES.length]);
  });

  for (const { id, label } of CHIPS) {
    it(`finds at least four recipes under ${label}`, async () => {
      assert.ok((await list(`&tag=${id}`)).length >= 4);
    });
  }

  it('serves a different 3:2 cover for each recipe', async () => {
    const keys = new Set((await list()).map(({ imageKey }) => imageKey));
    assert.equal(keys.size, SAMPLE_RECIPES.length);
    for (const key of keys) {
      const response = await fetch(`${server.url}/media/${key}`);
      const { width, height } = await sharp(await response.arrayBuffer()).metadata();
      assert.equal(width / height, 3 / 2);
    }
  });
});

it("leaves an editor's own catalogue alone", async (t) => {
  const server = await emptyServer(t);
  await server.publishRecipe({ title: 'Toast' });
  assert.equal(await loadSamples(server.db), 0);
  assert.equal(await rowCount(server.db, 'recipes'), 1);
});

it('writes nothing when a recipe fails part-way through', async (t) => {
  const { db } = await emptyServer(t);
  SAMPLE_RECIPES.push({ ...SAMPLE_RECIPES[0], steps: [] });
  t.after(() => SAMPLE_RECIPES.pop());

  await assert.rejects(loadSamples(db), /Add at least one step/);
  for (const table of ['chefs', 'recipes', 'media']) assert.equal(await rowCount(db, table), 0);
});
