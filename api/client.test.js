import { refusal } from '../testing/accountsFake';
import { device } from '../testing/device';
import { createGate, installFakeApi, LOST, TIMED_OUT } from '../testing/fakeApi';
import { client, fetchAll, retryOnline } from './client';
import { isOnline } from './connectivity';
import { clearTokens, currentTokens, saveTokens } from './tokens';

const REFRESH = 'POST /auth/refresh';
const fail = (thrown) => () => Promise.reject(thrown);

let api, user;

beforeEach(async () => {
  api = installFakeApi();
  user = api.addAccount('sam@example.com', 'a password');
  await saveTokens(api.issueTokens(user));
});

test('keeps both tokens in the secure store, and sends one as a Bearer header', async () => {
  const { accessToken, refreshToken } = currentTokens();
  api.on('GET /echo', ({ headers }) => [headers.Authorization]);

  expect((await client.get('/echo')).data).toEqual([`Bearer ${accessToken}`]);
  expect([...device.keychain.values()].map(JSON.parse)).toEqual([{ accessToken, refreshToken }]);
});

test('concurrent 401s share one refresh', async () => {
  api.revokeAccessTokens();
  const replies = await Promise.all([1, 2, 3].map(() => client.get('/me')));

  expect(replies.map(({ data }) => data.id)).toEqual([user.id, user.id, user.id]);
  expect(api.count(REFRESH)).toBe(1);
});

test('a slow 401 for a token that was already replaced causes no second refresh', async () => {
  const gate = createGate();
  const first = currentTokens().accessToken;
  api.on('GET /slow', async ({ headers }) => {
    await gate.opened;
    if (headers.Authorization.endsWith(first)) throw refusal(401, 'unauthorized');
    return ['done'];
  });
  const slow = client.get('/slow');
  await client.get('/me');
  api.revokeAccessTokens();
  await client.get('/me');
  gate.open();

  expect((await slow).data).toEqual(['done']);
  expect(api.count(REFRESH)).toBe(1);
});

test('a token known to have expired is refreshed before it is sent', async () => {
  await saveTokens(api.issueTokens(user, -60));
  await client.get('/me');
  expect(api.calls).toEqual([REFRESH, 'GET /me']);
});

test.each([
  ['the refresh is refused', () => (api.revokeAccessTokens(), api.revokeRefreshTokens())],
  ['the new token is refused too', () => api.on('GET /me', fail(refusal(401, 'unauthorized')))],
])('signs out after one refresh when %s', async (_case, arrange) => {
  arrange();
  await expect(client.get('/me')).rejects.toMatchObject({ code: 'signed_out' });

  expect(api.count(REFRESH)).toBe(1);
  expect(currentTokens()).toBeNull();
  expect(device.keychain.size).toBe(0);
});

test.each([
  ['network', LOST],
  ['timeout', TIMED_OUT],
  ['busy', refusal(429, 'busy')],
  ['server_error', { status: 502, data: '<html>Bad gateway</html>' }],
  ['server_error', { status: 403, data: '<html>Blocked on this network</html>' }],
])('a refresh that fails with %s signs nobody out, and can be retried', async (code, thrown) => {
  api.revokeAccessTokens();
  api.on(REFRESH, fail(thrown));
  await expect(client.get('/me')).rejects.toMatchObject({ code });

  api.on(REFRESH, api.routes[REFRESH]);
  expect((await client.get('/me')).data.id).toBe(user.id);
});

test('an expired supermarket link and wrong credentials cause no refresh', async () => {
  api.on('GET /slots', fail(refusal(401, 'link_expired')));
  await expect(client.get('/slots')).rejects.toMatchObject({ code: 'link_expired', status: 401 });
  await expect(
    client.post('/auth/login', { email: user.email, password: 'no' }, { anonymous: true }),
  ).rejects.toMatchObject({ message: 'Wrong e-mail or password' });

  expect(api.count(REFRESH)).toBe(0);
  expect(currentTokens().userId).toBe(user.id);
});

test('gives up after 15 seconds, with a message that says to retry', async () => {
  api.on('GET /me', fail(TIMED_OUT));
  expect(client.defaults.timeout).toBe(15000);
  await expect(client.get('/me')).rejects.toMatchObject({
    message: expect.stringMatching(/retry/),
  });
});

test("passes on the server's code, message and details", async () => {
  const data = { code: 'total_changed', message: 'Prices changed', changes: [1] };
  api.on('GET /me', fail({ status: 409, data }));
  await expect(client.get('/me')).rejects.toEqual({
    code: 'total_changed',
    message: 'Prices changed',
    status: 409,
    details: { changes: [1] },
  });
});

