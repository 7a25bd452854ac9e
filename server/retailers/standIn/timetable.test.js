import assert from 'node:assert/strict';
import { it } from 'node:test';
import { londonDate, londonTime } from '../../../core/london.js';
import { timetable } from './timetable.js';

const shop = { id: 'shop', slotPricesPence: [100, 250, 350, 500] };

for (const now of ['2027-03-25T23:30:00Z', '2027-06-07T23:30:00Z', '2027-10-28T02:00:00Z']) {
  it(`keeps London hours for the 7 days after ${now}`, () => {
    const slots = timetable(shop, Date.parse(now));
    assert.equal(new Set(slots.map((slot) => londonDate(slot.start))).size, 7);
    assert.deepEqual(
      [...new Set(slots.map((slot) => londonTime(slot.start)))],
      ['08:00', '10:00', '12:00', '14:00', '16:00', '18:00', '20:00'],
    );
    assert.deepEqual(new Set(slots.map((slot) => slot.pricePence)), new Set(shop.slotPricesPence));
  });
}

it('offers nothing at short notice, and keeps ids and prices as time passes', () => {
  const noon = timetable(shop, Date.parse('2027-01-06T12:00:00Z'));
  assert.equal(noon[0].start, '2027-01-06T16:00:00.000Z');
  const [next] = timetable(shop, Date.parse('2027-01-06T13:30:00Z'));
  assert.deepEqual(next, noon[1]);
});
