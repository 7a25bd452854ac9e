import { mapDecisions } from '../../core/basket/decisions.js';
import { ORDERED_STATUSES } from '../../core/basket/week.js';
import { addDays } from '../../core/calendar.js';
import { owned } from '../database/owned.js';

/**
 * What the user put aside for this week's meals in orders that count in another week, as some do
 * once weeks start on another day.
 */
export async function putAsideInOtherWeeks(db, userId, weekStart) {
  const lastDay = addDays(weekStart, 6);
  const orders = await owned(db, 'baskets', userId)
    .select()
    .select('sent')
    .where('firstDay', '>=', addDays(weekStart, -6))
    .where('firstDay', '<=', lastDay)
    .where('weekStart', '<>', weekStart)
    .where('status', 'in', ORDERED_STATUSES)
    .orderBy('createdAt')
    .execute();
  const decisions = orders.map(({ sent }) => {
    const { meals, putAside } = JSON.parse(sent);
    const here = meals.filter(({ date }) => date >= weekStart && date <= lastDay);
    return mapDecisions(putAside, (decision) =>
      here.some(({ recipeId }) => decision.asideFor?.recipeIds.includes(recipeId)) ? decision : {},
    );
  });
  return Object.assign({}, ...decisions);
}
