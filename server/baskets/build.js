import { buildContents } from '../../core/basket/build.js';
import { isExtra, pinnedProductIds } from '../../core/basket/items.js';
import { weekTerms } from '../../core/basket/needs.js';
import { carriedItems, openBasketOf } from '../../core/basket/week.js';
import { loadWeekMeals } from '../plans/weekMeals.js';
import { releaseHold } from '../slots/holds.js';
import { moveExtras } from './moveExtras.js';
import { pricesFrom } from './prices.js';
import { findWeekBaskets, newBasket, retrying, saveBasket, withoutSlot } from './store.js';

const SHOP_CHANGED = 'You changed supermarket, so choose a new delivery slot.';

/** The week's draft, rebuilt at a partner from `records`, the week's baskets. Nothing is saved. */
export async function draftFrom(app, partner, draft, records, meals) {
  const baskets = records.map((record) => ({ ...record, items: record.contents.items }));
  const moving = draft.version > 0 && draft.retailerId !== partner.id;
  const kept = carriedItems(baskets, partner.id);
  const carried = moving
    ? [...kept.filter((item) => !isExtra(item)), ...(await moveExtras(app, draft, partner))]
    : kept;
  const prices = await pricesFrom(partner, weekTerms(meals), pinnedProductIds(carried));
  const base = moving ? withoutSlot(draft, SHOP_CHANGED) : draft;
  return {
    ...base,
    retailerId: partner.id,
    status: 'draft',
    contents: { ...base.contents, ...buildContents({ meals, carried, baskets, prices }) },
  };
}

/** Builds or rebuilds a week's one draft. The partner is asked first, so its failure changes nothing. */
export function buildBasket(app, user, partner, weekStart) {
  return retrying(async () => {
    const records = await findWeekBaskets(app.db, user.id, weekStart);
    const meals = await loadWeekMeals(app.db, user.id, weekStart);
    const before = openBasketOf(records) ?? newBasket(user.id, weekStart);
    const record = await saveBasket(app.db, await draftFrom(app, partner, before, records, meals));
    if (!record.slot) await releaseHold(app, before);
    return { record, meals };
  });
}
