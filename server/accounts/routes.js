import { newPasswordSchema, profileChangesSchema } from '../../core/validation/account.js';
import { dropSlots, followWeekStart } from '../baskets/follow.js';
import { eraseTraces } from '../database/eraseTraces.js';
import { ApiError } from '../errors.js';
import { revokeToken } from '../retailers/linking.js';
import { currentLink } from '../retailers/links.js';
import { limitPasswordGuesses } from './limits.js';
import { changePassword } from './passwords.js';
import signInRoutes from './signInRoutes.js';
import { issueTokens, signedOut } from './tokens.js';
import { deleteUser, updateProfile } from './users.js';

export default async function accountRoutes(app) {
  const { db } = app;
  const passwordAttempt = limitPasswordGuesses(app);

  app.register(signInRoutes);

  app.get('/me', { schema: { summary: 'The signed-in user' } }, async (request) => request.user);

  app.patch(
    '/me',
    { schema: { summary: 'Change settings', body: profileChangesSchema } },
    async (request) => {
      const save = (trx) => updateProfile(trx, request.user, request.body);
      const user = await ('weekStartsOn' in request.body
        ? followWeekStart(app, request.user, save)
        : save(db));
      if (!user) throw signedOut();
      if (user.postcode !== request.user.postcode) {
        await dropSlots(app, user, 'Your postcode changed, so choose a new delivery slot.');
      }
      return { ...request.user, ...user };
    },
  );

  app.put(
    '/me/password',
    { schema: { summary: 'Set a password and sign other devices out', body: newPasswordSchema } },
    async (request) => {
      const changed = await passwordAttempt(request, () =>
        changePassword(db, request.sessionId, request.body),
      );
      // Not a 401, which would make the app refresh its tokens.
      if (!changed) throw new ApiError(403, 'wrong_password', 'Your current password is wrong');
      return issueTokens(app, changed.user, changed.session);
    },
  );

  app.delete(
    '/account',
    { schema: { summary: 'Delete the account and everything it owns' } },
    async (request, reply) => {
      await dropSlots(app, request.user, null);
      const link = await currentLink(app, request.user);
      await deleteUser(db, request.user);
      if (link) await revokeToken(app, link);
      await eraseTraces(db).catch((err) => request.log.error({ err }, 'erase_failed'));
      return reply.code(204).send();
    },
  );
}
