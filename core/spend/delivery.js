import { needFinder } from '../basket/lines.js';
import { londonDate, londonTime } from '../london.js';
import { boughtLines } from './bill.js';
import { usesToBuyFor } from './shares.js';

// Meals have a day but no time. A van that can't come before this is too late for that day's dinner.
const DINNER_TIME = '19:00';

/** The meals that this basket buys something for. In a top-up the others already have their food. */
export function mealsWaiting({ needs, lines, meals }) {
  const uses = usesToBuyFor(boughtLines(lines).flatMap(needFinder(needs)));
  const waiting = new Set(uses.map((use) => use.entryId));
  return meals.filter((meal) => waiting.has(meal.entryId));
}

/** The meals that a slot arrives after. */
export function mealsMissedBy(slot, meals) {
  const day = londonDate(slot.start);
  const afterDinner = londonTime(slot.start) >= DINNER_TIME;
  return meals.filter(({ date }) => date < day || (date === day && afterDinner));
}

/** The cheapest free slot that misses no more meals than the held one; of equals, the nearest. */
export function cheaperSlot(basket, slots) {
  const held = basket.slot;
  if (!held) return null;
  const meals = mealsWaiting(basket);
  const missed = mealsMissedBy(held, meals).length;
  const distance = (slot) => Math.abs(Date.parse(slot.start) - Date.parse(held.start));
  const [best] = slots
    .filter((slot) => slot.available && slot.id !== held.id && slot.pricePence < held.pricePence)
    .filter((slot) => mealsMissedBy(slot, meals).length <= missed)
    .sort((a, b) => a.pricePence - b.pricePence || distance(a) - distance(b));
  return best ?? null;
}

/** `{chargePence, morePence}` while the groceries are too few to avoid a small-basket charge, or null. */
export function smallBasketGap({ bill, deliveryTerms: { smallBasket } }) {
  const morePence = smallBasket && smallBasket.underPence - bill.groceriesPence;
  return morePence > 0 ? { chargePence: smallBasket.chargePence, morePence } : null;
}
