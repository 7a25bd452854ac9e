import { loadWeekMeals } from '../plans/weekMeals.js';
import { ignoreOutage } from '../retailers/gateway.js';
import { currentLink } from '../retailers/links.js';
import { loadHousehold } from './household.js';
import { repricedWithNote } from './prices.js';
import { findWeekBaskets, retrying, saveBasket } from './store.js';

async function atCurrentPrices(db, partner, record) {
  if (!record.open || record.retailerId !== partner?.id) return record;
  const current = (await repricedWithNote(partner, record).catch(ignoreOutage)) ?? record;
  return current === record ? record : saveBasket(db, current);
}

/**
 * A week's baskets, meals and household. Its draft takes the shop's current prices, so that every
 * screen has one total. A partner that doesn't answer leaves the prices as they were.
 */
export async function readWeek(app, user, weekStart) {
  const { db } = app;
  const link = await currentLink(app, user);
  const partner = link && app.partners.get(link.retailerId).within(1);
  const records = await retrying(async () => {
    const stored = await findWeekBaskets(db, user.id, weekStart);
    return Promise.all(stored.map((record) => atCurrentPrices(db, partner, record)));
  });
  const meals = await loadWeekMeals(db, user.id, weekStart);
  const household =
    (await loadHousehold(db, records, meals, partner).catch(ignoreOutage)) ??
    (await loadHousehold(db, records, meals, null));
  return { records, meals, household };
}
