export const QUICK_MINUTES = 30;
export const RECIPE_SOURCES = ['quick', 'cookbook', 'restaurant'];
export const RECIPE_STATUSES = ['draft', 'published', 'withdrawn'];

/** The chips that Settings can switch on by default. */
export const DIETS = ['vegan', 'vegetarian', 'diet'];

export const CHIPS = [
  { id: 'quick', label: `Quick ≤${QUICK_MINUTES} min` },
  { id: 'vegan', label: 'Vegan' },
  { id: 'vegetarian', label: 'Vegetarian' },
  { id: 'diet', label: 'Diet' },
  { id: 'cookbook', label: 'Cookbook' },
  { id: 'restaurant', label: 'Restaurant' },
];

export const totalMinutes = (recipe) => recipe.prepMin + recipe.cookMin;

/** Times that were left out are stored as 0. */
export const hasTimes = (recipe) => totalMinutes(recipe) > 0;

/** Whether a recipe belongs under a chip. Any other word is looked up among its tags. */
export function matchesChip(recipe, chip) {
  switch (chip) {
    case 'quick':
      return hasTimes(recipe) && totalMinutes(recipe) <= QUICK_MINUTES;
    case 'vegetarian':
      return recipe.tags.includes('vegetarian') || recipe.tags.includes('vegan');
    case 'cookbook':
    case 'restaurant':
      return recipe.source === chip;
    default:
      return recipe.tags.includes(chip);
  }
}
