import { addDays, today } from '../../core/calendar.js';
import { lockUser } from '../database/transactions.js';
import { ignoreOutage } from '../retailers/gateway.js';
import { currentLink } from '../retailers/links.js';
import { releaseHold } from '../slots/holds.js';
import { buildBasket } from './build.js';
import { regroupWeeks } from './regroup.js';
import { findBasket, listOpenBaskets, retrying, saveBasket, withoutSlot } from './store.js';

/** Rebuilds the current drafts that `needsIt(draft, partner)`. Any that is missed shows as out of date. */
async function rebuildDrafts(app, user, needsIt) {
  const link = await currentLink(app, user);
  if (!link) return;
  const partner = app.partners.get(link.retailerId).within(2);
  for (const draft of await listOpenBaskets(app.db, user.id)) {
    if (draft.weekStart < addDays(today(), -7) || !needsIt(draft, partner)) continue;
    await buildBasket(app, user, partner, draft.weekStart).catch((error) => {
      if (error.code !== 'week_full') ignoreOutage(error);
    });
  }
}

export const followRetailerChange = (app, user) =>
  rebuildDrafts(app, user, (draft, partner) => draft.retailerId !== partner.id);

/** Runs `save(trx)`, which may change the user's first day of the week, and moves their baskets with it. */
export async function followWeekStart(app, { id }, save) {
  const { user, givenUp } = await retrying(() =>
    app.db.transaction().execute(async (trx) => {
      const before = await lockUser(trx, id);
      const saved = await save(trx);
      const isChanged = saved && saved.weekStartsOn !== before.weekStartsOn;
      return {
        user: saved,
        givenUp: isChanged && (await regroupWeeks(trx, id, saved.weekStartsOn)),
      };
    }),
  );
  if (!givenUp) return user;
  await Promise.all(givenUp.map((draft) => releaseHold(app, draft)));
  await rebuildDrafts(app, user, () => true);
  return user;
}

/** Gives up the slots of all the user's drafts, telling them why. */
export async function dropSlots(app, user, notice) {
  const holding = (await listOpenBaskets(app.db, user.id)).filter(({ slot }) => slot);
  for (const { id } of holding) {
    await retrying(async () => {
      const record = await findBasket(app.db, user.id, id);
      if (!record.open || !record.slot) return;
      await saveBasket(app.db, withoutSlot(record, notice));
      await releaseHold(app, record);
    });
  }
}
