import { openBasketOf } from '../../core/basket/week.js';
import { loadHousehold } from '../household/household.js';
import { loadWeekMeals } from '../plans/weekMeals.js';
import { giveWay } from '../http/turns.js';
import { ignoreOutage } from '../retailers/gateway.js';
import { currentLink } from '../retailers/links.js';
import { repriced, withNote } from './prices.js';
import { withCurrentHousehold } from './recheck.js';
import { findWeekBaskets, retrying, saveBasket } from './store.js';

async function upToDate(app, week, partner) {
  await giveWay();
  const household = await loadHousehold(app, week, partner);
  const draft = openBasketOf(week.records);
  if (!partner || draft?.retailerId !== partner.id) return { ...week, household };

  await giveWay();
  const priced = withNote(await repriced(partner, draft));
  const current = withNote(await withCurrentHousehold(partner, priced, { ...week, household }));
  const saved = current === draft ? draft : await saveBasket(app.db, current);
  return { ...week, household, records: week.records.map((one) => (one === draft ? saved : one)) };
}

/**
 * A week's `records`, `meals` and `household`. Its draft takes the shop's current prices, so that every
 * screen has one total, and the household as it now is. A partner that doesn't answer leaves it as it was.
 */
export async function readWeek(app, user, weekStart) {
  const link = await currentLink(app, user);
  const partner = link && app.partners.get(link.retailerId).within(2);
  return retrying(async () => {
    const week = await loadWeek(app.db, user.id, weekStart);
    return (await upToDate(app, week, partner).catch(ignoreOutage)) ?? upToDate(app, week, null);
  });
}

export const loadWeek = async (db, userId, weekStart) => ({
  userId,
  weekStart,
  records: await findWeekBaskets(db, userId, weekStart),
  meals: await loadWeekMeals(db, userId, weekStart),
});
