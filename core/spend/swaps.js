import { commonShelf, optionsFor } from '../basket/choose.js';
import { applyEdits } from '../basket/edits.js';
import { itemFinder, linesOf } from '../basket/lines.js';
import { changeFrom } from './change.js';
import { boughtLines, costOf } from './total.js';

const rightOptions = (needs, shelves) =>
  optionsFor(needs, commonShelf(needs, shelves)).filter(
    ({ product }) => product.productId !== needs[0].product?.productId,
  );

function withChange(items, line, option) {
  const edit = { itemIds: line.itemIds, product: option.product };
  return { ...option, edit, changePence: changeFrom(items, [edit]) };
}

/** What any product would mean for a line, such as one that the user found by searching. */
export function swapTo(items, line, product) {
  const swapped = applyEdits(itemFinder(items)(line), [{ itemIds: line.itemIds, product }]);
  const [{ qty, checkAmount, unsuitableFor } = line] = linesOf(swapped).lines;
  return withChange(items, line, { product, qty, checkAmount, unsuitableFor });
}

/** The other right products for a line, each with its cost and its real effect on the total. */
export const alternativesFor = (items, line, shelves) =>
  rightOptions(itemFinder(items)(line), shelves).map((option) => withChange(items, line, option));

/**
 * Each line's best swap, biggest saving first. Lines counted by hand are neither swapped nor
 * joined, since either recounts their packs and would pass off buying less as a saving.
 */
export function cheaperSwaps(items, shelves) {
  const itemsOf = itemFinder(items);
  const bought = boughtLines(linesOf(items).lines);
  const inBasket = new Set(bought.map((line) => line.productId));
  const byHand = new Set(bought.filter((l) => l.recipeId && l.qtyByHand).map((l) => l.productId));
  return bought
    .filter((line) => line.recipeId && !line.qtyByHand)
    .flatMap((line) =>
      rightOptions(itemsOf(line), shelves)
        .filter((option) => !option.checkAmount && !byHand.has(option.product.productId))
        // A dearer product can still save, by sharing a pack that another line already buys.
        .filter((o) => o.costPence < costOf(line) || inBasket.has(o.product.productId))
        .map((option) => ({ line, ...withChange(items, line, option) }))
        .sort((a, b) => a.changePence - b.changePence)
        .slice(0, 1),
    )
    .filter((swap) => swap.changePence < 0)
    .sort((a, b) => a.changePence - b.changePence);
}

/**
 * The fewest swaps that save `targetPence`, or all that help when that is out of reach. Each is
 * measured after the ones before it, because swaps can land on one product and open up others.
 */
export function fewestSwaps(items, shelves, targetPence) {
  const chosen = [];
  let now = items;
  let savingPence = 0;
  let waiting = [];
  while (savingPence < targetPence) {
    if (waiting.length === 0) waiting = cheaperSwaps(now, shelves);
    const swap = waiting.shift();
    if (!swap) break;
    const changePence = changeFrom(now, [swap.edit]);
    if (changePence >= 0) continue;
    chosen.push(swap);
    now = applyEdits(now, [swap.edit]);
    savingPence -= changePence;
  }
  return { swaps: chosen, savingPence, shortPence: Math.max(0, targetPence - savingPence) };
}
