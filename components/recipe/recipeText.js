import { hasTimes, matchesChip, totalMinutes } from '../../core/recipes.js';

export const NO_LONGER_AVAILABLE = 'No longer available';
export const NOT_ON_DEVICE = 'Not on this device yet';

/** "45 min", "1 hr", "2 hr 15 min" */
export function formatMinutes(minutes) {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  if (hours === 0) return `${rest} min`;
  return rest === 0 ? `${hours} hr` : `${hours} hr ${rest} min`;
}

const onOneLine = (words) => words.replaceAll(' ', '\u00a0');

/** The chef and the total time, as a card's subtitle. */
export const byline = (recipe) =>
  [recipe.chefName, hasTimes(recipe) && onOneLine(formatMinutes(totalMinutes(recipe)))]
    .filter(Boolean)
    .join(' · ');

export const capitalise = (word) => word.charAt(0).toUpperCase() + word.slice(1);

/** A recipe's tags, then where it comes from. "Quick" is a matter of time, not of source. */
export function labelsOf(recipe) {
  const labels = [
    ...recipe.tags,
    recipe.source !== 'quick' && recipe.source,
    matchesChip(recipe, 'quick') && 'quick',
  ];
  return [...new Set(labels.filter(Boolean))].map(capitalise);
}
