import { owned } from '../database/owned.js';
import { ApiError, notFound } from '../errors.js';
import { minutesFromNow, now } from '../time.js';
import { randomKey } from './keys.js';
import { assertServes, currentLink } from './links.js';

const STATE_MINUTES = 15;

/** The partner's sign-in address. The sign-in can only be finished by this user, once. */
export async function startLinking(app, user, partner, { redirectUri, origin }) {
  assertServes(partner, user);
  const returnTo = allowedRedirect(app.config, redirectUri ?? `${origin}/?linked=1`, origin);
  const state = randomKey();
  const states = owned(app.db, 'linkStates', user.id);
  await states.delete().where('expiresAt', '<=', now()).execute();
  await states
    .insert({
      state,
      retailerId: partner.id,
      expiresAt: minutesFromNow(STATE_MINUTES),
    })
    .execute();
  const signInUrl = await partner.startSignIn({ shopperId: user.id, state, redirectUri: returnTo });
  return new URL(signInUrl, origin).href;
}

function allowedRedirect({ forExpoGo }, uri, origin) {
  // Expo Go runs whichever project an exp:// address names, and that project would get the code.
  const schemes = forExpoGo ? ['recipegrocery:', 'exp:'] : ['recipegrocery:'];
  const url = URL.parse(uri);
  if (url && (schemes.includes(url.protocol) || url.href.startsWith(`${origin}/`))) {
    return url.href;
  }
  throw new ApiError(400, 'redirect_not_allowed', 'redirectUri must lead back to this app');
}

/** Swaps the partner's code for a token. The new link replaces any earlier one. */
export async function finishLinking(app, user, partner, { code, state }) {
  assertServes(partner, user);
  const { numDeletedRows } = await owned(app.db, 'linkStates', user.id)
    .delete()
    .where('state', '=', state)
    .where('retailerId', '=', partner.id)
    .where('expiresAt', '>', now())
    .executeTakeFirst();
  if (Number(numDeletedRows) === 0) {
    throw new ApiError(400, 'link_failed', 'That sign-in has expired or was used. Start again.');
  }

  const token = await partner.finishSignIn({ shopperId: user.id, code });
  const earlier = await currentLink(app, user);
  const link = {
    userId: user.id,
    retailerId: partner.id,
    status: 'linked',
    token,
    linkedAt: now(),
  };
  await owned(app.db, 'retailerLinks', user.id)
    .insert(link)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(link))
    .execute();
  if (earlier && earlier.token !== token) await revokeToken(app, earlier);
  return link;
}

export async function unlink(app, user, retailerId) {
  const link = await currentLink(app, user);
  if (link?.retailerId !== retailerId) throw notFound('supermarket link');
  await owned(app.db, 'retailerLinks', user.id)
    .update({ status: 'revoked', token: null })
    .where('retailerId', '=', retailerId)
    .execute();
  await revokeToken(app, link);
}

// Our copy of the token is gone either way, so a partner's outage doesn't stop the user.
export function revokeToken(app, { retailerId, token }) {
  return app.partners
    .get(retailerId)
    .within(0.25)
    .revoke(token)
    .catch((error) =>
      app.log.warn({ err: error.cause ?? error }, 'Could not revoke a partner token'),
    );
}
