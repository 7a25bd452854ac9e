import { strictestDiet } from '../basket/diet.js';
import { mealsToShopFor, needIdOf, partsOf } from '../basket/needs.js';
import { openBasketOf } from '../basket/week.js';
import { groupBy } from '../lists.js';
import { remembering } from '../remember.js';

// A week comes apart into pieces: its meals' ingredients, the draft's needs, decisions and extras,
// and the household's supplies, things had and choices. A piece's `links` are the need ids, product ids and
// names through which it can change what another costs. Pieces with the same `key` are alike.

const MAX_REMEMBERED = 50_000;

let lastNumber = 0;
const nextNumber = () => (lastNumber += 1);

/** A short stand-in for a long text. One that was forgotten gets a new number, never a used one. */
export const numberFor = remembering(nextNumber, MAX_REMEMBERED);

/** A function of an object that never changes, worked out once for each. */
function oncePer(work) {
  const answers = new WeakMap();
  return (object) => answers.get(object) ?? answers.set(object, work(object)).get(object);
}

const stockOf = oncePer((shelf) => ({
  key: numberFor(JSON.stringify(shelf)),
  productIds: shelf.map((product) => product.productId),
}));

/** What each of a recipe's ingredients asks the shop for. Its `key` is the same in any recipe. */
export const asksOf = oncePer(({ ingredients, baseServings, tags }) =>
  ingredients.flatMap((ingredient) => {
    const parts = partsOf({ ingredients: [ingredient] });
    if (parts.length === 0) return [];
    return {
      ingredient,
      terms: parts.map((part) => part.term),
      names: parts.flatMap(({ term, name }) => [needIdOf(term), name]),
      key: numberFor(JSON.stringify([parts, baseServings, strictestDiet(tags)])),
    };
  }),
);

/** The `links` and `key` of an ask at a shop, or null if a shelf that it needs is not known. */
export function atShop({ terms, names, key }, shelves) {
  if (!terms.every((term) => Array.isArray(shelves[term]))) return null;
  const stocks = terms.map((term) => stockOf(shelves[term]));
  return {
    links: names.concat(...stocks.map((stock) => stock.productIds)),
    key: [key, ...stocks.map((stock) => stock.key)].join(':'),
  };
}

const idsOf = (...products) => products.flatMap((product) => product?.productId ?? []);

const ingredientPieces = (meals, shelves) =>
  mealsToShopFor(meals).flatMap((meal) =>
    asksOf(meal.recipe).map((ask) => {
      const { links, key } = atShop(ask, shelves);
      const { id, date, servings, recipe } = meal;
      const value = { meal, ingredient: ask.ingredient };
      return { kind: 'ingredient', value, links, key: [key, id, date, servings, recipe.id].join() };
    }),
  );

const piecesFrom = (kind, values, linksOf) =>
  values.map((value) => ({
    kind,
    value,
    links: linksOf(value),
    key: kind + JSON.stringify(value),
  }));

/** The pieces of a week whose every shelf is known. */
export function piecesOf({ meals, baskets, household, prices }) {
  const { needs = [], extras = [], decisions = household.decisions } = openBasketOf(baskets) ?? {};
  return [
    ...ingredientPieces(meals, prices.shelves),
    ...piecesFrom('need', needs, ({ id, name }) => [id, name]),
    ...piecesFrom('extra', extras, ({ product }) => idsOf(product)),
    ...piecesFrom('decision', Object.entries(decisions), ([id, decision]) => [
      id,
      ...idsOf(decision.product, decision.countedProduct, decision.useExtra),
      ...(decision.byHand?.needIds ?? []),
    ]),
    ...piecesFrom('choice', Object.entries(household.choices), ([id, product]) => [
      id,
      ...idsOf(product),
    ]),
    ...piecesFrom('had', household.had, (id) => [id]),
    ...piecesFrom('supply', household.supplies, ({ terms, product }) => [
      ...terms.map(needIdOf),
      ...idsOf(product),
    ]),
  ];
}

/** Whatever else a household holds. It goes whole into every narrowed week. */
export const sharedKeyOf = ({ supplies, had, decisions, choices, ...rest }) => JSON.stringify(rest);

export const withIngredients = (meal, ingredients) => ({
  ...meal,
  recipe: { ...meal.recipe, ingredients },
});

/** What `buildContents` takes, for a week that has only some of its pieces, in their own order. */
export function narrowedTo(pieces, { baskets, household, prices }) {
  const byKind = groupBy(pieces, (piece) => piece.kind);
  const all = (kind) => (byKind.get(kind) ?? []).map((piece) => piece.value);
  const decisions = Object.fromEntries(all('decision'));
  const draft = openBasketOf(baskets);
  return {
    meals: [...groupBy(all('ingredient'), ({ meal }) => meal)].map(([meal, own]) =>
      withIngredients(
        meal,
        own.map(({ ingredient }) => ingredient),
      ),
    ),
    draft: draft && { ...draft, needs: all('need'), extras: all('extra'), decisions },
    household: {
      ...household,
      supplies: all('supply'),
      had: all('had'),
      decisions,
      choices: Object.fromEntries(all('choice')),
    },
    prices,
  };
}
