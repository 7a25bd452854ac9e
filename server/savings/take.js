import { randomUUID } from 'node:crypto';
import { linesOf } from '../../core/basket/lines.js';
import { planChangeOf } from '../../core/basket/plannedMeals.js';
import { undoFor } from '../../core/basket/undo.js';
import { openBasketOf } from '../../core/basket/week.js';
import { billOf } from '../../core/spend/bill.js';
import { draftFrom } from '../baskets/build.js';
import { appliedAt, withProducts } from '../baskets/edit.js';
import { readWeek } from '../baskets/readWeek.js';
import { newBasket, retrying } from '../baskets/store.js';
import { owned } from '../database/owned.js';
import { ApiError } from '../errors.js';
import { removeEntry } from '../plans/entries.js';
import { findPublishedRecipe } from '../recipes/recipes.js';
import { linkedPartner } from '../retailers/links.js';
import { assertPricedBy } from '../slots/reserve.js';
import { now } from '../time.js';
import { commitDraft } from './commit.js';
import { addReceipt, receiptWithKey } from './receipts.js';

const totalOf = ({ contents, slot }) =>
  billOf(linesOf(contents).lines, slot, contents.deliveryTerms).totalPence;

/** A second basket would pay for a second delivery, so the unfinished order comes first. */
export function assertNoUnfinishedCheckout(baskets) {
  if (openBasketOf(baskets) || !baskets.some(({ status }) => status === 'submitted')) return;
  throw new ApiError(409, 'checkout_unfinished', "Finish or take back this week's order first.");
}

/** The meals that `changes` take out of the week, and those that take their places. */
async function mealChangesOf(db, meals, changes) {
  const removed = [];
  const added = [];
  for (const { entryId, recipeId } of changes) {
    const meal = meals.find((one) => one.id === entryId && !removed.includes(one));
    if (!meal) throw new ApiError(404, 'not_found', 'That meal is no longer in your week');
    removed.push(meal);
    if (!recipeId) continue;
    const recipe = await findPublishedRecipe(db, recipeId);
    if ([...meals, ...added].some((one) => one.recipeId === recipeId)) {
      throw new ApiError(409, 'already_planned', `${recipe.title} is already in your week`);
    }
    added.push({ ...meal, id: randomUUID(), recipeId, recipe, leftOut: false });
  }
  return { removed, added };
}

// Each new meal takes the place of another, so the week can't overfill.
async function changePlan(trx, userId, { removed, added }) {
  for (const { id } of removed) await removeEntry(trx, userId, id);
  for (const { id, recipeId, date, servings } of added) {
    await owned(trx, 'planEntries', userId)
      .insert({ id, recipeId, date, servings, createdAt: now(), changedAt: now() })
      .execute();
  }
}

async function takeOnce(app, user, saving, key) {
  const { weekStart, keepStale, label, slotId } = saving;
  const shop = await linkedPartner(app, user);
  const { records, meals } = await readWeek(app, user, weekStart);
  // Asked after the week was read, so that a copy which lands later makes this one's save stale.
  if (await receiptWithKey(app.db, user.id, key)) return;
  assertNoUnfinishedCheckout(records);

  const stored = openBasketOf(records) ?? newBasket(user.id, weekStart);
  const builtFor = (some) => draftFrom(app, shop.partner, stored, records, some);
  if (stored.contents) assertPricedBy(shop.partner, stored);
  const stands = stored.contents && (keepStale || !planChangeOf(stored.contents.meals, meals));
  const before = stands ? stored : await builtFor(meals);

  const { removed, added } = await mealChangesOf(app.db, meals, saving.meals);
  const kept = meals.filter((meal) => !removed.includes(meal));
  const rebuilt = removed.length > 0 ? await builtFor([...kept, ...added]) : before;
  const edits = await withProducts(shop.partner, saving.edits);
  const draft = { ...rebuilt, contents: await appliedAt(shop.partner, rebuilt.contents, edits) };

  await commitDraft(app, user, shop, { stored, draft, slotId }, async (trx, saved) => {
    await changePlan(trx, user.id, { removed, added });
    await addReceipt(trx, user.id, {
      ...{ id: randomUUID(), key, basketId: saved.id, label },
      changePence: totalOf(saved) - totalOf(before),
      undo: {
        edits: undoFor(rebuilt.contents, edits),
        removedIds: removed.map(({ id }) => id),
        addedIds: added.map(({ id }) => id),
        slotId: saved.slot?.id === before.slot?.id ? undefined : before.slot?.id,
      },
    });
  });
}

/**
 * Changes meals, rebuilds, edits lines and moves the slot, all or none, and builds the basket if the
 * week has only an estimate. A `key` that has been seen changes nothing.
 */
export const takeSaving = (app, user, saving, key = randomUUID()) =>
  retrying(() => takeOnce(app, user, saving, key));
