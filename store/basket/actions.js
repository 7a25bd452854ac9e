import { client } from '../../api/client';
import { isOnline } from '../../api/connectivity';
import { BASKET_OFFLINE } from '../../api/errors';
import { undoFor } from '../../core/basket/undo.js';
import { openBasketOf } from '../../core/basket/week.js';
import { planSettled } from '../plan';
import { serverApi } from '../serverApi';
import { draftEdits } from './draftEdits';
import { selectDraft, selectWeekStart } from './selectors';
import { basketLoaded, crossedOffFolded, weekLoaded, weekViewed } from './slice';

async function shop(request) {
  return (await client.request({ ...request, shopping: true })).data;
}

/** Waits its turn behind the edits, so that no reply is stale. Offline it fails at once. */
const whenOnline = (task) =>
  isOnline() ? draftEdits.inOrder(task) : Promise.reject(BASKET_OFFLINE);

export const viewWeek = weekViewed;

export const syncWeek = (weekStart) => (dispatch, getState) =>
  whenOnline(async () => {
    const notedChanges = () =>
      openBasketOf(getState().baskets.weeks[weekStart] ?? [])?.priceChanges;
    const { items, household } = await shop({ url: '/baskets', params: { weekStart } });
    const before = notedChanges();
    dispatch(weekLoaded({ weekStart, baskets: items, household }));
    // Prices fetched a moment earlier may predate the change that this read has found.
    if (notedChanges()?.length > 0 && notedChanges() !== before) {
      dispatch(serverApi.util.invalidateTags(['Prices']));
    }
  });

const changeBasket = (request) => (dispatch) =>
  whenOnline(async () => {
    await planSettled();
    const basket = await shop({ method: 'post', ...request });
    dispatch(basketLoaded(basket));
    return basket;
  });

export const buildBasket = (weekStart) => async (dispatch) => {
  const basket = await dispatch(changeBasket({ url: '/baskets/build', data: { weekStart } }));
  dispatch(crossedOffFolded());
  return basket;
};

export const reserveSlot = (basketId, slotId) =>
  changeBasket({ url: `/slots/${encodeURIComponent(slotId)}/reserve`, data: { basketId } });

export const giveUpSlot = (basketId) =>
  changeBasket({ method: 'delete', url: `/baskets/${basketId}/slot` });

/** Sends the total and the slot that the user saw. Whatever the answer, the week is then read again. */
export const submitBasket =
  ({ id, weekStart, totalPence, slot }, keepStale) =>
  (dispatch) =>
    whenOnline(async () => {
      try {
        const data = { expectedTotalPence: totalPence, expectedSlotId: slot?.id, keepStale };
        return await shop({ method: 'post', url: `/baskets/${id}/submit`, data });
      } catch (error) {
        if (error.details?.basket) dispatch(basketLoaded(error.details.basket));
        throw error;
      } finally {
        dispatch(syncWeek(weekStart)).catch(() => {});
      }
    });

/** Withdraws an order whose checkout is unfinished, which makes its basket a draft again. */
export const takeBackOrder = (orderId) => async (dispatch) => {
  const { basket } = await whenOnline(() =>
    shop({ method: 'post', url: `/orders/${orderId}/cancel` }),
  );
  dispatch(viewWeek(basket.weekStart));
  await dispatch(syncWeek(basket.weekStart));
};

/**
 * Shows edits to a week's draft at once, then sends them. Answers `{undo, saved}`: the edits that take
 * these back, and a promise that rejects if they were rolled back. Its error's `unsent` holds the
 * `edits` and `key` to try again with, as `retryKey`. Throws, changing nothing, if they can't be made.
 * With `crossesOff`, the lines that they put aside stay in place for now.
 */
export const editDraft =
  (weekStart, edits, { retryKey, crossesOff } = {}) =>
  (dispatch, getState) => {
    if (!isOnline()) throw BASKET_OFFLINE;
    // Undo and Retry can come after the user has moved on, and take them back to see the change.
    if (weekStart !== selectWeekStart(getState())) dispatch(viewWeek(weekStart));
    const draft = selectDraft(getState());
    if (!draft) throw { code: 'basket_locked', message: 'This week has no basket to change' };
    const undo = undoFor(draft, edits);

    const tap = { basketId: draft.id, weekStart, edits, crossesOff };
    const saved = dispatch(
      draftEdits.make({ ...tap, key: retryKey, retried: Boolean(retryKey) }),
    ).catch(({ edits: taps, ...error }) => {
      // A refusal may mean that the basket changed elsewhere, and a lost reply that the edit landed.
      dispatch(syncWeek(weekStart)).catch(() => {});
      throw { ...error, unsent: { edits: taps.flatMap((one) => one.edits), key: taps[0].key } };
    });
    return { undo, saved };
  };
