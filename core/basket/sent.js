import { billOf, boughtLines } from '../spend/bill.js';
import { mealsWithShares, usesToBuyFor } from '../spend/shares.js';
import { extrasForNeeds } from './coveringExtras.js';
import { decisionOn, productFor, putAsideIn } from './decisions.js';
import { linesOf, needFinder } from './lines.js';
import { mealsById } from './plannedMeals.js';

function purchasesOf(contents, lines) {
  const { decisions, extras } = contents;
  const needsOf = needFinder(contents.needs);
  const meals = mealsById(contents.meals);
  const { usedBy } = extrasForNeeds(contents);
  return boughtLines(lines).map((line) => {
    const needs = needsOf(line);
    const extra = extras.find(({ id }) => id === line.id);
    const { difference, ...product } = extra?.product ?? productFor(needs[0], decisions);
    return {
      kind: line.kind,
      product,
      qty: line.qty,
      chosenFor: needs
        .filter((need) => decisionOn(need, decisions).product ?? need.chosen)
        .map((need) => need.term),
      uses: usesToBuyFor(
        extra ? contents.needs.filter((need) => usedBy(need) === extra) : needs,
      ).map(({ entryId, ...use }) => ({
        recipeId: meals.get(entryId).recipeId,
        ...use,
      })),
    };
  });
}

/**
 * A draft as it is sent, never to be counted again. `sent` is what the user sees from then on, and
 * `purchases` are what it brings into the house, each with the uses that it was ordered for.
 */
export function freeze(contents, slot) {
  const derived = linesOf(contents);
  return {
    sent: {
      ...derived,
      meals: mealsWithShares(contents, derived.lines),
      leftOut: contents.leftOut,
      bill: billOf(derived.lines, slot, contents.deliveryTerms),
      putAside: putAsideIn(contents.decisions),
    },
    purchases: purchasesOf(contents, derived.lines),
  };
}
