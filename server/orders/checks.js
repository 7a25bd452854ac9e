import { planChangeOf } from '../../core/basket/plannedMeals.js';
import { boughtLines, unpricedLines } from '../../core/spend/bill.js';
import { basketJson } from '../baskets/present.js';
import { repriced } from '../baskets/prices.js';
import { loadWeek } from '../baskets/readWeek.js';
import { withCurrentHousehold } from '../baskets/recheck.js';
import { saveBasket, withoutSlot } from '../baskets/store.js';
import { ApiError } from '../errors.js';
import { loadHousehold } from '../household/household.js';
import { asShopper, assertNotExpired } from '../retailers/links.js';
import { assertPricedBy } from '../slots/reserve.js';

const SLOT_GONE = 'Your delivery slot is no longer held. Choose another.';

/**
 * Everything that must hold before a basket is sent, ending with the partner's current prices,
 * stock and slot. Answers with the basket to send; a change is saved and thrown for the user to see.
 */
export async function checkForHandoff(app, { partner, link }, record, agreed) {
  assertNotExpired(link);
  assertPricedBy(partner, record);
  const week = await loadWeek(app.db, record.userId, record.weekStart);
  if (!agreed.keepStale) assertBuiltFor(record, week.meals);
  assertReady(basketJson(record, week.meals));
  const household = await loadHousehold(app, week, partner);
  const rechecked = await withCurrentHousehold(partner, record, { ...week, household });

  const [slot, { record: current, changes }] = await Promise.all([
    asShopper(app, link, (token) => partner.checkHold({ token, holdRef: record.slot.holdRef })),
    repriced(partner, rechecked.record),
  ]);
  changes.push(...rechecked.changes);
  if (slot?.pricePence !== record.slot.pricePence) {
    const toPence = slot?.pricePence ?? null;
    changes.push({ kind: 'slot', fromPence: record.slot.pricePence, toPence });
  }
  const checked = slot ? { ...current, slot } : withoutSlot(current, SLOT_GONE);
  // Saved even when nothing listed has changed, as the shop's terms may have.
  const isChanged = changes.length > 0 || current !== record;
  const saved = isChanged ? await saveBasket(app.db, checked) : record;
  const basket = basketJson(saved, week.meals);

  if (slot && agreed.expectedSlotId && agreed.expectedSlotId !== slot.id) {
    changes.push({ kind: 'slotMoved', slot: basket.slot });
  }
  if (changes.length === 0 && basket.totalPence === agreed.expectedTotalPence) return saved;
  const message = 'Your basket has changed. Check the new total before you send it.';
  throw new ApiError(409, 'total_changed', message, { changes, basket });
}

function assertBuiltFor({ contents }, meals) {
  const change = planChangeOf(contents.meals, meals);
  if (!change) return;
  const titles = change.titles.join(', ');
  const cause = {
    plan: 'Your plan has changed',
    edited: `We have changed the ingredients of ${titles}`,
    withdrawn: `We have withdrawn ${titles}`,
  }[change.kind];
  const message = `${cause} since this basket was built. Rebuild it or keep it.`;
  throw new ApiError(409, 'basket_stale', message);
}

function assertReady(basket) {
  const { lines } = basket;
  if (boughtLines(lines).length === 0) {
    throw new ApiError(422, 'nothing_to_buy', `There's nothing to buy: ${whyEmpty(lines)}.`);
  }
  if (basket.slot) return;
  if (basket.slotNotice) throw new ApiError(409, 'slot_expired', SLOT_GONE, { basket });
  throw new ApiError(422, 'slot_required', 'Choose a delivery slot first');
}

function whyEmpty(lines) {
  if (lines.length === 0) return 'this basket is empty';
  if (unpricedLines(lines).length > 0) return 'no product was found for what you still need';
  return 'you already have everything in this basket';
}
