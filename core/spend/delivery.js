import { needFinder } from '../basket/lines.js';
import { addDays, daysBetween } from '../calendar.js';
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

/** The meals that a draft still shops for, though their day has passed or its slot comes after them. */
export function lateMeals(draft, today) {
  const waiting = mealsWaiting(draft);
  const missed = draft.slot ? mealsMissedBy(draft.slot, waiting) : [];
  return waiting.filter((meal) => meal.date < today || missed.includes(meal));
}

/** The days from a slot to the first of some meals, if that is more than a week, or else null. */
export function daysTooEarly(slot, [first]) {
  const days = first && daysBetween(londonDate(slot.start), first.date);
  return days > 7 ? days : null;
}

/** The plan entries after a week's end that a week from the slot's day would hold. */
export function mealsJoinedBy(slot, weekStart, entries) {
  const day = londonDate(slot.start);
  if (day > addDays(weekStart, 6)) return [];
  return entries.filter(({ date }) => date > addDays(weekStart, 6) && date <= addDays(day, 6));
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
