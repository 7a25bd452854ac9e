import { commonShelf, optionsFor } from '../basket/choose.js';
import { needFinder } from '../basket/lines.js';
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

/** One pack fewer, where that is only a little short. The build itself always buys enough. */
function shortOffer({ product, qty, packs, checkAmount }) {
  const short = 1 - (qty - 1) / packs;
  if (checkAmount || qty === 1 || short > MOST_SHORT + Number.EPSILON) return [];
  const less = `${Math.max(1, Math.round(short * 100))}% less than you need`;
  return [
    {
      change: { product, qty: qty - 1 },
      difference: [product.difference, less].filter(Boolean).join(', '),
    },
  ];
}

/**
 * What else would do for a line of needs: right products and then near ones, which have a
 * `difference`, each cheapest first.
 */
export function alternativesFor(figures, line, shelves) {
  const needs = needFinder(figures.needs)(line);
  const options = optionsFor(needs, commonShelf(needs, shelves));
  const others = options
    .filter(({ product }) => product.productId !== line.productId)
    .map(({ product }) => ({ change: { product }, difference: product.difference ?? null }));
  return [...others, ...(line.qtyByHand ? [] : options.flatMap(shortOffer))]
    .map(({ change, difference }) => ({ ...outcomeOf(figures, line, change), difference }))
    .sort((a, b) => Boolean(a.difference) - Boolean(b.difference) || a.changePence - b.changePence);
}

/**
 * The lines where a swap to a right product may save, each with its `needs` and its `options`, best
 * buy first. Lines counted by hand are neither swapped nor joined, as their packs are the user's.
 */
export function swappableLines(figures, shelves) {
  const needsOf = needFinder(figures.needs);
  const bought = boughtLines(figures.lines).filter((line) => line.kind === 'need');
  const byHand = new Set(bought.filter((line) => line.qtyByHand).map((line) => line.productId));
  return bought
    .filter((line) => !line.qtyByHand)
    .map((line) => {
      const needs = needsOf(line);
      const options = optionsFor(needs, commonShelf(needs, shelves)).filter(
        ({ product: { productId, difference }, checkAmount }) =>
          productId !== line.productId && !difference && !checkAmount && !byHand.has(productId),
      );
      return { line, needs, options };
    });
}

/** Each line's best swap to a right product, biggest saving first. */
export function cheaperSwaps(figures, shelves) {
  const choices = swappableLines(figures, shelves);
  const inBasket = new Set(choices.map(({ line }) => line.productId));
  return choices
    .flatMap(({ line, options }) =>
      options
        // A dearer product can still save, by sharing a pack that another line already buys.
        .filter((o) => o.costPence < costOf(line) || inBasket.has(o.product.productId))
        .map(({ product }) => ({ line, ...swapTo(figures, line, product) }))
        .sort((a, b) => a.changePence - b.changePence)
        .slice(0, 1),
    )
    .filter((swap) => swap.changePence < 0)
    .sort((a, b) => a.changePence - b.changePence);
}
