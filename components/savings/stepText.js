import { formatDay, weekdayName } from '../../core/calendar.js';
import { MAX_LABEL_LENGTH } from '../../core/validation/savings.js';
import { counted, lineName, packText, slotText } from '../basket/basketText';
import { capitalise } from '../recipe/recipeText';

const swapText = ({ line, edit: { product }, qty, difference }) => ({
  title: product.productName,
  details: [
    difference && capitalise(difference),
    product.productName === line.productName
      ? `${counted(qty, 'pack')} in place of ${line.qty}`
      : `In place of ${line.productName}`,
  ],
  pack: packText(qty, product),
  done: `Swapped to ${product.productName}`,
});

const KINDS = {
  cupboard: {
    heading: 'Already in your cupboard?',
    text: ({ line }) => ({
      title: `I have ${lineName(line).toLowerCase()}`,
      details: [`Leaves out ${line.productName}`],
      done: `Already have ${lineName(line).toLowerCase()}`,
    }),
  },
  coveredByExtra: {
    heading: 'Covered by your extras',
    text: ({ line }) => ({
      title: `Use your ${line.coveringExtra.productName}`,
      details: [`In place of ${line.productName}`],
      done: `Using ${line.coveringExtra.productName}`,
    }),
  },
  rightProduct: { heading: 'Cheaper products', text: swapText },
  nearProduct: { heading: 'Not quite the same', text: swapText },
  extraForLess: { heading: 'The same extra for less', text: swapText },
  slot: {
    heading: 'A cheaper slot',
    text: ({ slot }) => ({
      title: slotText(slot),
      details: ['In place of your delivery slot'],
      done: `Delivery moved to ${slotText(slot)}`,
    }),
  },
  dinner: {
    heading: 'A cheaper dinner',
    text: ({ meal, recipe }) => ({
      title: recipe.title,
      details: [`In place of ${weekdayName(meal.date)}'s ${meal.title}`],
      pack: `${counted(meal.servings, 'serving')} · ${recipe.minutes} min`,
      done: `${recipe.title} in place of ${meal.title}`,
    }),
  },
  dropExtra: {
    heading: 'Drop an extra',
    text: ({ line }) => ({
      title: `Drop ${lineName(line)}`,
      details: [packText(line.qty, line)],
      done: `Dropped ${lineName(line)}`,
    }),
  },
  dropMeal: {
    heading: 'Drop a meal',
    text: ({ meal }) => ({
      title: `Drop ${meal.title}`,
      details: [formatDay(meal.date)],
      done: `Dropped ${meal.title}`,
    }),
  },
};

export const headingFor = (kind) => KINDS[kind].heading;

/** A step's `title`, `details` and any `pack` on offer, and what to say once it is `done`. */
export const textFor = (step) => KINDS[step.kind].text(step);

/** What to call some steps once they are taken. */
export function labelFor(steps) {
  if (steps.length === 1) return textFor(steps[0]).done.slice(0, MAX_LABEL_LENGTH);
  const dinners = steps.filter((step) => step.meal).length;
  const swaps = steps.length - dinners;
  return [dinners > 0 && counted(dinners, 'cheaper dinner'), swaps > 0 && counted(swaps, 'swap')]
    .filter(Boolean)
    .join(' and ');
}
