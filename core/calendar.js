import moment from 'moment';

// Plan dates are calendar days, so all arithmetic is done in UTC, where no day is 23 or 25 hours.
const FORMAT = 'YYYY-MM-DD';
// A date alone parses as UTC, and several times faster this way than by moment's formats.
const day = (date) => moment.utc(Date.parse(date));

/** The day on this device's own calendar. */
export const today = (now = new Date()) => moment(now).format(FORMAT);

export const isCalendarDate = (text) =>
  typeof text === 'string' && moment.utc(text, FORMAT, true).isValid();

export const addDays = (date, count) => day(date).add(count, 'days').format(FORMAT);

/** A user's `weekStartsOn` counts from 1 along these. */
export const WEEKDAYS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];
const MONDAY = 1;

export const weekdayOf = (date) => day(date).isoWeekday();

export const weekStartOf = (date, weekStartsOn = MONDAY) =>
  addDays(date, -((weekdayOf(date) - weekStartsOn + 7) % 7));

export const daysBetween = (earlier, later) => day(later).diff(day(earlier), 'days');

export const daysOfWeek = (weekStart) => ({ from: weekStart, to: addDays(weekStart, 6) });

export const weekDays = (weekStart) => [0, 1, 2, 3, 4, 5, 6].map((n) => addDays(weekStart, n));

/** The week to open on: on a week's last day people plan the coming one. */
export const openingWeek = (date, weekStartsOn) => weekStartOf(addDays(date, 1), weekStartsOn);

/** "Mon 4 Jan" */
export const formatDay = (date) => day(date).format('ddd D MMM');

/** "Monday" */
export const weekdayName = (date) => day(date).format('dddd');

/** "4 – 10 Jan", or "28 Dec – 3 Jan" across two months. */
export function formatWeek(weekStart) {
  const first = day(weekStart);
  const last = day(weekStart).add(6, 'days');
  return `${first.format(first.month() === last.month() ? 'D' : 'D MMM')} – ${last.format('D MMM')}`;
}
