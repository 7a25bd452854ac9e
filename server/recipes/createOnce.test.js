import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused } from '../testing/assertions.js';
import { recipeFields } from '../testing/fixtures.js';
import { startTestServer } from '../testing/server.js';

const server = await startTestServer();
after(server.close);
const twin = await server.startTwin();

const KEY = { 'idempotency-key': 'first-save' };
const FIELDS = {
  chefs: (displayName) => ({ displayName, bio: '' }),
  recipes: (title) => recipeFields({ title }),
};

for (const [table, named] of Object.entries(FIELDS)) {
  const create = (editor, fields) => editor.post(`/${table}`, fields, KEY);
  const count = async () => (await server.db.selectFrom(table).select('id').execute()).length;

  test(`POST /${table} makes one record for each editor's Idempotency-Key`, async () => {
    const [editor, colleague] = [await server.signUpEditor(), await server.signUpEditor()];
    // A refusal doesn't use the key up.
    assert.equal((await create(editor, { ...named('One'), imageKey: 'gone' })).status, 422);

    const first = await create(editor, named('One'));
    const again = await create(twin.as(editor), named('One'));
    assert.deepEqual([again.status, again.body], [201, first.body]);

    const changed = await create(editor, named('Two'));
    assertRefused(changed, 409, 'key_reused');
    assert.deepEqual(changed.body.made, first.body);
    assert.equal(await count(), 1);

    const racing = await Promise.all([1, 2, 3, 4].map(() => create(colleague, named('One'))));
    assert.deepEqual(
      racing.map(({ status, body }) => [status, body.id]),
      Array(4).fill([201, racing[0].body.id]),
    );
    assert.equal(await count(), 2);
  });
}
