import { Buffer } from 'node:buffer';

export const CODE = '123456';

const encode = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');

/** What a fake route throws to answer with an error. */
export const refusal = (status, code, message = code) => ({ status, data: { code, message } });

/** The accounts API, in memory. Its tokens are unsigned, so the real server refuses them. */
export function createAccountsFake() {
  const accounts = new Map();
  const accessTokens = new Map();
  const refreshTokens = new Map();
  let serial = 0;

  function addAccount(email, password, fields) {
    const user = {
      id: `user-${++serial}`,
      email,
      role: 'cook',
      postcode: null,
      defaultServings: 2,
      spendLimitPence: null,
      dietDefaults: [],
      hasPassword: Boolean(password),
      ...fields,
    };
    accounts.set(email, { user, password });
    return user;
  }

  function issueTokens(user, lifetimeSeconds = 900) {
    const exp = Math.floor(Date.now() / 1000) + lifetimeSeconds;
    const sid = `session-${++serial}`;
    const claims = { sub: user.id, sid, role: user.role, exp };
    const accessToken = `${encode({ alg: 'none' })}.${encode(claims)}.`;
    const refreshToken = `refresh-${sid}`;
    if (lifetimeSeconds > 0) accessTokens.set(accessToken, user);
    refreshTokens.set(refreshToken, user);
    return { accessToken, refreshToken };
  }

  function known(tokens, token) {
    const user = tokens.get(token);
    if (!accounts.has(user?.email)) throw refusal(401, 'unauthorized', 'Please sign in again');
    return user;
  }

  const routes = {
    'POST /auth/signup': ({ body }) => issueTokens(addAccount(body.email, body.password)),
    'POST /auth/login'({ body }) {
      const account = accounts.get(body.email);
      if (account?.password === body.password) return issueTokens(account.user);
      throw refusal(401, 'wrong_credentials', 'Wrong e-mail or password');
    },
    'POST /auth/otp'({ body: { email, code } }) {
      if (!code) return {};
      if (code !== CODE) throw refusal(401, 'wrong_code', 'That code is wrong or has expired');
      return issueTokens(accounts.get(email)?.user ?? addAccount(email));
    },
    'POST /auth/refresh': ({ body }) => issueTokens(known(refreshTokens, body.refreshToken)),
    'POST /auth/logout': ({ body }) => void refreshTokens.delete(`refresh-${body.sessionId}`),
    'GET /me': ({ user }) => user,
    'PATCH /me': ({ user, body }) => Object.assign(user, body),
    'DELETE /account': ({ user }) => void accounts.delete(user.email),
  };

  return {
    routes,
    addAccount,
    issueTokens,
    userOf: (authorization = '') => known(accessTokens, authorization.replace('Bearer ', '')),
    revokeAccessTokens: () => accessTokens.clear(),
    revokeRefreshTokens: () => refreshTokens.clear(),
  };
}
