import { sumOf } from '../money.js';

/**
 * A shop's `deliveryTerms`: its `cheapestSlotPence`, and its `smallBasket` rule, `{underPence,
 * chargePence}`. Each is null where the shop states none.
 */
export const NO_DELIVERY_TERMS = Object.freeze({ cheapestSlotPence: null, smallBasket: null });

const isPriced = (line) => line.productId !== null;

export const boughtLines = (lines) => lines.filter((line) => !line.haveAlready && isPriced(line));

/** Lines that are needed but missing from the total, because they have no product. */
export const unpricedLines = (lines) =>
  lines.filter((line) => !line.haveAlready && !isPriced(line));

export const costOf = (line) => line.unitPricePence * line.qty;

/**
 * The one bill: price × quantity over the lines that are bought, plus the slot. A small-basket charge
 * is part of the slot's price, so without a slot there is none.
 */
export function billOf(lines, slot, { smallBasket }) {
  const groceriesPence = sumOf(boughtLines(lines), costOf);
  const isSmall = slot && smallBasket && groceriesPence < smallBasket.underPence;
  const smallBasketPence = isSmall ? smallBasket.chargePence : 0;
  const deliveryPence = (slot?.pricePence ?? 0) + smallBasketPence;
  return {
    groceriesPence,
    deliveryPence,
    smallBasketPence,
    totalPence: groceriesPence + deliveryPence,
  };
}

/** The bill in the shop's cheapest slot, or null if the shop doesn't say what that costs. */
export function cheapestBillOf(lines, deliveryTerms) {
  const pricePence = deliveryTerms.cheapestSlotPence;
  return pricePence === null ? null : billOf(lines, { pricePence }, deliveryTerms);
}
