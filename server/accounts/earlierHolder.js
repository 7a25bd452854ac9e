// Whoever signed up with an address may not be the person who later proves it with a code.
import { owned } from '../database/owned.js';
import { revokeToken } from '../retailers/linking.js';
import { releaseHold } from '../slots/holds.js';
import { now } from '../time.js';
import { endSessions } from './sessions.js';
import { updateUserRow } from './users.js';

/**
 * Removes the earlier holder's ways in, their supermarket link, and all that tells where or when
 * they take deliveries. Returns what `releaseAtPartners` must give back after the transaction.
 */
export async function removeEarlierHolder(trx, userId) {
  const theirs = (table) => owned(trx, table, userId);
  await updateUserRow(trx, userId, { passwordHash: null, postcode: null });
  await endSessions(trx, userId, 'addressProven');
  await theirs('savings').delete().execute();
  await theirs('linkStates').delete().execute();
  const link = await theirs('retailerLinks').delete().returningAll().executeTakeFirst();

  // Baskets go before orders: the new version stops a hand-off under way, or waits for its order.
  const baskets = await theirs('baskets')
    .update((eb) => ({ version: eb('version', '+', 1) }))
    .where('slot', 'is not', null)
    .returning(['retailerId', 'status', 'slot'])
    .execute();
  await theirs('baskets').update({ slot: null }).where('slot', 'is not', null).execute();
  await theirs('orders')
    .update({ slot: 'null', postcode: null, retailerOrderRef: null, checkoutUrl: null })
    .execute();

  const holds = baskets
    .filter(({ status }) => status !== 'checkedOut')
    .map(({ retailerId, slot }) => ({ retailerId, slot: JSON.parse(slot) }))
    .filter(({ slot }) => slot?.holdExpiresAt > now());
  return { link, holds };
}

/** Releasing a hold also ends the unfinished checkout that relies on it. */
export async function releaseAtPartners(app, { link, holds }) {
  await Promise.all(holds.map((hold) => releaseHold(app, hold)));
  if (link?.token && app.partners.has(link.retailerId)) await revokeToken(app, link);
}
