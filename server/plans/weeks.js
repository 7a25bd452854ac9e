import { weekStartOf, WEEKDAYS } from '../../core/calendar.js';
import { ApiError } from '../errors.js';

/** Refuses a date that isn't the first day of one of the user's weeks. */
export function assertWeekStart({ weekStartsOn }, date) {
  if (weekStartOf(date, weekStartsOn) === date) return;
  const message = `Your weeks start on a ${WEEKDAYS[weekStartsOn - 1]}, and ${date} isn't one`;
  throw new ApiError(400, 'invalid_input', message, { field: 'weekStart' });
}
