import { isAvailable } from '../../core/basket/needs.js';
import { isOrdered } from '../../core/basket/week.js';
import { addDays, daysOfWeek, today } from '../../core/calendar.js';
import { afterBasket, afterChoices, afterRunningOut } from '../../core/cupboard/stock.js';
import { loadMealsIn } from '../plans/entries.js';
import { currentProducts } from '../retailers/currentProducts.js';
import { inCalendarOrder, loadBasketHistory, loadEatenMeals } from './history.js';
import { afterCooking } from './mealsUsing.js';
import { putAsideInOtherWeeks } from './putAside.js';
import { stockOn } from './stocktakes.js';

// Further ahead than this, a draft's word on the cupboard is checked again when its own week is read.
const DAYS_AHEAD = 8 * 7;

/** Later weeks keep what they have accepted from the cupboard, and what they say has run out is gone. */
async function afterLaterWeeks(db, userId, earlier, later, { weekStart, partnerOf }) {
  let stock = earlier;
  for (const basket of later) {
    const { taken = [], ranOut = [] } = basket.cupboardNotes ?? {};
    stock = afterChoices(afterRunningOut(stock, ranOut, weekStart), basket);
    if (taken.length === 0) continue;
    const meals = await loadMealsIn(db, userId, daysOfWeek(basket.firstDay));
    stock = await afterCooking(stock, meals, partnerOf, taken);
  }
  return stock;
}

/** Meals that use the week's orders without being shopped for now: eaten, left out, or in the next week. */
async function otherMeals(db, userId, { supplies }, weekStart, meals) {
  if (supplies.length === 0) return [];
  const week = daysOfWeek(weekStart);
  const lastDay = supplies
    .map((supply) => supply.lastDay)
    .sort()
    .at(-1);
  return inCalendarOrder([
    ...(await loadEatenMeals(db, userId, week, meals)),
    ...meals.filter((meal) => meal.leftOut || (!isAvailable(meal) && meal.date < today())),
    ...(lastDay > week.to
      ? await loadMealsIn(db, userId, { from: addDays(week.to, 1), to: lastDay })
      : []),
  ]);
}

async function currentChoices({ choices }, partner) {
  const chosen = Object.entries(choices[partner?.id] ?? {});
  if (chosen.length === 0) return {};
  const current = await currentProducts(
    partner,
    chosen.map(([, product]) => product),
  );
  return Object.fromEntries(chosen.map(([id, { productId }]) => [id, current.get(productId)]));
}

/**
 * What the user's orders bring to a week's next build; see core's `NEW_HOUSEHOLD`. `records` are the
 * baskets that count in the week. With no `partner`, the shops aren't asked.
 */
export async function loadHousehold(app, { userId, weekStart, records, meals }, partner) {
  const { db } = app;
  const partnerOf =
    partner && ((id) => (id === partner.id ? partner : app.partners.get(id)?.within(0.5)));
  const asked = partnerOf ?? (() => null);
  const lastDay = addDays(weekStart, 6);
  const baskets = await loadBasketHistory(db, userId, {
    from: weekStart,
    to: addDays(weekStart, DAYS_AHEAD),
  });
  // The caller's list is the newer word on the week's own orders, one of which may be failing.
  const stands = (basket) =>
    basket.weekStart !== weekStart || records.some(({ id }) => id === basket.id);
  const arriving = baskets.filter(
    (basket) => basket.firstDay <= lastDay && isOrdered(basket) && stands(basket),
  );
  const later = baskets.filter((basket) => basket.firstDay > lastDay);

  let stock = arriving.reduce(afterBasket, await stockOn(db, userId, weekStart, partnerOf));
  stock = await afterLaterWeeks(db, userId, stock, later, { weekStart, partnerOf: asked });
  stock = await afterCooking(stock, await otherMeals(db, userId, stock, weekStart, meals), asked);
  return {
    supplies: stock.supplies,
    had: Object.keys(stock.had),
    decisions: {
      ...(await putAsideInOtherWeeks(db, userId, weekStart)),
      ...records.filter(isOrdered).at(-1)?.sent.putAside,
    },
    choices: await currentChoices(stock, partner),
  };
}
