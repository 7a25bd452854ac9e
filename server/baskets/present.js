import { abbreviateItems } from '../../core/basket/briefItems.js';
import { linesOf } from '../../core/basket/lines.js';
import { planKeyOf } from '../../core/basket/needs.js';
import { totalOf } from '../../core/spend/total.js';
import { loadWeekOutline } from '../plans/weekMeals.js';

export function presentSlot({ holdRef, ...slot }) {
  return slot;
}

/** A basket as callers see it, given its week's meals. Only a draft's lines are counted. */
export function basketJson({ contents, slot, sent, purchases, ...record }, meals) {
  const { editKeys, slotNotice = null, ...shown } = contents;
  const { lines, removedLines, coveredLines } = record.open ? linesOf(contents.items) : sent;
  return {
    ...record,
    totalPence: record.open ? totalOf(lines, slot) : sent.bill.totalPence,
    slotId: slot?.id ?? null,
    slot: slot && presentSlot(slot),
    slotNotice,
    stale: record.open && contents.planKey !== planKeyOf(meals),
    lines: lines.map((line) => ({ ...line, basketId: record.id })),
    removedLines,
    coveredLines,
    ...shown,
    meals: record.open ? shown.meals : sent.meals,
  };
}

/** A presented basket without its lines, and with only the ids of the items in `known`. */
export const briefly = ({ lines, removedLines, coveredLines, ...basket }, known) => ({
  ...basket,
  items: abbreviateItems(basket.items, known),
});

export async function presentBasket(db, record) {
  const meals = record.open ? await loadWeekOutline(db, record.userId, record.weekStart) : [];
  return basketJson(record, meals);
}
