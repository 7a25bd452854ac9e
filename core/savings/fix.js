import { applyEdits } from '../basket/edits.js';
import { sumOf } from '../money.js';
import { changeTo, linesAfter } from '../spend/change.js';
import { cheaperSlot } from '../spend/delivery.js';
import { fewestSwaps } from '../spend/fewestSwaps.js';
import { penceToSave } from '../spend/standing.js';
import { estimateWeek } from '../spend/summary.js';
import { asDelivered, deliveredPence } from './delivered.js';
import { clash, weekAfter } from './meals.js';
import { cheaperExtras } from './offers.js';
import { bySaving, mealStep, slotStep, swapStep } from './steps.js';

const MOST_DINNERS_CHANGED = 3;
const DINNERS_TRIED = 3;

// An attempt has its changes of meal, `dinners`, the `figures` that those leave, and the swaps that it
// makes on top.

function attemptOn(figures, dinners, { shelves, equivalents, slots, limitPence }) {
  const delivered = asDelivered(figures);
  const swapping = fewestSwaps(delivered, shelves, penceToSave(figures, limitPence), {
    extraSwaps: cheaperExtras(delivered, equivalents),
    slot: cheaperSlot(figures, slots),
  });
  const endPence = deliveredPence(figures) - swapping.savingPence;
  return { figures, dinners, ...swapping, endPence };
}

/** The first attempt with one more dinner changed that is enough, or else the nearest, if any is nearer. */
async function withAnotherDinner(last, { week, dinners, pause, ...terms }) {
  const open = dinners
    .filter((dinner) => !last.dinners.some((taken) => clash(dinner, taken)))
    .sort(bySaving);
  let best = last;
  for (const dinner of open.slice(0, DINNERS_TRIED)) {
    await pause();
    const figures = estimateWeek(weekAfter(week, [...last.dinners, dinner]));
    const changePence = figures.totalPence - last.figures.totalPence;
    await pause();
    const attempt = attemptOn(figures, [...last.dinners, { ...dinner, changePence }], terms);
    if (attempt.endPence < best.endPence) best = attempt;
    if (best.shortPence === 0) break;
  }
  return best;
}

/** An attempt's steps, each with the change that it makes after those before it, so that they add up. */
async function stepsOf({ figures, dinners, swaps, slot }, pause) {
  const steps = dinners.map(mealStep);
  let now = figures;
  for (const swap of swaps) {
    await pause();
    const lines = linesAfter(now, [swap.edit]);
    const changePence = changeTo(now, { lines });
    const { qty } = lines.find((line) => line.itemIds.includes(swap.line.id));
    steps.push(swapStep(swap, qty, changePence));
    now = { ...applyEdits(now, [swap.edit]), lines, totalPence: now.totalPence + changePence };
  }
  return slot ? [...steps, slotStep(slot, changeTo(now, { slot }))] : steps;
}

/**
 * The one-tap fix: the least painful steps that bring the week under its limit, or as near as they can.
 * It drops nothing, and takes nothing to be in the cupboard. `leftPence` is what the limit then has to
 * spare after delivery, and is negative if the week is still over.
 */
export async function fixFor(figures, context) {
  let attempt = attemptOn(figures, [], context);
  while (attempt.shortPence > 0 && attempt.dinners.length < MOST_DINNERS_CHANGED) {
    const nearer = await withAnotherDinner(attempt, context);
    if (nearer === attempt) break;
    attempt = nearer;
  }
  const steps = await stepsOf(attempt, context.pause);
  return {
    steps,
    changePence: sumOf(steps, (step) => step.changePence),
    leftPence: context.limitPence - figures.orderedPence - attempt.endPence,
  };
}
