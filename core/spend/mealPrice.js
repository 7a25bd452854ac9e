import { buildContents } from '../basket/build.js';
import { linesOf } from '../basket/lines.js';
import { mealsToShopFor } from '../basket/needs.js';
import { openBasketOf } from '../basket/week.js';
import { unique } from '../lists.js';
import { sumOf } from '../money.js';
import { remembering } from '../remember.js';
import { billOf, NO_DELIVERY_TERMS } from './bill.js';
import { clustersOf } from './mealPriceClusters.js';
import {
  asksOf,
  atShop,
  hasShelves,
  narrowedTo,
  numberFor,
  piecesOf,
  sharedKeyOf,
  withIngredients,
} from './mealPricePieces.js';
import { costOfAdding, unpricedCountOf } from './meals.js';
import { estimateWeek } from './summary.js';

// Building the whole week again for every recipe is too slow for a catalogue. Most ingredients have
// nothing to do with each other, so each cluster of them is built with only the pieces of the week
// that it touches. Those small builds repeat between recipes, weeks and users, and are remembered.

const MAX_REMEMBERED = 100_000;

const NEW_MEAL_ID = 'new-meal';
const ANY_DAY = '2000-01-01';

/** A day of the week that its supplies are for. Without supplies, the day makes no difference. */
const dayIn = ({ meals, household }) =>
  meals[0]?.date ?? household.supplies.at(-1)?.firstDay ?? ANY_DAY;

function groceriesOf(week) {
  const contents = buildContents(week);
  const { lines } = linesOf(contents);
  return {
    pence: billOf(lines, null, NO_DELIVERY_TERMS).groceriesPence,
    unpricedCount: unpricedCountOf({ ...contents, lines }, NEW_MEAL_ID),
  };
}

const rememberedAs = remembering((key, work) => work(), MAX_REMEMBERED);

const keyOf = (clusters, weekKey) => `${weekKey}/${clusters.map((cluster) => cluster.key)}`;

/**
 * Gives `placeOf(ask)`: the week's `clusters` that an ask's thing touches, its `links` to other things,
 * and a `key` for all that its cost depends on in this week. Null if a shelf for it is not known.
 */
function placer(pieces, { shelves }, weekKey) {
  const clusterOn = new Map();
  for (const members of clustersOf(pieces, (piece) => piece.links)) {
    const cluster = { members, key: numberFor(members.map((piece) => piece.key).join('\n')) };
    for (const { links } of members) links.forEach((link) => clusterOn.set(link, cluster));
  }

  function placeOf(ask) {
    if (!hasShelves(ask, shelves)) return null;
    const found = atShop(ask, shelves);
    const links = unique(found.links.map((link) => clusterOn.get(link) ?? link));
    const clusters = links.filter((link) => link.members);
    return { links, clusters, key: numberFor(`${keyOf(clusters, weekKey)}/${found.key}`) };
  }
  return remembering(placeOf, MAX_REMEMBERED, (ask) => ask.thing);
}

const hasEveryShelf = ({ meals, prices: { shelves } }) =>
  mealsToShopFor(meals).every(
    ({ recipe }) => recipe.ingredients && asksOf(recipe).every((ask) => hasShelves(ask, shelves)),
  );

/**
 * Gives `(recipe, servings, date?) => {addsPence, unpricedCount}`: the change in `estimateWeek(week)` from
 * one more meal, and how many of that meal's lines have no price. The answer is null where the
 * estimate would be. A caller that has the estimate may pass it as `before`. Recipes and shelves must
 * not be changed in place.
 */
export function mealPricer(week, before = estimateWeek(week)) {
  if (!before || !week.prices || !hasEveryShelf(week)) return () => null;

  const draft = openBasketOf(week.baskets);
  const slot = draft?.slot ?? null;
  const pieces = piecesOf(week);
  const weekKey = numberFor(`${Boolean(draft)} ${sharedKeyOf(week.household)}`);
  const placeOf = placer(pieces, week.prices, weekKey);
  // A draft that stands for the week may have been built at other prices than a rebuild would meet.
  const rebuiltPence =
    before.needs === draft?.needs
      ? groceriesOf({ ...week, draft }).pence
      : before.bill.groceriesPence;
  // Only for these does it matter which recipe an ingredient is in.
  const orderedIds = new Set(
    week.household.supplies.flatMap(({ orderedFor }) => orderedFor.map((use) => use.recipeId)),
  );

  function costOf(asks, meal) {
    const clusters = unique(asks.flatMap((ask) => placeOf(ask).clusters));
    const touched = new Set(clusters.flatMap((cluster) => cluster.members));
    const narrowed = narrowedTo(
      pieces.filter((piece) => touched.has(piece)),
      week,
    );
    const added = withIngredients(
      meal,
      asks.map((ask) => ask.ingredient),
    );
    const without = rememberedAs(keyOf(clusters, weekKey), () => groceriesOf(narrowed));
    const after = groceriesOf({ ...narrowed, meals: [...narrowed.meals, added] });
    return { ...after, pence: after.pence - without.pence };
  }

  function changeFor(meal, groceriesPence) {
    // Whether a week that buys nothing keeps its slot is for the estimate to say.
    if (slot && groceriesPence === 0) return costOfAdding(week, meal).changePence;
    const groceries = [{ productId: 'groceries', unitPricePence: groceriesPence, qty: 1 }];
    return billOf(groceries, slot, week.prices.deliveryTerms).totalPence - before.totalPence;
  }

  return (recipe, servings, date = dayIn(week)) => {
    const asks = asksOf(recipe);
    if (!asks.every((ask) => placeOf(ask))) return null;
    const meal = { id: NEW_MEAL_ID, date, servings, recipe };
    const mealKey = numberFor(`${date} ${servings} ${orderedIds.has(recipe.id) && recipe.id}`);
    const costs = clustersOf(asks, (ask) => placeOf(ask).links).map((some) => {
      const key = some.reduce((text, ask) => `${text} ${placeOf(ask).key}:${ask.key}`, mealKey);
      return rememberedAs(key, () => costOf(some, meal));
    });
    return {
      addsPence: changeFor(meal, rebuiltPence + sumOf(costs, (cost) => cost.pence)),
      unpricedCount: sumOf(costs, (cost) => cost.unpricedCount),
    };
  };
}
