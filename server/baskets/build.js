import { buildContents } from '../../core/basket/build.js';
import { withoutProducts } from '../../core/basket/decisions.js';
import { mealsToShopFor, weekTerms } from '../../core/basket/needs.js';
import { isOrdered, openBasketOf } from '../../core/basket/week.js';
import { slotKeptBy } from '../../core/spend/summary.js';
import { lockUser } from '../database/transactions.js';
import { loadHousehold } from '../household/household.js';
import { giveWay } from '../http/turns.js';
import { assertShoppable } from '../plans/weekLimits.js';
import { loadWeekMeals } from '../plans/weekMeals.js';
import { assertWeekStart } from '../plans/weeks.js';
import { retireReceipts } from '../savings/receipts.js';
import { releaseHold } from '../slots/holds.js';
import { moveExtras } from './moveExtras.js';
import { pricesFrom, repriced, withNote } from './prices.js';
import { withRightFor } from './rightExtras.js';
import {
  findWeekBaskets,
  newBasket,
  retrying,
  saveBasket,
  withContents,
  withoutSlot,
} from './store.js';

const SHOP_CHANGED = 'You changed supermarket, so choose a new delivery slot.';
const NO_NOTES = { priceChanges: [], orderNotice: null };

/** A draft with the user's decisions and extras brought to a partner, at its current prices. */
async function broughtTo(app, partner, draft) {
  const here =
    draft.retailerId === partner.id
      ? withNote(await repriced(partner, draft))
      : withContents(withoutSlot(draft, SHOP_CHANGED), {
          decisions: withoutProducts(draft.contents.decisions),
          priceChanges: [],
        });
  return withContents(here, { extras: await moveExtras(app, here, partner) });
}

/** A draft that is already at `partner`, worked out again for the week's `meals` and `household`. */
export async function rebuilt(partner, draft, { meals, household }) {
  const prices = await pricesFrom(partner, weekTerms(meals));
  await giveWay();
  const built = buildContents({ meals, draft: draft.contents, household, prices });
  await giveWay();
  const extras = await withRightFor(partner, built);
  return {
    ...draft,
    firstDay: draft.weekStart,
    contents: { ...NO_NOTES, ...draft.contents, ...built, extras },
  };
}

/** The week's draft, rebuilt at a partner from `records`, the week's baskets. Nothing is saved. */
export async function draftFrom(app, partner, draft, records, meals) {
  const base = draft.contents ? await broughtTo(app, partner, draft) : draft;
  const household = await loadHousehold(app, { ...draft, records, meals }, partner);
  const built = await rebuilt(partner, base, { meals, household });
  return {
    ...built,
    retailerId: partner.id,
    status: 'draft',
    slot: slotKeptBy(built.contents, base.slot, records.some(isOrdered)),
  };
}

/** A new draft has no version to show that the user's weeks were regrouped while it was being built. */
function saveDraft(db, draft) {
  if (draft.version > 0) return saveBasket(db, draft);
  return db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, draft.userId);
    if (user) assertWeekStart(user, draft.weekStart);
    return saveBasket(trx, draft);
  });
}

/** Builds or rebuilds a week's one draft. The partner is asked first, so its failure changes nothing. */
export function buildBasket(app, user, partner, weekStart) {
  return retrying(async () => {
    const records = await findWeekBaskets(app.db, user.id, weekStart);
    const meals = await loadWeekMeals(app.db, user.id, weekStart);
    await giveWay();
    // Planning keeps a week within its limits, but an editor or a new first day can take it past them.
    assertShoppable(mealsToShopFor(meals));
    const before = openBasketOf(records) ?? newBasket(user.id, weekStart);
    const record = await saveDraft(app.db, await draftFrom(app, partner, before, records, meals));
    const hasChangedShop = before.contents && record.retailerId !== before.retailerId;
    if (hasChangedShop) await retireReceipts(app.db, user.id, [record.id]);
    if (!record.slot) await releaseHold(app, before);
    await giveWay();
    return { record, meals };
  });
}
