import assert from 'node:assert/strict';
import { it } from 'node:test';
import { PartnerRefusal, guard } from './gateway.js';

const UNAVAILABLE = { status: 502, code: 'retailer_unavailable' };
const partnerWith = (search) => guard({ name: 'Corner', search }, 4000);

it("maps a partner's refusals, and hides the detail of any other error", async () => {
  const failing = (error) => partnerWith(() => Promise.reject(error)).search();
  await assert.rejects(failing(new PartnerRefusal('link_expired')), { status: 401 });
  await assert.rejects(failing(new PartnerRefusal('slot_taken')), {
    status: 409,
    message: 'That slot was just taken',
  });
  await assert.rejects(failing(new Error('key abc was rejected')), {
    ...UNAVAILABLE,
    message: "Corner isn't answering right now. Try again in a moment.",
  });
});

it('gives up on a silent call and aborts it', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
  let signal;
  const call = partnerWith((_, options) => new Promise(() => ({ signal } = options))).search();
  t.mock.timers.tick(3999);
  assert.equal(signal.aborted, false);
  t.mock.timers.tick(1);
  await assert.rejects(call, UNAVAILABLE);
  assert.equal(signal.aborted, true);
});

it("shares a request's time between its calls, and starts none after it", async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
  const search = t.mock.fn(() => new Promise((resolve) => setTimeout(resolve, 3000, 'found')));
  const partner = partnerWith(search).within(2);
  const callFor = (ms) => {
    const call = partner.search();
    t.mock.timers.tick(ms);
    return call;
  };
  assert.equal(await callFor(3000), 'found');
  assert.equal(await callFor(3000), 'found');
  await assert.rejects(callFor(2000), UNAVAILABLE);
  await assert.rejects(callFor(0), UNAVAILABLE);
  assert.equal(search.mock.callCount(), 3);
});