test('a shopping call fails offline without being sent', async () => {
  device.setOnline(false);
  client.defaults.adapter = jest.fn();
  await expect(client.get('/slots', { shopping: true })).rejects.toMatchObject({
    code: 'offline',
    message: "You're offline — basket needs a connection",
  });
  expect(client.defaults.adapter).not.toHaveBeenCalled();
});

test.each(['GET /me', REFRESH])(
  'a reply to %s that arrives after sign-out is dropped',
  async (route) => {
    const [arrived, release] = [createGate(), createGate()];
    api.on(route, async (request) => {
      arrived.open();
      await release.opened;
      return api.routes[route](request);
    });
    if (route === REFRESH) api.revokeAccessTokens();
    const late = client.get('/me');
    await arrived.opened;
    await clearTokens();
    release.open();

    await expect(late).rejects.toMatchObject({ code: 'signed_out' });
    expect(device.keychain.size).toBe(0);
  },
);

test('fetchAll follows every cursor', async () => {
  const pages = { first: { items: [1, 2], nextCursor: 'b' }, b: { items: [3], nextCursor: null } };
  api.on('GET /things', ({ query }) => pages[query.cursor ?? 'first']);
  expect(await fetchAll('/things')).toEqual([1, 2, 3]);
});

describe('a change whose reply is lost', () => {
  /** Answers `route` with each of `outcomes` in turn, and with the last from then on. */
  function answerInTurn(route, ...outcomes) {
    api.on(route, () => (outcomes.length > 1 ? outcomes.shift() : outcomes[0])());
  }

  test.each([
    ['a dropped connection', fail(LOST)],
    ["a proxy's error page", fail({ status: 502, data: '<html>Bad gateway</html>' })],
    ["a Wi-Fi network's sign-in page", () => '<html>Welcome</html>'],
  ])('to %s is sent again, and gives the real answer', async (_case, lose) => {
    answerInTurn('PATCH /me', lose, () => ({ saved: true }));
    expect((await client.patch('/me', {})).data).toEqual({ saved: true });
  });

  test('is done if it was a DELETE and the thing has gone', async () => {
    answerInTurn('DELETE /chefs/:id', fail(LOST), fail(refusal(404, 'not_found')));
    expect((await client.delete('/chefs/1')).status).toBe(204);
    await expect(client.delete('/chefs/1')).rejects.toMatchObject({ status: 404 });
  });

  test('says so when it is the repeat that is refused', async () => {
    answerInTurn('PATCH /me', fail(LOST), fail(refusal(409, 'edit_conflict')));
    await expect(client.patch('/me', {})).rejects.toMatchObject({ status: 409, repeated: true });
  });

  test.each([
    ['three tries', LOST, {}, 3],
    ['a time-out', TIMED_OUT, {}, 1],
    ["one try, if it isn't repeatable", LOST, { repeatable: false }, 1],
  ])('is unconfirmed after %s', async (_case, thrown, options, tries) => {
    api.on('PATCH /me', fail(thrown));
    await expect(client.patch('/me', {}, options)).rejects.toMatchObject({ unconfirmed: true });
    expect(api.count('PATCH /me')).toBe(tries);
  });
});

test("a time-out that Android calls a network error has the time-out's message", async () => {
  api.on('GET /me', () => new Promise((_resolve, reject) => setTimeout(reject, 60, LOST)));
  await expect(client.get('/me', { timeout: 50 })).rejects.toMatchObject({ code: 'timeout' });
  await expect(client.get('/me')).rejects.toMatchObject({ code: 'network' });
});

describe('while NetInfo wrongly says offline', () => {
  const shop = () => client.get('/me', { shopping: true });
  beforeEach(() => device.reportOnline(false));

  test('Retry really tries', async () => {
    await expect(shop()).rejects.toMatchObject({ code: 'offline' });
    expect((await retryOnline(shop)).data.id).toBe(user.id);
  });

  test('any reply puts the app online, until a call gets none', async () => {
    await expect(client.get('/nothing')).rejects.toMatchObject({ status: 404 });
    expect(isOnline()).toBe(true);

    device.online = false;
    await expect(shop()).rejects.toMatchObject({ code: 'offline' });
    expect(isOnline()).toBe(false);
  });
});

test('a reply that was on its way when the connection went leaves the app offline', async () => {
  api.on('GET /me', () => device.setOnline(false));
  await client.get('/me');
  expect(isOnline()).toBe(false);
});
