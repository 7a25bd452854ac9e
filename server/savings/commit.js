import { findWeekBaskets, saveBasket } from '../baskets/store.js';
import { inTransaction, lockUser } from '../database/transactions.js';
import { ApiError, notFound } from '../errors.js';
import { assertWeekStart } from '../plans/weeks.js';
import { asShopper } from '../retailers/links.js';
import { releaseHold } from '../slots/holds.js';
import { assertWorthDelivering } from '../slots/reserve.js';

/** Gives back each of some slots that none of the week's baskets has ended up with. */
async function releaseUnused(app, { userId, weekStart }, held) {
  const baskets = await findWeekBaskets(app.db, userId, weekStart);
  const isInUse = ({ holdRef }) => baskets.some(({ slot }) => slot?.holdRef === holdRef);
  for (const hold of held.filter(({ slot }) => slot && !isInUse(slot))) {
    await releaseHold(app, hold);
  }
}

/**
 * Stores `draft` in place of `stored`, moved to `slotId` if that is given, in one transaction with
 * whatever `alsoWrite(trx, saved)` does. The partner is asked first, so its failure changes nothing.
 */
export async function commitDraft(app, user, { partner, link }, change, alsoWrite) {
  const { stored, draft, slotId } = change;
  if (slotId) await assertWorthDelivering(app, draft);
  const newSlot =
    slotId &&
    (await asShopper(app, link, (token) =>
      partner.holdSlot({ token, slotId, postcode: user.postcode }),
    ));
  try {
    await inTransaction(app.db, async (trx) => {
      const current = await lockUser(trx, user.id);
      if (!current) throw notFound('account');
      // A new draft has no version to show that the user's weeks were regrouped meanwhile.
      if (draft.version === 0) assertWeekStart(current, draft.weekStart);
      if (newSlot && current.postcode !== user.postcode) {
        throw new ApiError(409, 'postcode_changed', 'Your postcode changed, so nothing was done.');
      }
      const slot = newSlot || draft.slot;
      const contents = newSlot ? { ...draft.contents, slotNotice: null } : draft.contents;
      await alsoWrite(trx, await saveBasket(trx, { ...draft, status: 'draft', slot, contents }));
    });
  } finally {
    await releaseUnused(app, draft, [stored, { retailerId: partner.id, slot: newSlot }]);
  }
}
