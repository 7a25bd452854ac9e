// An amount is `{quantity, unit}`, unrounded, in g, ml, tbsp, tsp, pinch or piece.
export const UNITS = ['g', 'kg', 'ml', 'l', 'tsp', 'tbsp', 'piece', 'pinch'];

const THOUSAND_OF = { kg: 'g', l: 'ml' };
const DISPLAY_ORDER = ['piece', 'g', 'ml', 'tbsp', 'tsp', 'pinch'];

const withoutNoise = (number) => Number(number.toPrecision(12));

export const toBaseUnit = ({ quantity, unit }) =>
  THOUSAND_OF[unit]
    ? { quantity: withoutNoise(quantity * 1000), unit: THOUSAND_OF[unit] }
    : { quantity, unit };

export function scaleIngredient(ingredient, servings, baseServings) {
  const { quantity, unit } = toBaseUnit(ingredient);
  const scaled = (quantity * servings) / baseServings;
  return { quantity: unit === 'piece' ? Math.ceil(withoutNoise(scaled)) : scaled, unit };
}

/** Adds like to like. Spoons and pinches stay apart, as a cook would read them. */
export function sumAmounts(amounts) {
  const sums = {};
  for (const { quantity, unit } of amounts) sums[unit] = (sums[unit] ?? 0) + quantity;
  return DISPLAY_ORDER.filter((unit) => sums[unit] > 0).map((unit) => ({
    quantity: sums[unit],
    unit,
  }));
}

const quantityIn = (amounts, unit) => amounts.find((amount) => amount.unit === unit)?.quantity ?? 0;

/** Whether summed `amounts` hold more of any unit than `before` did. */
export const hasGrown = (amounts, before) =>
  amounts.some(
    ({ quantity, unit }) => withoutNoise(quantity) > withoutNoise(quantityIn(before, unit)),
  );

/** What is left of summed `amounts` once `taken` has gone from them, unit by unit. */
export const subtractAmounts = (amounts, taken) =>
  amounts
    .filter((amount) => hasGrown([amount], taken))
    .map(({ quantity, unit }) => ({ quantity: quantity - quantityIn(taken, unit), unit }));

/** What the cook reads: one decimal place, and never zero. */
export const roundedQuantity = (quantity) =>
  Math.max(0.1, Math.round(withoutNoise(quantity * 10)) / 10);

export function formatAmount({ quantity, unit }) {
  const shown = roundedQuantity(quantity);
  if (unit === 'piece') return String(shown);
  return `${shown} ${unit === 'pinch' && shown > 1 ? 'pinches' : unit}`;
}

export const formatAmounts = (amounts) => amounts.map(formatAmount).join(' + ');
