import assert from 'node:assert/strict';
import test from 'node:test';
import {
  addDays,
  formatWeek,
  isCalendarDate,
  openingWeek,
  today,
  weekDays,
  weekStartOf,
} from './calendar.js';
import { londonDate, londonInstant, londonTime } from './london.js';

for (const zone of ['Europe/London', 'America/Los_Angeles', 'Pacific/Auckland']) {
  test(`days and weeks are the same in ${zone}`, () => {
    process.env.TZ = zone;
    assert.equal(today(new Date(2027, 5, 7, 0, 5)), '2027-06-07');
    assert.equal(weekStartOf('2027-06-07'), '2027-06-07');
    assert.equal(weekStartOf('2027-01-03'), '2026-12-28');
    assert.equal(addDays('2027-10-25', 7), '2027-11-01');
    assert.equal(weekDays('2027-03-22').at(-1), '2027-03-28');
    assert.equal(londonTime('2027-06-07T17:00:00Z'), '18:00');
    assert.equal(londonDate('2027-06-07T23:30:00Z'), '2027-06-08');
  });
}

test('a week can start on any day, and opens on the coming one on its last', () => {
  const FRIDAY = 5;
  assert.deepEqual(
    ['2027-01-07', '2027-01-08', '2027-01-10'].map((date) => weekStartOf(date, FRIDAY)),
    ['2027-01-01', '2027-01-08', '2027-01-08'],
  );
  assert.deepEqual(
    ['2027-01-06', '2027-01-07'].map((date) => openingWeek(date, FRIDAY)),
    ['2027-01-01', '2027-01-08'],
  );
});

test('on a Sunday the plan opens on the coming week', () => {
  assert.equal(openingWeek('2027-01-02'), '2026-12-28');
  assert.equal(openingWeek('2027-01-03'), '2027-01-04');
  assert.equal(openingWeek('2027-01-04'), '2027-01-04');
});

test('only real days are dates', () => {
  assert.ok(isCalendarDate('2028-02-29'));
  for (const text of ['2027-02-29', '2027-1-4', '04/01/2027', '2027-01-04T00:00', null]) {
    assert.equal(isCalendarDate(text), false);
  }
});

test('a week names both months when it spans two', () => {
  assert.equal(formatWeek('2027-01-04'), '4 – 10 Jan');
  assert.equal(formatWeek('2026-12-28'), '28 Dec – 3 Jan');
});

test("London's clocks are followed on the days that they change", () => {
  assert.equal(londonInstant('2027-03-27', 8), '2027-03-27T08:00:00.000Z');
  assert.equal(londonInstant('2027-03-28', 8), '2027-03-28T07:00:00.000Z');
  assert.equal(londonInstant('2027-10-31', 8), '2027-10-31T08:00:00.000Z');
});
