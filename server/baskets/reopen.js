import { withoutProducts } from '../../core/basket/decisions.js';
import { openBasketOf } from '../../core/basket/week.js';
import { loadWeekMeals } from '../plans/weekMeals.js';
import { draftFrom } from './build.js';
import { moveExtras } from './moveExtras.js';
import { findWeekBaskets, saveBasket, withContents } from './store.js';

/** What the user decided about a shortfall says nothing of the whole need, which comes back as sent. */
function mergedDecisions(failed, draft) {
  const { decisions } = failed.contents;
  const asSent = failed.retailerId === draft.retailerId ? decisions : withoutProducts(decisions);
  const partlyOrdered = new Set(
    draft.contents.needs.filter((need) => need.shortfall).map(({ id }) => id),
  );
  const own = Object.entries(draft.contents.decisions).filter(([id]) => !partlyOrdered.has(id));
  return { ...asSent, ...Object.fromEntries(own) };
}

/** The week's newer draft, with a failed basket's needs and extras in it. */
async function mergedInto(app, draft, failed, { reason }, others) {
  const partner = app.partners.get(draft.retailerId)?.within(1);
  // A draft whose partner has gone can't be priced. It is rebuilt when the user links another.
  const extras = await moveExtras(app, failed, partner ?? { id: failed.retailerId });
  const merged = withContents(draft, {
    decisions: mergedDecisions(failed, draft),
    extras: [...draft.contents.extras, ...extras],
    orderNotice: `${reason} That order's shopping is back in this basket.`,
  });
  if (!partner) return merged;
  const meals = await loadWeekMeals(app.db, draft.userId, draft.weekStart);
  return draftFrom(app, partner, merged, others, meals);
}

/**
 * Reopens a submitted basket whose order ended with a `failure` and its `reason`. It can then be
 * retried, unless the week has a newer draft: that one takes its shopping, and stays the only one.
 */
export async function reopenFailed(app, user, record, ending, alsoInTransaction) {
  const week = await findWeekBaskets(app.db, user.id, record.weekStart);
  const others = week.filter(({ id }) => id !== record.id);
  const newer = openBasketOf(others);
  const merged = newer && (await mergedInto(app, newer, record, ending, others));
  const isDraftAgain = ending.failure === 'takenBack' && !merged;
  const reopened = {
    ...withContents(record, { orderNotice: isDraftAgain ? null : ending.reason }),
    status: isDraftAgain ? 'draft' : 'failed',
    open: !merged,
    firstDay: record.weekStart,
  };
  await app.db.transaction().execute(async (trx) => {
    await saveBasket(trx, reopened);
    if (merged) await saveBasket(trx, merged);
    await alsoInTransaction(trx);
  });
}
