import { addDays, today, weekStartOf } from '../../core/calendar.js';
import { ignoreOutage } from '../retailers/gateway.js';
import { linkedPartner } from '../retailers/links.js';
import { releaseHold } from '../slots/holds.js';
import { buildBasket } from './build.js';
import { findBasket, findOpenBaskets, retrying, saveBasket, withoutSlot } from './store.js';

/** Rematches current drafts at a newly linked partner. Any that is missed is rematched when built. */
export async function followRetailerChange(app, user) {
  const { partner } = await linkedPartner(app, user);
  const oldestWeek = weekStartOf(addDays(today(), -1));
  for (const { retailerId, weekStart } of await findOpenBaskets(app.db, user.id)) {
    if (retailerId === partner.id || weekStart < oldestWeek) continue;
    await buildBasket(app, user, partner, weekStart).catch(ignoreOutage);
  }
}

/** Gives up the slots of all the user's drafts, telling them why. */
export async function dropSlots(app, user, notice) {
  const holding = (await findOpenBaskets(app.db, user.id)).filter(({ slot }) => slot);
  for (const { id } of holding) {
    await retrying(async () => {
      const record = await findBasket(app.db, user.id, id);
      if (!record.open) return;
      await saveBasket(app.db, withoutSlot(record, notice));
      await releaseHold(app, record);
    });
  }
}
