import { z } from 'zod';
import { presentBasket } from '../baskets/present.js';
import { idParams, wholeList } from '../http/schemas.js';
import { asShopper, linkedPartner } from '../retailers/links.js';
import { giveUpSlot, reserveSlot } from './reserve.js';

const reserveBody = z.object({ basketId: z.string() });

export default async function slotRoutes(app) {
  app.get('/slots', { schema: { summary: 'Slots for the next 7 days' } }, async ({ user }) => {
    const { partner, link } = await linkedPartner(app, user);
    const slots = await asShopper(app, link, (token) =>
      partner.slots({ token, postcode: user.postcode }),
    );
    const items = slots.map((slot) => ({ ...slot, retailerId: partner.id }));
    return { ...wholeList(items), deliveryTerms: partner.deliveryTerms };
  });

  app.post(
    '/slots/:id/reserve',
    { schema: { summary: 'Hold a slot for a basket', params: idParams, body: reserveBody } },
    async ({ user, params, body }) =>
      presentBasket(app.db, await reserveSlot(app, user, body.basketId, params.id)),
  );

  app.delete(
    '/baskets/:id/slot',
    { schema: { summary: "Release a basket's slot", params: idParams } },
    async ({ user, params }) => presentBasket(app.db, await giveUpSlot(app, user, params.id)),
  );
}
