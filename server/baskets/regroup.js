import { mapDecisions, withoutProducts } from '../../core/basket/decisions.js';
import { mealsById } from '../../core/basket/plannedMeals.js';
import { freeze } from '../../core/basket/sent.js';
import { addDays, weekStartOf } from '../../core/calendar.js';
import { groupBy } from '../../core/lists.js';
import { londonDate } from '../../core/london.js';
import { remembering } from '../../core/remember.js';
import { owned } from '../database/owned.js';
import { findOpenBaskets, newBasket, saveBasket, withContents } from './store.js';

// What becomes of a user's baskets when their weeks start on another day. `weekOf(date)` is the new week.

const withMostDays = (firstDay, weekOf) => weekOf(addDays(firstDay, 3));

async function moveOrders(trx, userId, weekOf) {
  const baskets = owned(trx, 'baskets', userId);
  for (const { id, firstDay } of await baskets
    .select()
    .select(['id', 'firstDay'])
    .where('open', '=', 0)
    .execute()) {
    const weekStart = withMostDays(firstDay, weekOf);
    await baskets
      .update((eb) => ({ weekStart, version: eb('version', '+', 1) }))
      .where('id', '=', id)
      .execute();
    await owned(trx, 'orders', userId).update({ weekStart }).where('basketId', '=', id).execute();
  }
}

/** A draft goes with its slot, or else to the week with most of its meals, or of its days. */
function homeOf({ weekStart, slot, contents }, weekOf) {
  const weeks = [weekOf(weekStart), weekOf(addDays(weekStart, 6))];
  const ofSlot = slot && weekOf(londonDate(slot.start));
  if (weeks.includes(ofSlot)) return ofSlot;
  const [early, late] = weeks.map(
    (week) => contents.meals.filter(({ date }) => weekOf(date) === week).length,
  );
  return early === late ? withMostDays(weekStart, weekOf) : weeks[Number(late > early)];
}

/** A draft in its new week, and the decisions about any of its meals that now fall in the other. */
function partsOf(draft, weekOf) {
  const home = homeOf(draft, weekOf);
  const meals = mealsById(draft.contents.meals);
  const weeksOf = new Map(
    draft.contents.needs.map(({ id, uses }) => [
      id,
      uses.map(({ entryId }) => weekOf(meals.get(entryId).date)),
    ]),
  );
  const other = [...weeksOf.values()].flat().find((week) => week !== home);
  const decisions = mapDecisions(draft.contents.decisions, (decision, id) => {
    if (!weeksOf.get(id)?.includes(other)) return {};
    // A quantity set by hand is bought once.
    return weeksOf.get(id).includes(home)
      ? { ...decision, byHand: null, countedProduct: null }
      : decision;
  });
  const moved = { ...draft, weekStart: home };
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
  const awaited = ({
    product,
    qty,
    original = product && { retailerId: other.retailerId, product, qty },
    ...extra
  }) => ({ ...extra, qty, product: null, original });
  return withContents(kept, {
    decisions: {
      ...(isSameShop ? decisions : withoutProducts(decisions)),
      ...kept.contents.decisions,
    },
    extras: [...kept.contents.extras, ...(isSameShop ? extras : extras.map(awaited))],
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
