import { mapDecisions } from '../basket/decisions.js';
import { isCovered } from '../basket/needs.js';
import { subtractSupplies } from '../basket/supplies.js';

/**
 * Marks as `probablyHave` each need whose whole shortfall the cupboard holds, or which the user
 * lately said that they had. `supplies` are what is left once the week's own orders have served it.
 */
export function withSuggestions(needs, supplies, had, context) {
  const after = subtractSupplies(needs, supplies, { ...context, fromCupboard: true }).needs;
  return needs.map(({ probablyHave, ...need }, index) =>
    !isCovered(need) && (isCovered(after[index]) || had.includes(need.id))
      ? { ...need, probablyHave: true }
      : need,
  );
}

/** An accepted suggestion ends once the cupboard no longer covers its need, which is then bought. */
export function withoutLapsedSuggestions(decisions, needs) {
  const uncovered = new Set(needs.filter((need) => !need.probablyHave).map((need) => need.id));
  return mapDecisions(decisions, (decision, id) =>
    decision.fromCupboard && uncovered.has(id)
      ? {
          ...decision,
          haveAlready: null,
          fromCupboard: null,
          asideFor: decision.removed ? decision.asideFor : null,
        }
      : decision,
  );
}

/** The lines that the Basket asks about. Nothing is left out until the user says so. */
export const suggestedLines = (lines) =>
  lines.filter((line) => line.probablyHave && !line.haveAlready);
