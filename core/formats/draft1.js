import { sumAmounts } from '../amounts.js';
import { handQuantityOf } from '../basket/handQuantity.js';
import { NO_DELIVERY_TERMS } from '../spend/bill.js';
import { isExtra, itemGroups1, meals1, putAside1, usesWithShortfall1 } from './sentBasket1.js';

// Reads a draft as 0.1.0 stored it, on the server and on the device.

function needOf(item) {
  const { id, term, name, pantry, diet, amounts, product, outstanding } = item;
  const uses = usesWithShortfall1(item).map((use) => ({
    entryId: use.entryId,
    amounts: sumAmounts(use.amounts),
    ...(outstanding < 1 && { shortfall: use.shortfall }),
  }));
  // The same part of every amount was still to buy, and packs were counted from that.
  const shortfall = sumAmounts(
    amounts.map((one) => ({ ...one, quantity: one.quantity * outstanding })),
  );
  return {
    ...{ id, term, name, pantry, diet, uses, amounts, product },
    ...(outstanding < 1 && { shortfall }),
    ...(pantry && { firstAmounts: item.baseline }),
  };
}

function decisionsOf(items) {
  const decisions = putAside1(items);
  const decide = ({ id }, fields) => (decisions[id] = { ...decisions[id], ...fields });
  for (const item of items.filter((one) => one.picked && !isExtra(one))) {
    decide(item, { product: item.product });
  }
  const { kept, removed } = itemGroups1(items);
  for (const sharing of [...kept.map((line) => line.items), ...removed]) {
    const [{ handQty, product }] = sharing;
    const isByHand = handQty !== null && sharing.every((item) => item.handQty === handQty);
    if (!isByHand || !product || isExtra(sharing[0])) continue;
    const byHand = handQuantityOf(handQty, sharing.map(needOf), product);
    for (const item of sharing) decide(item, { byHand, countedProduct: product });
  }
  return decisions;
}

const extraOf = ({ id, name, product, handQty, have, removed }) => ({
  ...{ id, name, product, removed },
  qty: handQty,
  haveAlready: have === true,
});

/** Today's contents for those of a 0.1.0 draft. The shop's terms arrive when its week is next read. */
export function draftFrom1({ items, planKey, ...contents }) {
  return {
    ...contents,
    meals: meals1({ ...contents, planKey, items }),
    needs: items.filter((item) => item.uses.length > 0).map(needOf),
    decisions: decisionsOf(items),
    extras: items.filter(isExtra).map(extraOf),
    deliveryTerms: NO_DELIVERY_TERMS,
    priceChanges: [],
    orderNotice: null,
  };
}
