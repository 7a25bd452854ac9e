import { after, before, describe } from 'node:test';
import { SAMPLE_PARTNERS } from '../../samples/partners.js';
import { partnerContract } from '../../testing/partnerContract.js';
import { startTestServer } from '../../testing/server.js';
import { decide } from '../../testing/shopper.js';
import { switchesFor } from '../../testing/switches.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const press = (path, decision) => decide(new URL(path, server.url), decision);

for (const { id, name } of SAMPLE_PARTNERS) {
  describe(`${name} keeps the partner contract`, () => {
    partnerContract(() => ({
      partner: server.app.partners.get(id),
      postcode: 'SW1A 1AA',
      newShopperId: async () => (await server.signUp()).id,
      allow: async (path) => (await press(path, 'allow')).headers.get('location'),
      decide: press,
      fillSlot: switchesFor(server, id).takeSlot,
      expireHolds: switchesFor(server, id).withdrawHolds,
    }));
  });
}
