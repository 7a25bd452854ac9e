import { formatPence } from './money.js';
import { packOf } from './packSize.js';

/** A product's price per kg, per litre or each, in whole pence. Null when its size is unknown. */
export function unitPriceOf(product) {
  const pack = packOf(product);
  if (!pack) return null;
  const priced = (per, held) => ({ pence: Math.round(product.unitPricePence / held), per });
  // Shelf labels price food in liquid by its drained weight.
  if (pack.grams) return priced('kg', (pack.drainedGrams ?? pack.grams) / 1000);
  return pack.millilitres ? priced('litre', pack.millilitres / 1000) : priced('each', pack.count);
}

/** "£6.50/kg", "£1.15/litre" or "£0.25 each". Null when the size is unknown. */
export function unitPriceText(product) {
  const price = unitPriceOf(product);
  return price && `${formatPence(price.pence)}${price.per === 'each' ? ' ' : '/'}${price.per}`;
}
