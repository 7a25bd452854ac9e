import { buildContents } from '../basket/build.js';
import { linesOf, needFinder } from '../basket/lines.js';
import { isAvailable } from '../basket/needs.js';
import { openBasketOf } from '../basket/week.js';
import { sumOf } from '../money.js';
import { remembering } from '../remember.js';
import { billOf, NO_DELIVERY_TERMS, unpricedLines } from './bill.js';
import { clustersOf } from './mealPriceClusters.js';
import {
  asksOf,
  atShop,
  narrowedTo,
  numberFor,
  piecesOf,
  sharedKeyOf,
  withIngredients,
} from './mealPricePieces.js';
import { costOfAdding } from './meals.js';
import { estimateWeek } from './summary.js';

// Building the whole week again for every recipe is too slow for a catalogue. Most ingredients have
// nothing to do with each other, so each cluster of them is built with only the pieces of the week
// that it touches. Those small builds repeat between recipes, weeks and users, and are remembered.

const MAX_REMEMBERED = 200_000;

const NEW_MEAL_ID = 'new-meal';
const ANY_DAY = '2000-01-01';

/** A day of the week that its supplies are for. Without supplies, the day makes no difference. */
const dayIn = ({ meals, household }) =>
  meals[0]?.date ?? household.supplies.at(-1)?.firstDay ?? ANY_DAY;

function groceriesOf(week) {
  const contents = buildContents(week);
  const { lines } = linesOf(contents);
  const needsOf = needFinder(contents.needs);
  const isForNewMeal = (need) => need.uses.some((use) => use.entryId === NEW_MEAL_ID);
  return {
    pence: billOf(lines, null, NO_DELIVERY_TERMS).groceriesPence,
    unpricedCount: unpricedLines(lines).filter((line) => needsOf(line).some(isForNewMeal)).length,
  };
}

const rememberedAs = remembering((key, work) => work(), MAX_REMEMBERED);

/** Gives `place(ask)`: an ingredient's `key`, its `links`, and the week's `clusters` that it touches. */
function placer(pieces, shelves) {
  const clusterOn = new Map();
  for (const members of clustersOf(pieces, (piece) => piece.links)) {
    const cluster = { members, key: numberFor(members.map((piece) => piece.key).join('\n')) };
    for (const { links } of members) links.forEach((link) => clusterOn.set(link, cluster));
  }
  return remembering(
    (ask) => {
      const found = atShop(ask, shelves);
      if (!found) return null;
      const links = [...new Set(found.links.map((link) => clusterOn.get(link) ?? link))];
      const clusters = links.filter((link) => link.members);
      return { ingredient: ask.ingredient, key: found.key, links, clusters };
    },
    MAX_REMEMBERED,
    (ask) => ask.key,
  );
}

const hasEveryShelf = ({ meals, prices }) =>
  meals
    .filter(isAvailable)
    .every(
      ({ recipe }) => recipe.ingredients && asksOf(recipe).every((a) => atShop(a, prices.shelves)),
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
  const place = placer(pieces, week.prices.shelves);
  const sharedKey = numberFor(`${Boolean(draft)} ${sharedKeyOf(week.household)}`);
  // A draft that stands for the week may have been built at other prices than a rebuild would meet.
  const rebuiltPence = draft ? groceriesOf({ ...week, draft }).pence : before.bill.groceriesPence;
  // Only for these does it matter which recipe an ingredient is in.
  const orderedIds = new Set(
    week.household.supplies.flatMap(({ orderedFor }) => orderedFor.map((use) => use.recipeId)),
  );

  function priceOfCluster(placed, meal) {
    const clusters = [...new Set(placed.flatMap((one) => one.clusters))];
    const weekKey = `${sharedKey}/${clusters.map((cluster) => cluster.key)}`;
    const orderedAs = orderedIds.has(meal.recipe.id) ? meal.recipe.id : '';
    const key = `${weekKey}/${placed.map((one) => one.key)}/${meal.servings}/${meal.date}/${orderedAs}`;
    return rememberedAs(key, () => {
      const touched = new Set(clusters.flatMap((cluster) => cluster.members));
      const narrowed = narrowedTo(
        pieces.filter((piece) => touched.has(piece)),
        week,
      );
      const added = withIngredients(
        meal,
        placed.map((one) => one.ingredient),
      );
      const without = rememberedAs(weekKey, () => groceriesOf(narrowed));
      const after = groceriesOf({ ...narrowed, meals: [...narrowed.meals, added] });
      return { ...after, pence: after.pence - without.pence };
    });
  }

  function changeFor(meal, groceriesPence) {
    // Whether a week that buys nothing keeps its slot is for the estimate to say.
    if (slot && groceriesPence === 0) return costOfAdding(week, meal).changePence;
    const groceries = [{ productId: 'groceries', unitPricePence: groceriesPence, qty: 1 }];
    return billOf(groceries, slot, week.prices.deliveryTerms).totalPence - before.totalPence;
  }

  return (recipe, servings, date = dayIn(week)) => {
    const placed = asksOf(recipe).map((ask) => place(ask));
    if (placed.includes(null)) return null;
    const meal = { id: NEW_MEAL_ID, date, servings, recipe };
    const costs = clustersOf(placed, (one) => one.links).map((some) => priceOfCluster(some, meal));
    return {
      addsPence: changeFor(meal, rebuiltPence + sumOf(costs, (cost) => cost.pence)),
      unpricedCount: sumOf(costs, (cost) => cost.unpricedCount),
    };
  };
}
