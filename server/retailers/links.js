import { owned } from '../database/owned.js';
import { ApiError } from '../errors.js';
import { refusalError } from './gateway.js';

// One request's calls share this many time-outs (6 s). With the 7 s at most that settling the
// week's orders may take first, the answer stays inside the app's 15 s.
const REQUEST_TIMEOUTS = 2;

/** The user's link, unless it is revoked or its partner is no longer offered. */
export async function currentLink(app, user) {
  const link = await owned(app.db, 'retailerLinks', user.id)
    .select()
    .selectAll()
    .executeTakeFirst();
  return link && link.status !== 'revoked' && app.partners.has(link.retailerId) ? link : null;
}

/** An expired link passes, because browsing and pricing need no shopper token. */
export async function linkedPartner(app, user) {
  const link = await currentLink(app, user);
  if (!link) throw new ApiError(409, 'link_required', 'Link a supermarket first');
  const partner = app.partners.get(link.retailerId).within(REQUEST_TIMEOUTS);
  assertServes(partner, user);
  return { partner, link };
}

export function assertServes(partner, { postcode }) {
  if (partner.serves(postcode)) return;
  const message = `${partner.name} doesn't deliver to ${postcode}. Choose another supermarket.`;
  throw new ApiError(409, 'postcode_not_served', message);
}

export function assertNotExpired(link) {
  if (link.status === 'expired') throw refusalError('link_expired');
}

/** Runs `call(token)`, and remembers it when the partner says that the token has expired. */
export async function asShopper(app, link, call) {
  assertNotExpired(link);
  try {
    return await call(link.token);
  } catch (error) {
    if (error.code === 'link_expired') {
      await owned(app.db, 'retailerLinks', link.userId)
        .update({ status: 'expired' })
        .where('token', '=', link.token)
        .execute();
    }
    throw error;
  }
}

export function presentLink(app, user, { userId, retailerId, status, linkedAt }) {
  const partner = app.partners.get(retailerId);
  return {
    userId,
    retailerId,
    status,
    linkedAt,
    retailerName: partner.name,
    standIn: partner.standIn,
    servesPostcode: partner.serves(user.postcode),
  };
}
