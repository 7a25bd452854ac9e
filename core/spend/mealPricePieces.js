import { strictestDiet } from '../basket/diet.js';
import { mealsToShopFor, needIdOf, partsOf } from '../basket/needs.js';
import { openBasketOf } from '../basket/week.js';
import { groupBy } from '../lists.js';

// A week comes apart into pieces: its meals' ingredients, the draft's needs, decisions and extras,
// and the household's supplies, things had and choices. A piece's `links` are the need ids, product ids and
// names through which it can change what another costs. Pieces with the same `key` are alike.

// Counted in letters, since a very long week has very long texts.
const MAX_LETTERS_NUMBERED = 5_000_000;

const numbers = new Map();
let [letters, lastNumber] = [0, 0];

/** A short stand-in for a long text. One that was forgotten gets a new number, never a used one. */
export function numberFor(text) {
  const known = numbers.get(text);
  if (known) return known;
  if (letters > MAX_LETTERS_NUMBERED) {
    numbers.clear();
    letters = 0;
  }
  letters += text.length;
  numbers.set(text, (lastNumber += 1));
  return lastNumber;
}

/** A function of an object that never changes, worked out once for each. */
function oncePer(work) {
  const answers = new WeakMap();
  return (object) => answers.get(object) ?? answers.set(object, work(object)).get(object);
}

const stockOf = oncePer((shelf) => ({
  key: numberFor(JSON.stringify(shelf)),
  productIds: shelf.map((product) => product.productId),
}));

/**
 * What each of a recipe's ingredients asks the shop for. In any recipe, asks with the same `thing`
 * are for the same food, and those with the same `key` are for as much of it too.
 */
export const asksOf = oncePer(({ ingredients, baseServings, tags }) =>
  ingredients.flatMap((ingredient) => {
    const parts = partsOf({ ingredients: [ingredient] });
    if (parts.length === 0) return [];
    const names = parts.flatMap(({ term, name }) => [needIdOf(term), name]);
    return {
      ingredient,
      terms: parts.map((part) => part.term),
      names,
      thing: numberFor(JSON.stringify(names)),
      key: numberFor(JSON.stringify([parts, baseServings, strictestDiet(tags)])),
    };
  }),
);

export const hasShelves = ({ terms }, shelves) =>
  terms.every((term) => Array.isArray(shelves[term]));

/** The `links` of an ask's thing at a shop, and a `key` for what the shop has of it. */
export function atShop({ terms, names }, shelves) {
  const stocks = terms.map((term) => stockOf(shelves[term]));
  return {
    links: names.concat(...stocks.map((stock) => stock.productIds)),
    key: stocks.map((stock) => stock.key).join(':'),
  };
}

const idsOf = (...products) => products.flatMap((product) => product?.productId ?? []);

const ingredientPieces = (meals, shelves) =>
  mealsToShopFor(meals).flatMap((meal) =>
    asksOf(meal.recipe).map((ask) => {
      const { links, key } = atShop(ask, shelves);
      const { id, date, servings, recipe } = meal;
      const value = { meal, ingredient: ask.ingredient };
      const about = [ask.key, key, id, date, servings, recipe.id];
      return { kind: 'ingredient', value, links, key: about.join() };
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
