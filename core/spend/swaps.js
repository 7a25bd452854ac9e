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
 * The lines where a swap may save, each with its `needs` and its `options`, best buy first. Lines
 * counted by hand are neither swapped nor joined, since either recounts their packs and would pass
 * off buying less as a saving.
 */
export function swappableLines(items, shelves) {
  const itemsOf = itemFinder(items);
  const bought = boughtLines(linesOf(items).lines).filter((line) => line.recipeId);
  const byHand = new Set(bought.filter((line) => line.qtyByHand).map((line) => line.productId));
  return bought
    .filter((line) => !line.qtyByHand)
    .map((line) => {
      const needs = itemsOf(line);
      const options = rightOptions(needs, shelves).filter(
        (option) => !option.checkAmount && !byHand.has(option.product.productId),
      );
      return { line, needs, options };
    });
}

/** Each line's best swap, biggest saving first. */
export function cheaperSwaps(items, shelves) {
  const choices = swappableLines(items, shelves);
  const inBasket = new Set(choices.map(({ line }) => line.productId));
  return choices
    .flatMap(({ line, options }) =>
      options
        // A dearer product can still save, by sharing a pack that another line already buys.
        .filter((o) => o.costPence < costOf(line) || inBasket.has(o.product.productId))
        .map((option) => ({ line, ...withChange(items, line, option) }))
        .sort((a, b) => a.changePence - b.changePence)
        .slice(0, 1),
    )
    .filter((swap) => swap.changePence < 0)
    .sort((a, b) => a.changePence - b.changePence);
}
