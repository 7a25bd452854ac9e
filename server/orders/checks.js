import { reprice } from '../../core/basket/reprice.js';
import { boughtLines, totalOf, unpricedLines } from '../../core/spend/total.js';
import { presentBasket } from '../baskets/present.js';
import { saveBasket, withoutSlot } from '../baskets/store.js';
import { ApiError } from '../errors.js';
import { asShopper, assertNotExpired } from '../retailers/links.js';
import { forgetShelves, productsFor } from '../retailers/shelves.js';
import { assertPricedBy } from '../slots/reserve.js';

const SLOT_GONE = 'Your delivery slot is no longer held. Choose another.';

/**
 * Everything that must hold before a basket is sent, ending with the partner's current prices,
 * stock and slot. Answers with the lines to buy; a change is saved and thrown for the user to see.
 */
export async function checkForHandoff(
  app,
  { partner, link },
  record,
  { expectedTotalPence, keepStale },
) {
  assertNotExpired(link);
  assertPricedBy(partner, record);
  const basket = await presentBasket(app.db, record);
  assertReady(basket, keepStale);

  const bought = boughtLines(basket.lines);
  const [slot, products] = await Promise.all([
    asShopper(app, link, (token) => partner.checkHold({ token, holdRef: record.slot.holdRef })),
    productsFor(
      partner,
      bought.map((line) => line.productId),
    ),
  ]);
  const { items, changes } = reprice(record.contents.items, products);
  if (changes.length > 0) forgetShelves(partner);
  if (slot?.pricePence !== record.slot.pricePence) {
    const toPence = slot?.pricePence ?? null;
    changes.push({ kind: 'slot', fromPence: record.slot.pricePence, toPence });
  }

  if (changes.length > 0) {
    const repriced = { ...record, contents: { ...record.contents, items } };
    const changed = slot ? { ...repriced, slot } : withoutSlot(repriced, SLOT_GONE);
    const saved = await saveBasket(app.db, changed);
    throw totalChanged(changes, await presentBasket(app.db, saved));
  }
  if (totalOf(basket.lines, slot) !== expectedTotalPence) throw totalChanged([], basket);
  return bought;
}

function assertReady(basket, keepStale) {
  const { lines } = basket;
  if (basket.stale && !keepStale) {
    const message = 'Your plan has changed since this basket was built. Rebuild it or keep it.';
    throw new ApiError(409, 'basket_stale', message);
  }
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

function totalChanged(changes, basket) {
  const message = 'Your basket has changed. Check the new total before you send it.';
  return new ApiError(409, 'total_changed', message, { changes, basket });
}
