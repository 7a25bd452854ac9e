// Deliveries happen in the UK, so slots are shown in its time wherever the phone is.
const inLondon = (options) =>
  new Intl.DateTimeFormat('en-GB', { timeZone: 'Europe/London', ...options });

const dateFormat = inLondon({ year: 'numeric', month: '2-digit', day: '2-digit' });
const timeFormat = inLondon({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });

/** "2027-06-07" */
export const londonDate = (instant) =>
  dateFormat.format(new Date(instant)).split('/').reverse().join('-');

/** "18:00" */
export const londonTime = (instant) => timeFormat.format(new Date(instant));

/** The instant at which London's clocks show a whole daytime hour on a date. */
export function londonInstant(date, hour) {
  const hoursAhead = parseInt(londonTime(`${date}T12:00:00Z`), 10) - 12;
  return new Date(Date.parse(`${date}T00:00:00Z`) + (hour - hoursAhead) * 3600000).toISOString();
}
