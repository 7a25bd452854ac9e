/** Shorthands that keep each line of a sample recipe on one line. */

/** An ingredient for the basket. `stepRefs` count from 1. */
export function buy(quantity, unit, name, stepRefs, searchTerm = name.toLowerCase()) {
  return { name, quantity, unit, pantry: false, searchTerm, stepRefs };
}

/** Salt, pepper or oil, which the basket starts as "already have". */
export function pantry(...line) {
  return { ...buy(...line), pantry: true };
}

/** Step text names no amounts, because they change with the servings. */
export function step(text, timerMinutes) {
  return { text, timerSec: timerMinutes ? timerMinutes * 60 : null };
}
