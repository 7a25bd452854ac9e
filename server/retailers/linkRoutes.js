import { z } from 'zod';
import { postcodeSchema } from '../../core/validation/account.js';
import { updateProfile } from '../accounts/users.js';
import { dropSlots, followRetailerChange } from '../baskets/follow.js';
import { wholeList } from '../http/schemas.js';
import { finishLinking, startLinking, unlink } from './linking.js';
import { currentLink, presentLink } from './links.js';
import { originOf } from './origin.js';
import { findPartner } from './partners.js';

const text = z.string().min(1).max(2000);
const retailer = z.object({ retailerId: text });
// A postcode given here stands in for the user's, and is saved only once the link is made.
const choice = retailer.extend({ postcode: postcodeSchema.optional() });
const startBody = choice.extend({ redirectUri: text.nullish() });
const finishBody = choice.extend({ code: text, state: text });

const shopperOf = ({ user, body }) => ({ ...user, postcode: body.postcode ?? user.postcode });

export default async function linkRoutes(app) {
  app.get('/retailer-links', { schema: { summary: 'The current link' } }, async ({ user }) => {
    const link = await currentLink(app, user);
    return wholeList(link ? [presentLink(app, user, link)] : []);
  });

  app.post(
    '/retailer-links/start',
    { schema: { summary: "Begin a partner's sign-in", body: startBody } },
    async (request) => {
      const { retailerId, redirectUri } = request.body;
      const signInUrl = await startLinking(app, shopperOf(request), findPartner(app, retailerId), {
        redirectUri,
        origin: originOf(request),
      });
      return { signInUrl };
    },
  );

  app.post(
    '/retailer-links',
    { schema: { summary: "Finish a partner's sign-in", body: finishBody } },
    async (request) => {
      const { body } = request;
      const user = shopperOf(request);
      const link = await finishLinking(app, user, findPartner(app, body.retailerId), body);
      if (user.postcode !== request.user.postcode) {
        await updateProfile(app.db, user, { postcode: user.postcode });
        await dropSlots(app, user, 'Your postcode changed, so choose a new delivery slot.');
      }
      await followRetailerChange(app, user);
      return presentLink(app, user, link);
    },
  );

  app.delete(
    '/retailer-links/:retailerId',
    { schema: { summary: 'Unlink a partner', params: retailer } },
    async ({ user, params }, reply) => {
      await unlink(app, user, params.retailerId);
      await dropSlots(app, user, 'You unlinked the supermarket, so choose a new delivery slot.');
      return reply.code(204).send();
    },
  );
}
