import { nanoid } from '@reduxjs/toolkit';
import { client } from '../../api/client';
import { isOnline } from '../../api/connectivity';
import { BASKET_OFFLINE } from '../../api/errors';
import { createQueue } from '../../api/queue';
import { expandItems } from '../../core/basket/briefItems.js';
import { asSent, undoFor } from '../../core/basket/edits.js';
import { today } from '../../core/calendar.js';

import { planSettled } from '../plan';
import { selectDraft, selectWeekStart } from './selectors';
import { basketLoaded, editsMade, editsSettled, weekLoaded, weekViewed } from './slice';

const MAX_BATCH = 50;

// One call at a time, in the order of the taps, so the latest intent wins and no reply is stale.
const inOrder = createQueue();

async function shop(request) {
  return (await client.request({ ...request, shopping: true })).data;
}

/** Offline this fails at once, rather than when its turn comes. */
const whenOnline = (task) => (isOnline() ? inOrder(task) : Promise.reject(BASKET_OFFLINE));

export const viewWeek = (weekStart) => weekViewed({ weekStart, on: today() });

async function fetchWeek(dispatch, weekStart) {
  const { items } = await shop({ url: '/baskets', params: { weekStart } });
  dispatch(weekLoaded({ weekStart, baskets: items }));
}

export const syncWeek = (weekStart) => (dispatch) =>
  whenOnline(() => fetchWeek(dispatch, weekStart));

const changeBasket = (request) => (dispatch) =>
  whenOnline(async () => {
    await planSettled();
    const basket = await shop({ method: 'post', ...request });
    dispatch(basketLoaded(basket));
    return basket;
  });

export const buildBasket = (weekStart) =>
  changeBasket({ url: '/baskets/build', data: { weekStart } });

export const reserveSlot = (basketId, slotId) =>
  changeBasket({ url: `/slots/${encodeURIComponent(slotId)}/reserve`, data: { basketId } });

/** Sends the total that the user saw. Whatever the answer, the week is then read again. */
export const submitBasket =
  ({ id, weekStart, totalPence }, keepStale) =>
  (dispatch) =>
    whenOnline(async () => {
      try {
        const data = { expectedTotalPence: totalPence, keepStale };
        return await shop({ method: 'post', url: `/baskets/${id}/submit`, data });
      } catch (error) {
        if (error.details?.basket) dispatch(basketLoaded(error.details.basket));
        throw error;
      } finally {
        dispatch(syncWeek(weekStart)).catch(() => {});
      }
    });

/**
 * Taps that queued up behind a slow reply go together. One that names a product goes alone, since
 * the supermarket may refuse it, and so does a retry, whose key the server may already know.
 */
function nextBatch([first, ...rest]) {
  const travelsAlone = ({ basketId, edits, retried }) =>
    retried || basketId !== first.basketId || edits.some((edit) => edit.product);
  if (travelsAlone(first)) return [first];
  const end = rest.findIndex(travelsAlone);
  return [first, ...rest.slice(0, end < 0 ? undefined : end)].slice(0, MAX_BATCH);
}

async function sendPending(dispatch, { pending, weeks }, weekStart) {
  const batch = nextBatch(pending);
  const [{ basketId, key }] = batch;
  const keys = batch.map((entry) => entry.key);
  const edits = batch.flatMap((entry) => entry.edits);
  // The server answers with only the items that differ from these.
  const held = weeks[weekStart]?.find(({ id }) => id === basketId);
  try {
    const reply = await shop({
      method: 'post',
      url: `/baskets/${basketId}/edits`,
      data: { edits: edits.map(asSent), since: held?.version },
      headers: { 'Idempotency-Key': key },
    });
    const basket = { ...reply, items: expandItems(reply.items, held?.items ?? []) };
    dispatch(editsSettled({ keys, basket }));
  } catch (error) {
    dispatch(editsSettled({ keys }));
    // A refusal may mean that the basket changed elsewhere, and a lost reply that the edit landed.
    dispatch(syncWeek(weekStart)).catch(() => {});
    throw { ...error, unsent: { edits, key } };
  }
}

/**
 * Shows edits to a week's draft at once, then sends them. Answers `{undo, saved}`: the edits that take
 * these back, and a promise that rejects if they were rolled back. Its error's `unsent` holds the
 * `edits` and `key` to try again with. Throws, changing nothing, if they can't be made.
 */
export const editDraft = (weekStart, edits, retryKey) => (dispatch, getState) => {
  if (!isOnline()) throw BASKET_OFFLINE;
  // Undo and Retry can come after the user has moved on, and take them back to see the change.
  if (weekStart !== selectWeekStart(getState())) dispatch(viewWeek(weekStart));
  const draft = selectDraft(getState());
  if (!draft) throw { code: 'basket_locked', message: 'This week has no basket to change' };
  const undo = undoFor(draft.items, edits);
  const key = retryKey ?? nanoid();
  dispatch(editsMade({ basketId: draft.id, edits, key, retried: Boolean(retryKey) }));

  const saved = inOrder(async () => {
    const { baskets } = getState();
    if (baskets.pending[0]?.key === key) await sendPending(dispatch, baskets, weekStart);
  });
  return { undo, saved };
};
