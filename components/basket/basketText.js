import { formatAmounts } from '../../core/amounts.js';
import { formatDay, weekdayName } from '../../core/calendar.js';
import { londonDate, londonTime } from '../../core/london.js';
import { formatPence } from '../../core/money.js';
import { daysTooEarly, mealsMissedBy } from '../../core/spend/delivery.js';
import { capitalise } from '../recipe/recipeText';

export const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** What to call a line: its ingredient, or for an extra its product. */
export const lineName = (line) => capitalise(line.ingredientName ?? line.productName);

export const needText = (line) => `${lineName(line)}: need ${formatAmounts(line.amounts)}`;

/** "500g · 2 × £0.70" */
export const packText = (qty, { packSize, unitPricePence }) =>
  [packSize && capitalise(packSize), `${qty} × ${formatPence(unitPricePence)}`]
    .filter(Boolean)
    .join(' · ');

export const differenceText = ({ difference }) => difference && `Not quite the same: ${difference}`;

export const PRICE_VARIES = 'Sold by weight, so the price may vary';

/** A change that the supermarket has made to a basket's prices, stock or slot. */
export function changeText({ kind, productName = 'Delivery', fromPence, toPence, slot }) {
  if (kind === 'stock') return `${productName} is out of stock and won't be ordered`;
  if (kind === 'cupboard')
    return `${capitalise(productName)} is back in the basket, as the cupboard may not have enough`;
  if (kind === 'uncovered')
    return `${capitalise(productName)} is back in the basket, as your order no longer covers it`;
  if (kind === 'slotMoved') return `Your delivery slot is now ${slotText(slot)}`;
  if (toPence === null) return 'Your delivery slot is no longer held';
  return `${productName}: was ${formatPence(fromPence)}, now ${formatPence(toPence)}`;
}

export const smallBasketText = ({ smallBasketPence }) =>
  smallBasketPence > 0 && `Includes a ${formatPence(smallBasketPence)} small-basket charge`;

/** "4 servings, £2.05 each" */
export const servingsText = (servings, perServingPence = null) =>
  counted(servings, 'serving') +
  (perServingPence === null ? '' : `, ${formatPence(perServingPence)} each`);

export const rangeText = ({ range }) => range !== 'standard' && `${capitalise(range)} range`;

export const slotHours = ({ start, end }) => `${londonTime(start)} – ${londonTime(end)}`;

/** A sent basket has no slot once its delivery details have been erased. */
export const slotText = (slot) =>
  slot && `${formatDay(londonDate(slot.start))}, ${slotHours(slot)}`;

/** Says how a slot is too late or very early for the waiting meals, or is null when it suits them. */
export function timingText(slot, meals) {
  const missed = mealsMissedBy(slot, meals);
  if (missed.length > 1) return `Arrives after ${missed.length} planned meals`;
  if (missed.length === 1)
    return `Arrives after ${weekdayName(missed[0].date)}'s ${missed[0].title}`;
  const days = daysTooEarly(slot, meals);
  return days && `Arrives ${days} days before your first meal, so fresh food may not keep`;
}

export const orderText = ({ status }) =>
  status === 'checkedOut' ? 'Order confirmed' : 'Order sent, checkout not finished';
