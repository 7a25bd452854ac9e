import { mapDecisions, withoutProducts } from '../../core/basket/decisions.js';
import { joinExtras } from '../../core/basket/extras.js';
import { MAX_HAND_QTY } from '../../core/basket/handQuantity.js';
import { openBasketOf } from '../../core/basket/week.js';
import { loadWeekMeals } from '../plans/weekMeals.js';
import { draftFrom } from './build.js';
import { moveExtras } from './moveExtras.js';
import { findWeekBaskets, saveBasket, withContents } from './store.js';

/** Of what the user decided about a shortfall, what still holds once the whole need is back. */
function forWholeNeed({ product, countedProduct, byHand }, sentLine) {
  if (!byHand?.raised) return { product };
  const sentQty = sentLine?.productName === byHand.pack.productName ? sentLine.qty : 0;
  const qty = Math.min(MAX_HAND_QTY, byHand.qty + sentQty);
  return { product, countedProduct, byHand: { ...byHand, qty } };
}

function mergedDecisions(failed, draft) {
  const { decisions } = failed.contents;
  const asSent = failed.retailerId === draft.retailerId ? decisions : withoutProducts(decisions);
  const partlyOrdered = new Set(
    draft.contents.needs.filter((need) => need.shortfall).map(({ id }) => id),
  );
  const sentLineOf = (id) => failed.sent.lines.find(({ itemIds }) => itemIds.includes(id));
  const own = mapDecisions(draft.contents.decisions, (decision, id) =>
    partlyOrdered.has(id) ? forWholeNeed(decision, sentLineOf(id)) : decision,
  );
  return { ...asSent, ...own };
}

/** The week's newer draft, with a failed basket's needs and extras in it. */
async function mergedInto(app, draft, failed, { reason }, others) {
  const partner = app.partners.get(draft.retailerId)?.within(1);
  // A draft whose partner has gone can't be priced. It is rebuilt when the user links another.
  const extras = await moveExtras(app, failed, partner ?? { id: failed.retailerId });
  const merged = withContents(draft, {
    decisions: mergedDecisions(failed, draft),
    extras: joinExtras(draft.contents.extras, extras),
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
  };
  await app.db.transaction().execute(async (trx) => {
    await saveBasket(trx, reopened);
    if (merged) await saveBasket(trx, merged);
    await alsoInTransaction(trx);
  });
}
