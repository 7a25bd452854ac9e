import { buildContents, NEW_HOUSEHOLD } from '../basket/build.js';
import { applyEdits } from '../basket/edits.js';
import { weekTerms } from '../basket/needs.js';
import { freeze } from '../basket/sent.js';
import { supplyFrom } from '../basket/supplies.js';
import { isOrdered, openBasketOf, orderedPenceOf } from '../basket/week.js';
import { NO_DELIVERY_TERMS } from '../spend/bill.js';
import { summarise } from '../spend/summary.js';

// Small builders for tests of the basket rules.

const MONDAY = '2027-01-04';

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
  const { date = MONDAY, servings = 4, ...recipe } = more;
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

const asDraft = (contents, slot = null, orderedPence = 0) => ({
  ...summarise(contents, slot, orderedPence),
  status: 'draft',
  open: true,
  retailerId: 'shop',
});

/** What `estimateWeek` takes, from `stock`, the right products by term, and the week's `baskets`. */
export function weekOf(meals, stock, baskets = [], deliveryTerms = NO_DELIVERY_TERMS) {
  const shelves = Object.fromEntries(weekTerms(meals).map((term) => [term, stock[term] ?? []]));
  const orders = baskets.filter(isOrdered);
  const household = {
    ...NEW_HOUSEHOLD,
    supplies: orders
      .flatMap((order) => order.purchases)
      .map((one) => supplyFrom(one, { firstDay: MONDAY })),
    decisions: orders.at(-1)?.putAside ?? {},
  };
  return { meals, baskets, household, prices: { retailerId: 'shop', shelves, deliveryTerms } };
}

/** Builds the draft of a `weekOf`. */
export function build(...given) {
  const week = weekOf(...given);
  const draft = openBasketOf(week.baskets);
  return asDraft(buildContents({ ...week, draft }), draft?.slot, orderedPenceOf(week.baskets));
}

export const edit = (basket, ...edits) =>
  asDraft(applyEdits(basket, edits), basket.slot, basket.orderedPence);

export const editLine = (basket, name, change) =>
  edit(basket, { itemIds: lineFor(basket, name).itemIds, ...change });

export const inSlot = (basket, pricePence) => asDraft(basket, { pricePence }, basket.orderedPence);

export function ordered(basket) {
  const { sent, purchases } = freeze(basket, basket.slot);
  return {
    ...sent,
    purchases,
    totalPence: sent.bill.totalPence,
    status: 'checkedOut',
    open: false,
  };
}

export const lineFor = (basket, name) =>
  [...basket.lines, ...basket.removedLines].find((line) => line.ingredientName?.includes(name));
