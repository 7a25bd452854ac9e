import { commonShelf, optionsFor } from '../basket/choose.js';
import { MAX_HAND_QTY, packRatio } from '../basket/handQuantity.js';
import { needFinder } from '../basket/lines.js';
import { wholePacks } from '../packs.js';
import { boughtLines, costOf } from './bill.js';
import { changeTo, linesAfter } from './change.js';

// `figures` is a draft or an estimate from `summarise`.

// A pack that leaves a cook this little short of the recipe is still worth offering.
const MOST_SHORT = 0.1;

/** What an edit would make of a line: its `result`, and the change in the total. */
function outcomeOf(figures, line, change) {
  const { itemIds } = line;
  const edit = { itemIds, ...change };
  const lines = linesAfter(figures, [edit]);
  // A line that was removed meanwhile stays out of the basket.
  const result = lines.find((one) => one.itemIds.includes(itemIds[0])) ?? line;
  return { product: change.product, edit, result, changePence: changeTo(figures, { lines }) };
}

/** What any product would mean for a line, such as one that the user found by searching. */
export const swapTo = (figures, line, product) => outcomeOf(figures, line, { product });

/** One pack fewer than `qty`, where that is only a little short of `packs`, or else nothing. */
function onePackFewer({ product, qty, packs, checkAmount }, lessThan = 'you need') {
  const short = 1 - (qty - 1) / packs;
  if (checkAmount || qty === 1 || short > MOST_SHORT + Number.EPSILON) return [];
  const less = `${Math.max(1, Math.round(short * 100))}% less than ${lessThan}`;
  return [
    {
      change: { product, qty: qty - 1 },
      difference: [product.difference, less].filter(Boolean).join(', '),
      costPence: costOf({ ...product, qty: qty - 1 }),
    },
  ];
}

/** Each other way to meet a line's needs, as `{change, difference, costPence, checkAmount}`. */
function optionsInPlaceOf(line, needs, shelves) {
  const options = optionsFor(needs, commonShelf(needs, shelves));
  const others = options
    .filter(({ product }) => product.productId !== line.productId)
    .map(({ product, costPence, checkAmount }) => ({
      change: { product },
      difference: product.difference ?? null,
      costPence,
      checkAmount,
    }));
  // The build itself always buys enough.
  return [...others, ...(line.qtyByHand ? [] : options.flatMap((one) => onePackFewer(one)))];
}

const withOutcomes = (figures, line, options) =>
  options
    .map(({ change, difference }) => ({ ...outcomeOf(figures, line, change), difference }))
    .sort((a, b) => Boolean(a.difference) - Boolean(b.difference) || a.changePence - b.changePence);

/**
 * What else would do for a line of needs: right products and then near ones, which have a
 * `difference`, each cheapest first.
 */
export const alternativesFor = (figures, line, shelves) =>
  withOutcomes(figures, line, optionsInPlaceOf(line, needFinder(figures.needs)(line), shelves));

/** As much of `product` as an extra now buys, and a little less. None if their sizes can't be compared. */
function optionsOnExtra(line, product) {
  const ratio = line.packSize && packRatio(line, product);
  const packs = line.qty * ratio;
  const qty = wholePacks(packs);
  if (!ratio || qty > MAX_HAND_QTY) return [];
  return [
    { change: { product, qty }, difference: product.difference ?? null },
    ...(ratio === 1 ? [] : onePackFewer({ product, qty, packs }, 'now')),
  ];
}

/** The same for an extra, from `equivalents`: the products that are the same thing as its own. */
export function alternativesForExtra(figures, line, equivalents) {
  const others = equivalents.filter(({ productId }) => productId !== line.productId);
  return withOutcomes(
    figures,
    line,
    others.flatMap((product) => optionsOnExtra(line, product)),
  );
}

/**
 * The lines where a swap may save, each with its `needs` and its `options`. Lines counted by hand are
 * neither swapped nor joined, as their packs are the user's, and nor are packs that can't be counted.
 */
export function swappableLines(figures, shelves) {
  const needsOf = needFinder(figures.needs);
  const bought = boughtLines(figures.lines).filter((line) => line.kind === 'need');
  const lineOn = new Map(bought.map((line) => [line.productId, line]));
  return bought
    .filter((line) => !line.qtyByHand)
    .map((line) => {
      const needs = needsOf(line);
      const options = optionsInPlaceOf(line, needs, shelves).filter(({ change, checkAmount }) => {
        const joined = lineOn.get(change.product.productId) ?? line;
        // A quantity one pack short holds only for a line that has its product to itself.
        return !checkAmount && (joined === line || !(joined.qtyByHand || change.qty));
      });
      return { line, needs, options };
    });
}

/**
 * Each line's best swap to a right product, and its best to a near one if that saves more. The biggest
 * saving comes first.
 */
export function cheaperSwaps(figures, shelves) {
  const choices = swappableLines(figures, shelves);
  const inBasket = new Set(choices.map(({ line }) => line.productId));
  return choices
    .flatMap(({ line, options }) => {
      // A dearer product can still save, by sharing a pack that another line already buys.
      const hopeful = options.filter(
        ({ change, costPence }) =>
          costPence < costOf(line) || inBasket.has(change.product.productId),
      );
      return bestSavings(withOutcomes(figures, line, hopeful)).map((swap) => ({ line, ...swap }));
    })
    .sort((a, b) => a.changePence - b.changePence);
}

/** Of a line's alternatives, the best saving with no difference, and the best with one if it is bigger. */
export function bestSavings(alternatives) {
  const right = alternatives.find((one) => !one.difference && one.changePence < 0);
  const near = alternatives.find(
    (one) => one.difference && one.changePence < (right?.changePence ?? 0),
  );
  return [right, near].filter(Boolean);
}
