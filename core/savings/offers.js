import { boughtLines } from '../spend/bill.js';
import { changeFrom, changeTo } from '../spend/change.js';
import { cheaperSlot } from '../spend/delivery.js';
import { alternativesForExtra, bestSavings, cheaperSwaps } from '../spend/swaps.js';
import { asDelivered } from './delivered.js';
import { lineStep, slotStep, swapStep } from './steps.js';

const byChange = (a, b) => a.changePence - b.changePence;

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
function alreadyHad(figures, delivered) {
  const stepsFor = (kind, line, change) => {
    const edit = { itemIds: line.itemIds, ...change };
    const saves = changeFrom(delivered, [edit]) < 0;
    return saves ? [lineStep(kind, line, edit, changeFrom(figures, [edit]))] : [];
  };
  return boughtLines(figures.lines)
    .filter((line) => !line.qtyByHand)
    .flatMap((line) => [
      ...(line.probablyHave ? stepsFor('cupboard', line, { haveAlready: true }) : []),
      ...(line.coveringExtra
        ? stepsFor('coveredByExtra', line, { useExtra: line.coveringExtra.id })
        : []),
    ]);
}

/**
 * Every step that leaves the meals alone, each with what it would do by itself, biggest saving first.
 * All of them save, except that dropping an extra may bring on a small-basket charge.
 */
export function basketOffers(figures, { shelves, equivalents, slots }) {
  const delivered = asDelivered(figures);
  const swaps = [...cheaperSwaps(delivered, shelves), ...cheaperExtras(delivered, equivalents)]
    .map((swap) => swapStep(swap, swap.result.qty, changeFrom(figures, [swap.edit])))
    .filter((step) => step.changePence < 0);
  const slot = cheaperSlot(figures, slots);
  const drops = boughtExtras(figures).map((line) => {
    const edit = { itemIds: line.itemIds, removed: true };
    return lineStep('dropExtra', line, edit, changeFrom(figures, [edit]));
  });
  return [
    ...alreadyHad(figures, delivered).filter((step) => step.changePence < 0),
    ...swaps,
    ...(slot ? [slotStep(slot, changeTo(figures, { slot }))] : []),
    ...drops,
  ].sort(byChange);
}
