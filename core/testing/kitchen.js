import { buildContents } from '../basket/build.js';
import { applyEdits } from '../basket/edits.js';
import { weekTerms } from '../basket/needs.js';
import { carriedItems } from '../basket/week.js';
import { summarise } from '../spend/summary.js';

// Small builders for tests of the basket rules.

export const product = (name, packSize, unitPricePence, more) => ({
  productId: `${name} ${packSize}`,
  productName: `${name} ${packSize}`,
  unitPricePence,
  packSize,
  range: 'standard',
  animal: null,
  ...more,
});

export const uses = (name, quantity, unit = 'g', pantry = false) => ({
  name,
  searchTerm: name,
  quantity,
  unit,
  pantry,
});

export const meal = (title, ingredients, more = {}) => {
  const { date = '2027-01-04', servings = 4, ...recipe } = more;
  return {
    id: `${title} ${date}`,
    date,
    servings,
    recipe: {
      id: title,
      title,
      status: 'published',
      baseServings: 4,
      tags: [],
      ingredients,
      ...recipe,
    },
  };
};

const asDraft = (contents) => ({
  ...summarise(contents, null, 0),
  status: 'draft',
  open: true,
  retailerId: 'shop',
});

/** Builds a draft from `stock`, the right products by term, after the week's `baskets`. */
export function build(meals, stock, baskets = [], products = {}) {
  const terms = weekTerms(meals);
  const shelves = Object.fromEntries(terms.map((term) => [term, stock[term] ?? []]));
  const carried = carriedItems(baskets, 'shop');
  return asDraft(buildContents({ meals, carried, baskets, prices: { shelves, products } }));
}

export const edit = (basket, ...edits) =>
  asDraft({ ...basket, items: applyEdits(basket.items, edits) });

export const editLine = (basket, name, change) =>
  edit(basket, { itemIds: lineFor(basket, name).itemIds, ...change });

export const ordered = (basket) => ({ ...basket, status: 'checkedOut', open: false });

export const lineFor = (basket, name) =>
  [...basket.lines, ...basket.removedLines].find((line) => line.ingredientName?.includes(name));
