import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../testing/assertions.js';
import { startTestServer } from '../testing/server.js';

test('logs name routes and faults, and hold no token, password or code', async (t) => {
  let log = '';
  let code;
  const server = await startTestServer({
    logLevel: 'info',
    logStream: { write: (line) => (log += line) },
    showCode: (email, shown) => (code = shown),
  });
  t.after(server.close);

  const cook = await server.signUp();
  await server.call('POST', '/auth/refresh', { refreshToken: cook.refreshToken });
  await server.call('POST', '/auth/otp', { email: 'new@example.com' });
  await server.call('POST', '/auth/otp', { email: 'new@example.com', code });
  for (const path of ['/', '/me', '/unknown', '/media/secret-in-path', '/%zz']) {
    await cook.get(`${path}?code=secret-in-query`);
  }
  await server.db.schema.dropTable('favourites').execute();
  const fault = await cook.get('/favourites?state=secret-in-query');
  assertRefused(fault, 500, 'server_error', /^Something went wrong on our side/);

  assert.match(log, /"route":"\/favourites".*"message":".*favourites/);
  for (const secret of [cook.password, cook.accessToken, cook.refreshToken, 'secret-in-']) {
    assert.ok(!log.includes(secret), `${secret} is in the log`);
  }
  assert.doesNotMatch(log, new RegExp(`["= ]${code}\\b`));
});
