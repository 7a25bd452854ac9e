import { addDays, today, weekStartOf } from '../../core/calendar.js';
import { bodyOf } from './client.js';

export const NEXT_WEEK = addDays(weekStartOf(today()), 7);

export const stocked = (name, packSize, pricePence, range) => ({
  name: `${name} ${packSize}`,
  packSize,
  pricePence,
  category: 'groceries',
  range,
});

/** Ingredient rows from `{name: grams}`. */
export const byWeight = (grams) =>
  Object.entries(grams).map(([name, quantity]) => ({ name, quantity, unit: 'g', stepRefs: [1] }));

export const planMeal = async (user, recipe, { date = NEXT_WEEK, servings = 4 } = {}) =>
  bodyOf(await user.post('/plan-entries', { recipeId: recipe.id, date, servings }));

export const buildWeek = async (user, weekStart = NEXT_WEEK) =>
  bodyOf(await user.post('/baskets/build', { weekStart }));

export const findProduct = async (user, query) =>
  bodyOf(await user.get(`/products?q=${encodeURIComponent(query)}`)).items[0];
