import { withoutProducts } from '../../core/basket/decisions.js';
import { joinExtras, originalOf } from '../../core/basket/extras.js';
import { freeze } from '../../core/basket/sent.js';
import { joinDecisions, splitDecisions } from '../../core/basket/splitDecisions.js';
import { addDays, weekStartOf } from '../../core/calendar.js';
import { groupBy } from '../../core/lists.js';
import { londonDate } from '../../core/london.js';
import { remembering } from '../../core/remember.js';
import { owned } from '../database/owned.js';
import { retireReceipts } from '../savings/receipts.js';
import { findOpenBaskets, newBasket, saveBasket, withContents } from './store.js';

// What becomes of a user's baskets when their weeks start on another day. `weekOf(date)` is the new week.

const weeksAcross = (firstDay, weekOf) => [weekOf(firstDay), weekOf(addDays(firstDay, 6))];

/** Of the two weeks that share the seven days from `firstDay`, the one with most `meals`, or else most days. */
function withMostMeals(firstDay, meals, weekOf) {
  const weeks = weeksAcross(firstDay, weekOf);
  const [early, late] = weeks.map((week) => meals.filter(({ date }) => weekOf(date) === week));
  if (early.length === late.length) return weekOf(addDays(firstDay, 3));
  return weeks[Number(late.length > early.length)];
}

async function moveOrders(trx, userId, weekOf) {
  const baskets = owned(trx, 'baskets', userId);
  const orders = await baskets.select().select(['id', 'firstDay']).where('open', '=', 0).execute();
  // The plan stands in for each order's own list of meals, which would mean reading years of baskets.
  const planned = await owned(trx, 'planEntries', userId)
    .select()
    .select('date')
    .where('removedAt', 'is', null)
    .execute();
  const mealsOn = groupBy(planned, ({ date }) => date);
  for (const { id, firstDay } of orders) {
    const meals = [0, 1, 2, 3, 4, 5, 6].flatMap((day) => mealsOn.get(addDays(firstDay, day)) ?? []);
    const weekStart = withMostMeals(firstDay, meals, weekOf);
    await baskets
      .update((eb) => ({ weekStart, version: eb('version', '+', 1) }))
      .where('id', '=', id)
      .execute();
    await owned(trx, 'orders', userId).update({ weekStart }).where('basketId', '=', id).execute();
  }
}

/** A draft goes with its slot, or else to the week with most of its meals, or of its days. */
function homeOf({ weekStart, slot, contents }, weekOf) {
  const ofSlot = slot && weekOf(londonDate(slot.start));
  return weeksAcross(weekStart, weekOf).includes(ofSlot)
    ? ofSlot
    : withMostMeals(weekStart, contents.meals, weekOf);
}

/** A draft in its new week, and the decisions about any of its meals that now fall in the other. */
function partsOf(draft, weekOf) {
  const home = homeOf(draft, weekOf);
  const other = draft.contents.meals.map(({ date }) => weekOf(date)).find((week) => week !== home);
  const [staying, decisions] = splitDecisions(draft.contents, ({ date }) => weekOf(date) === home);
  const moved = { ...withContents(draft, { decisions: staying }), weekStart: home };
  if (Object.keys(decisions).length === 0) return [moved];
  const spare = {
    ...newBasket(draft.userId, other),
    retailerId: draft.retailerId,
    status: 'draft',
  };
  return [
    moved,
    { ...spare, contents: { ...draft.contents, decisions, extras: [], priceChanges: [] } },
  ];
}

function joined(kept, other) {
  const isSameShop = other.retailerId === kept.retailerId;
  const { decisions, extras } = other.contents;
  // An extra from another shop is sought again at the next build.
  const awaited = (extra) => ({
    ...extra,
    product: null,
    original: originalOf(extra, other.retailerId),
  });
  return withContents(kept, {
    decisions: joinDecisions(
      kept.contents.decisions,
      isSameShop ? decisions : withoutProducts(decisions),
    ),
    extras: joinExtras(kept.contents.extras, isSameShop ? extras : extras.map(awaited)),
  });
}

/**
 * Moves the user's baskets into weeks that start on `weekStartsOn`. Drafts that meet become one.
 * Answers with those that were given up, whose slots the caller must release.
 */
export async function regroupWeeks(trx, userId, weekStartsOn) {
  const weekOf = remembering((date) => weekStartOf(date, weekStartsOn), Infinity);
  await moveOrders(trx, userId, weekOf);

  const parts = (await findOpenBaskets(trx, userId)).flatMap((draft) => partsOf(draft, weekOf));
  if (parts.length > 0)
    await retireReceipts(
      trx,
      userId,
      parts.map(({ id }) => id),
    );
  const givenUp = [];
  for (const meeting of groupBy(parts, (part) => part.weekStart).values()) {
    const [kept, ...others] = meeting.toSorted(
      (a, b) => Boolean(b.slot) - Boolean(a.slot) || b.version - a.version,
    );
    for (const other of others.filter(({ version }) => version > 0)) {
      await saveBasket(trx, {
        ...other,
        ...freeze(other.contents, null),
        slot: null,
        open: false,
        status: 'failed',
      });
      givenUp.push(other);
    }
    await saveBasket(trx, { ...others.reduce(joined, kept), firstDay: kept.weekStart });
  }
  return givenUp;
}
