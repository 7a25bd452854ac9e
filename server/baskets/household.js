import { NEW_HOUSEHOLD } from '../../core/basket/build.js';
import { needIdOf, needsOf } from '../../core/basket/needs.js';
import { mealsById, plannedMealOf } from '../../core/basket/plannedMeals.js';
import { subtractSupplies, supplyFrom } from '../../core/basket/supplies.js';
import { isOrdered } from '../../core/basket/week.js';
import { loadMealsRemovedLate } from '../plans/weekMeals.js';
import { currentProducts } from '../retailers/currentProducts.js';
import { shelvesFor } from '../retailers/shelves.js';

/** Meals that have left the plan but used their food. One that was planned again is counted there. */
async function eatenMeals(db, orders, meals) {
  const [{ userId, weekStart, createdAt }] = orders;
  const orderedFor = mealsById(orders.flatMap((order) => order.sent.meals));
  return (await loadMealsRemovedLate(db, userId, weekStart, createdAt)).filter(
    ({ id, date, recipeId, plannedLate }) =>
      (orderedFor.has(id) || !plannedLate) &&
      !meals.some((meal) => meal.date === date && meal.recipeId === recipeId),
  );
}

async function suppliesOf(db, orders, meals, partner) {
  // Extras were bought for their own sake, so they never count towards a recipe.
  const bought = orders.flatMap((order) => order.purchases).filter(({ kind }) => kind === 'need');
  const eaten = await eatenMeals(db, orders, meals);
  const needs = needsOf(eaten);
  const shelves = partner
    ? await shelvesFor(
        partner,
        needs.map((need) => need.term),
      )
    : {};
  const context = { mealsById: mealsById(eaten.map(plannedMealOf)), shelves };
  return subtractSupplies(needs, bought.map(supplyFrom), context).supplies;
}

/** The products that the user chose and ordered at this partner, as they are now, by need id. */
async function choicesOf(orders, partner) {
  const chosen = orders
    .filter((order) => order.retailerId === partner?.id)
    .flatMap((order) => order.purchases)
    .filter(({ chosenFor }) => chosenFor.length > 0);
  if (chosen.length === 0) return {};
  const current = await currentProducts(
    partner,
    chosen.map(({ product }) => product),
  );
  return Object.fromEntries(
    chosen.flatMap(({ product, chosenFor }) =>
      chosenFor.map((term) => [needIdOf(term), current.get(product.productId)]),
    ),
  );
}

/** What the orders among a week's `records` bring to its next build. `partner` may be null. */
export async function loadHousehold(db, records, meals, partner) {
  const orders = records.filter(isOrdered);
  if (orders.length === 0) return NEW_HOUSEHOLD;
  return {
    supplies: await suppliesOf(db, orders, meals, partner),
    decisions: orders.at(-1).sent.putAside,
    choices: await choicesOf(orders, partner),
  };
}
