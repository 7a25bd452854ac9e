import { boughtLines } from '../spend/bill.js';
import { changeFrom, changeTo } from '../spend/change.js';
import { cheaperSlot } from '../spend/delivery.js';
import { alternativesForExtra, bestSavings, cheaperSwaps } from '../spend/swaps.js';
import { asDelivered, isSaving } from './delivered.js';
import { bySaving, lineStep, slotStep, swapStep } from './steps.js';

function stepOn(figures, kind, line, change) {
  const edit = { itemIds: line.itemIds, ...change };
  return lineStep(kind, line, edit, changeFrom(figures, [edit]));
}

export const boughtExtras = (figures) =>
  boughtLines(figures.lines).filter((line) => line.kind === 'extra');

/** Each extra's best swaps. `equivalents` has, by product id, the products that are the same thing. */
export const cheaperExtras = (figures, equivalents) =>
  boughtExtras(figures).flatMap((line) =>
    bestSavings(alternativesForExtra(figures, line, equivalents.get(line.productId) ?? [])).map(
      (swap) => ({ line, ...swap }),
    ),
  );

/** Lines that the cupboard or an extra seems to cover. Only the user can say whether it does. */
const alreadyHad = (figures) =>
  boughtLines(figures.lines)
    .filter((line) => !line.qtyByHand)
    .flatMap((line) => {
      const { probablyHave, coveringExtra } = line;
      return [
        probablyHave && stepOn(figures, 'cupboard', line, { haveAlready: true }),
        coveringExtra && stepOn(figures, 'coveredByExtra', line, { useExtra: coveringExtra.id }),
      ].filter(Boolean);
    });

/**
 * Every step that leaves the meals alone, each with what it would do by itself, biggest saving first.
 * All of them save, except that dropping an extra may bring on a small-basket charge.
 */
export function basketOffers(figures, { shelves, equivalents, slots }) {
  const delivered = asDelivered(figures);
  const swaps = [...cheaperSwaps(delivered, shelves), ...cheaperExtras(delivered, equivalents)].map(
    (swap) => swapStep(swap, swap.result.qty, changeFrom(figures, [swap.edit])),
  );
  const slot = cheaperSlot(figures, slots);
  return [
    ...[...alreadyHad(figures), ...swaps].filter((step) => isSaving(figures, step.changePence)),
    ...(slot ? [slotStep(slot, changeTo(figures, { slot }))] : []),
    ...boughtExtras(figures).map((line) => stepOn(figures, 'dropExtra', line, { removed: true })),
  ].sort(bySaving);
}
