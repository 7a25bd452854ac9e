import { needIdOf, needsOf, termOfNeed } from '../basket/needs.js';
import { mealFactsOf, mealsById } from '../basket/plannedMeals.js';
import { subtractSupplies, supplyFrom } from '../basket/supplies.js';
import { addDays } from '../calendar.js';
import { NOISE } from '../packs.js';
import { parsePackSize } from '../packSize.js';
import { keepingOf } from './keeping.js';

/**
 * A household's stock is all that its history says: the `supplies` that are left, the day until which
 * each thing is taken as `had` on the user's word, and its `choices` of product at each shop. The last
 * two are by need id.
 */
export const NO_STOCK = Object.freeze({ supplies: [], had: {}, choices: {} });

// How long "Have it" is believed of something that keeps.
const HAD_DAYS = 28;

/** What a draft's decisions say of the cupboard, as lists of terms. */
export function cupboardNotesOf({ needs, decisions }) {
  const termsWhere = (holds) =>
    needs.filter(({ id }) => decisions[id] && holds(decisions[id])).map(({ term }) => term);
  return {
    // Accepting a suggestion tells nothing new, or it would renew itself for ever.
    had: termsWhere(({ haveAlready, fromCupboard }) => haveAlready && !fromCupboard),
    taken: termsWhere(({ fromCupboard }) => fromCupboard),
    // It has run out also when its meal has since left the week.
    ranOut: Object.keys(decisions)
      .filter((id) => decisions[id].haveAlready === false)
      .map(termOfNeed),
  };
}

const withoutTerms = (byNeedId, terms) => {
  const ids = new Set(terms.map(needIdOf));
  return Object.fromEntries(Object.entries(byNeedId).filter(([id]) => !ids.has(id)));
};

/** What the user says has run out is gone, apart from what is ordered for `day` or later. */
export const afterRunningOut = (stock, terms, day) => ({
  ...stock,
  supplies: stock.supplies.filter(
    (one) => one.lastDay >= day || !one.terms.some((term) => terms.includes(term)),
  ),
  had: withoutTerms(stock.had, terms),
});

export function afterChoices(stock, { retailerId, purchases }) {
  if (!purchases) return stock;
  const chosen = purchases.flatMap(({ product, chosenFor }) =>
    chosenFor.map((term) => [needIdOf(term), product]),
  );
  const here = { ...stock.choices[retailerId], ...Object.fromEntries(chosen) };
  return { ...stock, choices: { ...stock.choices, [retailerId]: here } };
}

function suppliesOf({ purchases, retailerId, firstDay, status }) {
  return (purchases ?? [])
    .filter(({ uses }) => uses.length > 0)
    .map((purchase) => {
      const supply = supplyFrom(purchase, { retailerId, firstDay });
      // Only a confirmed order is sure to have come.
      const keeping = status === 'checkedOut' && keepingOf(supply.terms[0], supply.product);
      return keeping
        ? { ...supply, keepsUntil: addDays(firstDay, keeping.days), onlySealed: keeping.onlySealed }
        : supply;
    });
}

/** Stock after a basket, `{status, retailerId, firstDay, purchases, cupboardNotes}`, sent or not. */
export function afterBasket(stock, basket) {
  const { had = [], ranOut = [] } = basket.cupboardNotes ?? {};
  const before = afterChoices(afterRunningOut(stock, ranOut, basket.firstDay), basket);
  const bought = suppliesOf(basket);
  const until = addDays(basket.firstDay, HAD_DAYS);
  const believed = had
    .filter((term) => keepingOf(term)?.onlySealed === false)
    .map((term) => [needIdOf(term), until]);
  return {
    ...before,
    supplies: [...before.supplies, ...bought],
    // Once it is bought, what is left can be counted.
    had: withoutTerms(
      { ...before.had, ...Object.fromEntries(believed) },
      bought.flatMap(({ terms }) => terms),
    ),
  };
}

/** Stock once some meals, in calendar order, have used all that they can of it; or only of `terms`. */
export function afterMeals(stock, meals, shelves, terms) {
  if (meals.length === 0 || stock.supplies.length === 0) return stock;
  const needs = needsOf(meals).filter(({ term }) => !terms || terms.includes(term));
  const context = { mealsById: mealsById(meals.map(mealFactsOf)), shelves, fromCupboard: true };
  return { ...stock, supplies: subtractSupplies(needs, stock.supplies, context).supplies };
}

function carriedOver({ orderedFor, ...supply }) {
  const tins = parsePackSize(supply.product.packSize)?.count ?? 1;
  const packs = supply.onlySealed ? Math.floor(supply.packs * tins + NOISE) / tins : supply.packs;
  return { ...supply, packs, orderedFor: [] };
}

/** Stock on the morning of `day`: fresh food from earlier weeks has gone, and so has what is too old. */
export const onMorningOf = (stock, day) => ({
  ...stock,
  supplies: stock.supplies.flatMap((supply) => {
    if (supply.lastDay >= day) return supply;
    const left = supply.keepsUntil >= day && carriedOver(supply);
    return left?.packs > NOISE ? left : [];
  }),
  had: Object.fromEntries(Object.entries(stock.had).filter(([, until]) => until >= day)),
});
