import { sumAmounts } from '../amounts.js';
import { asideFor, hasOutgrownAside, mapDecisions } from './decisions.js';
import { mealsById } from './plannedMeals.js';

// For a draft whose meals are shared out between two weeks, and for two drafts that meet in one.

/** A draft's decisions for the meals that `stay`, and those for the rest. */
export function splitDecisions({ meals, needs, decisions }, stay) {
  const byEntry = mealsById(meals);
  const byId = new Map(needs.map((need) => [need.id, need]));
  const usesOf = (id, staying) =>
    byId.get(id)?.uses.filter(({ entryId }) => stay(byEntry.get(entryId)) === staying) ?? [];

  function partOf(decision, id, staying) {
    const need = byId.get(id);
    if (!need) return staying ? decision : {};
    const uses = usesOf(id, staying);
    if (uses.length === 0) return {};
    const part = { ...decision };
    // A quantity set by hand is bought once, with the meals that stay if any of them shares it.
    const handStays = decision.byHand?.needIds.some((one) => usesOf(one, true).length > 0);
    if (handStays && !staying) Object.assign(part, { byHand: null, countedProduct: null });
    // Cut down to this part, so that food from the draft that it meets is pointed out as new.
    if (decision.asideFor) {
      const seen = hasOutgrownAside(need, decisions, byEntry) ? [] : uses;
      const amounts = sumAmounts(seen.flatMap((use) => use.amounts));
      part.asideFor = asideFor({ uses: seen, amounts }, byEntry);
    }
    return part;
  }
  return [true, false].map((staying) =>
    mapDecisions(decisions, (decision, id) => partOf(decision, id, staying)),
  );
}

/** Two drafts' decisions as one. Where both have decided the same thing, `kept` has its way. */
export const joinDecisions = (kept, other) =>
  mapDecisions({ ...other, ...kept }, (_, id) => ({ ...other[id], ...kept[id] }));
