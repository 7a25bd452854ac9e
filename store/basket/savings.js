import { createSelector } from '@reduxjs/toolkit';
import { client } from '../../api/client';
import { isTemporary } from '../../api/errors';
import { daysOfWeek } from '../../core/calendar.js';
import { planEdits, planSettled, planSlice, syncPlan } from '../plan';
import { serverApi } from '../serverApi';
import { syncWeek } from './actions';
import { draftEdits } from './draftEdits';
import { selectDraft, selectLimit, selectMeals } from './selectors';
import { weekLoaded } from './slice';

const savingsApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    /** Takes `{weekStart, keepStale, revision}`. The revision only tells one answer from the next. */
    savingOffers: build.query({
      query: ({ revision, ...params }) => ({ url: '/savings/offers', params, shopping: true }),
      keepUnusedDataFor: 0,
    }),
    /** Takes a week's first day. */
    savingsTaken: build.query({
      query: (weekStart) => ({ url: '/savings', params: { weekStart }, shopping: true }),
      transformResponse: ({ items }) => items,
      keepUnusedDataFor: 0,
    }),
    /** Takes a product's id, and gives the products that are the same thing. */
    equivalents: build.query({
      query: (productId) => ({ url: '/equivalents', params: { productId }, shopping: true }),
      transformResponse: ({ items }) => items,
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useSavingOffersQuery, useSavingsTakenQuery, useEquivalentsQuery } = savingsApi;

/** Changes whenever the offers for the week in view might. Null while the server has yet to catch up. */
export const selectOffersRevision = createSelector(
  [selectDraft, selectMeals, selectLimit, draftEdits.select, planEdits.select],
  (draft, meals, limitPence, ...unanswered) => {
    if (unanswered.flat().length > 0) return null;
    const plan = meals.map(({ id, date, servings, leftOut }) => [id, date, servings, leftOut]);
    return [draft?.version, draft?.slot?.id, limitPence, plan].join();
  },
);

/** A reply holds the plan and the baskets together, so the basket never looks behind the plan. */
function showWeek(dispatch, { weekStart, taken, planEntries, baskets, household }) {
  dispatch(planSlice.actions.daysLoaded({ days: daysOfWeek(weekStart), items: planEntries }));
  dispatch(weekLoaded({ weekStart, baskets, household }));
  dispatch(
    savingsApi.util.upsertQueryEntries([
      { endpointName: 'savingsTaken', arg: weekStart, value: taken },
    ]),
  );
}

/** Reads the week afresh, and answers with its savings that stand, or nothing if it can't be read. */
async function askServer(dispatch, weekStart) {
  const asked = savingsApi.endpoints.savingsTaken.initiate(weekStart, {
    forceRefetch: true,
    subscribe: false,
  });
  const [taken] = await Promise.allSettled([
    dispatch(asked).unwrap(),
    dispatch(syncWeek(weekStart)),
    dispatch(syncPlan(weekStart)),
  ]);
  return taken.value;
}

/**
 * Sends a change behind the edits and savings before it. A refusal may mean that the week has moved on,
 * and a lost reply that the change was made, which `isMade(taken)` tells.
 */
const change = (weekStart, request, isMade) => async (dispatch) => {
  try {
    await draftEdits.inOrder(async () => {
      await planSettled();
      const { data } = await client.request({ method: 'post', shopping: true, ...request });
      // Behind any read of the plan that is under way, since that may predate the change.
      await planEdits.inOrder(() => showWeek(dispatch, data));
    });
  } catch (error) {
    const taken = await askServer(dispatch, weekStart);
    if (taken && isTemporary(error) && isMade(taken)) return;
    // A call that ran out of time may still be under way.
    throw taken && error.code !== 'timeout' ? { ...error, unconfirmed: false } : error;
  }
};

/** `saving` is the body of `POST /savings`. A retry that passes the same `key` can't take it twice. */
export const takeSaving = (saving, key) =>
  change(
    saving.weekStart,
    { url: '/savings', data: saving, headers: { 'Idempotency-Key': key } },
    (taken) => taken.some((one) => one.key === key),
  );

export const undoSaving = (weekStart, id) =>
  change(weekStart, { url: `/savings/${id}/undo` }, (taken) => taken.every((one) => one.id !== id));
