import { openBasketOf, orderedPenceOf } from '../../core/basket/week.js';
import { londonDate } from '../../core/london.js';
import { boughtExtras } from '../../core/savings/offers.js';
import { wayBack } from '../../core/savings/wayBack.js';
import { costOf } from '../../core/spend/bill.js';
import { penceToSave } from '../../core/spend/standing.js';
import { estimateWeek, summarise } from '../../core/spend/summary.js';
import { giveWay } from '../http/turns.js';
import { publishedRecipes, weekPricedWith } from '../recipes/pricing.js';
import { equivalentsOf } from '../retailers/equivalents.js';
import { ignoreOutage } from '../retailers/gateway.js';
import { asShopper, linkedPartner } from '../retailers/links.js';
import { assertPricedBy } from '../slots/reserve.js';
import { assertNoUnfinishedCheckout } from './take.js';

const MOST_EXTRAS_COMPARED = 30;

async function equivalentsFor(partner, figures) {
  const dearest = boughtExtras(figures)
    .sort((a, b) => costOf(b) - costOf(a))
    .slice(0, MOST_EXTRAS_COMPARED);
  const found = new Map();
  for (const { id, productId } of dearest) {
    await giveWay();
    const { product } = figures.extras.find((extra) => extra.id === id);
    found.set(productId, await equivalentsOf(partner, product));
  }
  return found;
}

/** The shop's slots, or null if it won't say, which is no reason to hold back the other savings. */
const slotsFor = (app, user, { partner, link }) =>
  asShopper(app, link, (token) => partner.slots({ token, postcode: user.postcode })).catch(
    (error) => {
      if (error.code !== 'link_expired') ignoreOutage(error);
      return null;
    },
  );

/**
 * The week's way back under the user's limit, as core's `wayBack` gives it. With `keepStale` it is for
 * the draft as it stands, even if the plan has moved on, and leaves the meals alone.
 */
export async function offersFor(app, user, { weekStart, keepStale }) {
  const shop = await linkedPartner(app, user);
  const recipes = await publishedRecipes(app.db);
  const week = await weekPricedWith(app, user, weekStart, recipes);
  assertNoUnfinishedCheckout(week.baskets);
  const draft = openBasketOf(week.baskets);
  if (draft) assertPricedBy(shop.partner, draft);

  await giveWay();
  const keepMeals = Boolean(keepStale && draft);
  const figures = keepMeals
    ? summarise(draft, draft.slot, orderedPenceOf(week.baskets))
    : estimateWeek(week);
  const limitPence = user.spendLimitPence;
  const standing = {
    totalPence: figures.totalPence,
    toSavePence: penceToSave(figures, limitPence),
  };
  if (standing.toSavePence === 0) return { ...standing, offers: [], fix: null };

  const slots = figures.slot ? await slotsFor(app, user, shop) : [];
  const found = await wayBack(figures, {
    ...{ week, keepMeals, recipes, limitPence, pause: giveWay },
    diets: user.dietDefaults,
    today: londonDate(Date.now()),
    slots: slots ?? [],
    equivalents: await equivalentsFor(shop.partner, figures),
  });
  return { ...standing, ...found, slotsUnchecked: slots === null };
}
