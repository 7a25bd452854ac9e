import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { grantEditor } from '../accounts/users.js';
import { buildApp } from '../app.js';
import { readConfig } from '../config.js';
import { openDatabase } from '../database/open.js';
import { bodyOf, createClient } from './client.js';
import { createTestDatabase } from './database.js';
import { PASSWORD, recipeFields, writeCatalogues } from './fixtures.js';

const newEmail = () => `cook-${randomUUID().slice(0, 8)}@example.com`;

async function listen(config) {
  const db = await openDatabase(config);
  const app = await buildApp({ db, config });
  const url = await app.listen({ host: '127.0.0.1', port: config.port });
  async function close() {
    const closing = app.close();
    app.server.closeAllConnections();
    await closing;
    await db.destroy();
  }
  return { url, db, app, config, close, call: createClient(url).call };
}

function accountHelpers({ url, db, call }) {
  async function signIn(email, password = PASSWORD, route = '/auth/login') {
    const tokens = bodyOf(await call('POST', route, { email, password }));
    const client = createClient(url, tokens.accessToken);
    const { id } = bodyOf(await client.get('/me'));
    return { id, email, password, ...tokens, ...client };
  }

  const signUp = (email = newEmail()) => signIn(email, PASSWORD, '/auth/signup');

  async function signUpEditor(email = newEmail()) {
    await signUp(email);
    await grantEditor(db, email);
    return signIn(email);
  }

  return { signIn, signUp, signUpEditor };
}

function recipePublisher(signUpEditor) {
  let staff;
  async function hireStaff() {
    const editor = await signUpEditor();
    const chef = bodyOf(await editor.post('/chefs', { displayName: 'Test Kitchen', bio: '' }));
    return { editor, chef };
  }

  return async function publishRecipe(fields) {
    const { editor, chef } = await (staff ??= hireStaff());
    const { id } = bodyOf(
      await editor.post('/recipes', recipeFields({ chefId: chef.id, ...fields })),
    );
    return bodyOf(await editor.post(`/recipes/${id}/publish`));
  };
}

/**
 * A real, listening server on a new database: PostgreSQL if TEST_DATABASE_URL is set, else SQLite.
 * `catalogues` ({partnerId: products}) replaces the sample partners; other options override
 * readConfig's. `startTwin()` adds a second server on the same database, closed with the first.
 */
export async function startTestServer({ catalogues, ...overrides } = {}) {
  const dir = await mkdtemp(path.join(tmpdir(), 'recipe-grocery-test-'));
  const database = await createTestDatabase();
  const catalogueDir = catalogues && path.join(dir, 'catalogues');
  if (catalogues) await writeCatalogues(catalogueDir, catalogues);

  const config = {
    ...readConfig({ PORT: '0', DATA_DIR: dir, WEB_DIR: process.env.WEB_DIR }),
    databaseUrl: database.url,
    catalogueDir,
    rateLimitPerMinute: 1_000_000,
    ...overrides,
  };
  const server = await listen(config);
  const running = [server];
  const accounts = accountHelpers(server);

  return {
    ...server,
    ...accounts,
    publishRecipe: recipePublisher(accounts.signUpEditor),
    async startTwin() {
      const twin = await listen({ ...config, port: 0 });
      running.push(twin);
      return { ...twin, as: (user) => createClient(twin.url, user.accessToken) };
    },
    async close() {
      await Promise.all(running.map(({ close }) => close()));
      await database.drop();
      await rm(dir, { recursive: true, force: true });
    },
  };
}
