import { withoutProduct } from '../../core/basket/items.js';
import { openBasketOf } from '../../core/basket/week.js';
import { loadWeekMeals } from '../plans/weekMeals.js';
import { draftFrom } from './build.js';
import { moveExtras } from './moveExtras.js';
import { findWeekBaskets, saveBasket } from './store.js';

async function takeBack(app, failed, draft, others) {
  const partner = app.partners.get(draft.retailerId)?.within(1);
  const extras = await moveExtras(app, failed, partner ?? { id: failed.retailerId });
  // What the user decided about a shortfall says nothing of the whole need, which comes back as sent.
  function asSent(item) {
    const sent = item.outstanding < 1 && failed.contents.items.find(({ id }) => id === item.id);
    if (!sent) return item;
    return failed.retailerId === draft.retailerId ? sent : withoutProduct(sent);
  }
  const items = [...draft.contents.items.map(asSent), ...extras];
  const merged = { ...draft, contents: { ...draft.contents, items } };
  // A draft whose partner has gone can't be priced. It is rebuilt when the user links another.
  if (!partner) return merged;
  const records = others.map((record) => (record === draft ? merged : record));
  const meals = await loadWeekMeals(app.db, draft.userId, draft.weekStart);
  return draftFrom(app, partner, merged, records, meals);
}

/**
 * Marks a submitted basket failed. It can then be retried, unless the week has a newer draft: that
 * one takes back its needs and extras, and stays the only one.
 */
export async function reopenFailed(app, user, record, alsoInTransaction) {
  const week = await findWeekBaskets(app.db, user.id, record.weekStart);
  const others = week.filter(({ id }) => id !== record.id);
  const newer = openBasketOf(others);
  const heir = newer && (await takeBack(app, record, newer, others));
  await app.db.transaction().execute(async (trx) => {
    await saveBasket(trx, { ...record, status: 'failed', open: !heir });
    if (heir) await saveBasket(trx, heir);
    await alsoInTransaction(trx);
  });
}
