import { sumAmounts } from '../amounts.js';
import { compareText, groupBy, unique } from '../lists.js';
import { extrasForNeeds } from './coveringExtras.js';
import { decisionOn, hasOutgrownAside, productFor } from './decisions.js';
import { strictestDiet, suitsDiet } from './diet.js';
import { quantityOf } from './handQuantity.js';
import { isCovered } from './needs.js';
import { mealsById } from './plannedMeals.js';

// A line is what the shopper sees and the bill adds up. Its `kind` is 'need', for the needs that
// share one product, or 'extra'. Its `itemIds` name those needs or that extra.

const NO_QUANTITY = { qty: 0, countedQty: 0, checkAmount: false, qtyByHand: false };

const productFields = (product) => ({
  productId: product?.productId ?? null,
  productName: product?.productName ?? null,
  unitPricePence: product?.unitPricePence ?? null,
  packSize: product?.packSize ?? null,
  priceVaries: Boolean(product?.priceVaries),
  difference: product?.difference ?? null,
});

/** Needs with the same key share a line, unless the user has put some of them aside. */
export const sharingKey = (need, decisions) => productFor(need, decisions)?.productId ?? need.id;

const namedExtra = (extra) =>
  extra ? { id: extra.id, productName: extra.product.productName } : null;

function needLine(
  needs,
  { decisions, meals, extras },
  { haveAlready = false, removed = false } = {},
) {
  const covered = isCovered(needs[0]);
  const product = covered ? null : productFor(needs[0], decisions);
  const [meal, ...laterMeals] = needs
    .flatMap((need) => need.uses)
    .map((use) => meals.get(use.entryId));
  const others = covered ? [] : laterMeals.filter(({ recipeId }) => recipeId !== meal.recipeId);
  const diet = strictestDiet(needs.map((need) => need.diet));
  return {
    id: needs[0].id,
    kind: 'need',
    itemIds: needs.map((need) => need.id),
    // Needs are in order of first use, so the first one's first meal is the line's earliest.
    recipeId: meal.recipeId,
    recipeTitle: meal.title,
    alsoFor: unique(others.sort((a, b) => compareText(a.date, b.date)).map(({ title }) => title)),
    ingredientName: unique(needs.map((need) => need.name)).join(', '),
    amounts: sumAmounts(needs.flatMap((need) => need.amounts)),
    ...productFields(product),
    ...(product ? quantityOf(needs, decisions, product) : NO_QUANTITY),
    chosen: needs.some((need) => Boolean(decisionOn(need, decisions).product ?? need.chosen)),
    haveAlready,
    removed,
    probablyHave: needs.every(
      (need) => need.probablyHave && decisionOn(need, decisions).haveAlready !== false,
    ),
    usedExtra: namedExtra(needs.map(extras.usedBy).find(Boolean)),
    coveringExtra: haveAlready || removed || covered ? null : namedExtra(extras.offeredTo(needs)),
    needGrew:
      (haveAlready || removed) &&
      needs.some((one) => !extras.usedBy(one) && hasOutgrownAside(one, decisions, meals)),
    partlyOrdered: needs.some((need) => Boolean(need.shortfall)),
    unsuitableFor: product && !suitsDiet(product, diet) ? diet : null,
  };
}

const extraLine = ({ id, name, product, qty, haveAlready, removed }) => ({
  id,
  kind: 'extra',
  itemIds: [id],
  recipeId: null,
  recipeTitle: null,
  alsoFor: [],
  ingredientName: null,
  amounts: [],
  ...productFields(product),
  // An extra keeps its name when its product is gone, so that the user can look for another.
  productName: product?.productName ?? name,
  ...(product ? { ...NO_QUANTITY, qty, qtyByHand: true } : NO_QUANTITY),
  chosen: false,
  haveAlready,
  removed,
  probablyHave: false,
  usedExtra: null,
  coveringExtra: null,
  needGrew: false,
  partlyOrdered: false,
  unsuitableFor: null,
});

/** A product's needs make one line, or two when the user has some of them and lacks others. */
function wantedLines(needs, context) {
  const saidOf = (need) =>
    Boolean(context.extras.usedBy(need)) || decisionOn(need, context.decisions).haveAlready;
  const had = needs.filter((need) => saidOf(need));
  const lacked = needs.filter((need) => !saidOf(need));
  if (lacked.every((need) => need.pantry && saidOf(need) === undefined)) {
    return [needLine(needs, context, { haveAlready: true })];
  }
  const toBuy = needLine(lacked, context);
  return had.length > 0 ? [toBuy, needLine(had, context, { haveAlready: true })] : [toBuy];
}

/** A basket's `lines`, those that the user removed, and those that earlier orders cover. */
export function linesOf({ needs, decisions, extras, meals }) {
  const context = {
    decisions,
    meals: mealsById(meals),
    extras: extrasForNeeds({ needs, decisions, extras }),
  };
  const places = groupBy(needs, (need) => {
    if (decisionOn(need, decisions).removed) return 'removed';
    return isCovered(need) ? 'covered' : 'wanted';
  });
  const sharing = (place) => [
    ...groupBy(places.get(place) ?? [], (need) => sharingKey(need, decisions)).values(),
  ];
  return {
    lines: [
      ...sharing('wanted').flatMap((group) => wantedLines(group, context)),
      ...extras.filter((extra) => !extra.removed).map(extraLine),
    ],
    removedLines: [
      ...sharing('removed').map((group) => needLine(group, context, { removed: true })),
      ...extras.filter((extra) => extra.removed).map(extraLine),
    ],
    coveredLines: sharing('covered').map((group) => needLine(group, context)),
  };
}

/** Gives `needsOf(line)`, the needs behind a line. An extra has none. */
export function needFinder(needs) {
  const byId = new Map(needs.map((need) => [need.id, need]));
  return (line) => line.itemIds.flatMap((id) => byId.get(id) ?? []);
}
