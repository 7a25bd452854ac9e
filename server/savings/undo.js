import { daysOfWeek } from '../../core/calendar.js';
import { unique } from '../../core/lists.js';
import { draftFrom } from '../baskets/build.js';
import { appliedAt } from '../baskets/edit.js';
import { repriced } from '../baskets/prices.js';
import { assertEditable, findBasket, findWeekBaskets, retrying } from '../baskets/store.js';
import { ApiError } from '../errors.js';
import { inDays, removeEntry, restoreEntry, selectEveryEntry, toEntry } from '../plans/entries.js';
import { loadWeekMeals } from '../plans/weekMeals.js';
import { selectWhole, toRecipe } from '../recipes/rows.js';
import { linkedPartner } from '../retailers/links.js';
import { assertPricedBy } from '../slots/reserve.js';
import { commitDraft } from './commit.js';
import { findReceipt, markUndone } from './receipts.js';

/** A decision outlives its need, so it is taken back also where a later saving has dropped the meal. */
async function withEditsUndone(partner, contents, edits) {
  const present = new Set([...contents.needs, ...contents.extras].map(({ id }) => id));
  const absent = unique(edits.flatMap((edit) => edit.itemIds))
    .filter((id) => !present.has(id))
    .map((id) => ({ id, term: '', uses: [], amounts: [] }));
  const undone = await appliedAt(
    partner,
    { ...contents, needs: [...contents.needs, ...absent] },
    edits,
  );
  return { ...undone, needs: contents.needs };
}

/** The week's meals with a saving's changes taken back. */
async function mealsWithout(db, { userId, weekStart }, { removedIds, addedIds }) {
  const meals = await loadWeekMeals(db, userId, weekStart);
  // Otherwise the day would end up with two dinners.
  if (!addedIds.every((id) => meals.some((meal) => meal.id === id))) {
    throw new ApiError(409, 'meal_changed', 'That dinner has changed again. Undo that first.');
  }
  const rows = await inDays(selectWhole(selectEveryEntry(db, userId)), daysOfWeek(weekStart))
    .where('planEntries.id', 'in', removedIds)
    .execute();
  return [
    ...meals.filter(({ id }) => !addedIds.includes(id) && !removedIds.includes(id)),
    ...rows.map((row) => toEntry(row, toRecipe)),
  ];
}

async function undoOnce(app, user, { id, basketId }) {
  const stored = await findBasket(app.db, user.id, basketId);
  // Read after the basket, so that a copy which lands later makes this one's save stale.
  const receipt = await findReceipt(app.db, user.id, id);
  if (receipt.undoneAt) return;
  assertEditable(stored);
  const shop = await linkedPartner(app, user);
  assertPricedBy(shop.partner, stored);

  const { edits, removedIds, addedIds, slotId } = receipt.undo;
  const contents = await withEditsUndone(shop.partner, stored.contents, edits);
  let { record: draft } = await repriced(shop.partner, { ...stored, contents });
  if (removedIds.length > 0) {
    const records = await findWeekBaskets(app.db, user.id, stored.weekStart);
    draft = await draftFrom(
      app,
      shop.partner,
      draft,
      records,
      await mealsWithout(app.db, stored, receipt.undo),
    );
  }

  await commitDraft(app, user, shop, { stored, draft, slotId }, async (trx) => {
    for (const entryId of addedIds) await removeEntry(trx, user.id, entryId);
    for (const entryId of removedIds) await restoreEntry(trx, user.id, entryId);
    await markUndone(trx, user.id, id);
  });
}

/** Takes back one saving, all or none, and leaves the others. A second time, it changes nothing. */
export const undoSaving = (app, user, receipt) => retrying(() => undoOnce(app, user, receipt));
