import { linesOf } from '../../core/basket/lines.js';
import { planChangeOf } from '../../core/basket/plannedMeals.js';
import { billOf } from '../../core/spend/bill.js';
import { giveWay } from '../http/turns.js';
import { loadWeekMeals } from '../plans/weekMeals.js';

/** A basket's slot. Its price includes any small-basket charge, and `basePence` is the price without. */
export function presentSlot(slot, deliveryPence) {
  if (!slot) return null;
  const { holdRef, pricePence, ...shown } = slot;
  return { ...shown, pricePence: deliveryPence, basePence: pricePence };
}

function draftFields({ contents: { editKeys, ...contents }, slot }) {
  const derived = linesOf(contents);
  return { ...contents, ...derived, bill: billOf(derived.lines, slot, contents.deliveryTerms) };
}

function fieldsOf(record) {
  const { contents, slot, sent, purchases, firstDay, ...columns } = record;
  const { putAside, slotNotice = null, ...shown } = record.open ? draftFields(record) : sent;
  return {
    ...columns,
    totalPence: shown.bill.totalPence,
    slotId: slot?.id ?? null,
    slot: presentSlot(slot, shown.bill.deliveryPence),
    slotNotice,
    ...shown,
  };
}

/** A basket as callers see it, given its week's meals. Only a draft's lines are counted afresh. */
export function basketJson(record, meals) {
  const basket = fieldsOf(record);
  return {
    ...basket,
    stale: record.open && planChangeOf(basket.meals, meals) !== null,
    lines: basket.lines.map((line) => ({ ...line, basketId: record.id })),
  };
}

export async function presentBasket(db, record) {
  const meals = record.open ? await loadWeekMeals(db, record.userId, record.weekStart) : [];
  await giveWay();
  return basketJson(record, meals);
}

/** A draft without its lines, which can be derived, or its meals and needs, which no edit changes. */
export function presentChanges(record) {
  const { lines, removedLines, coveredLines, meals, needs, ...changes } = fieldsOf(record);
  return changes;
}
