import { createSelector, createSlice, nanoid, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import isEqual from 'fast-deep-equal';
import { client, fetchAll } from '../api/client';
import { SIGNED_OUT } from '../api/errors';
import { createQueue } from '../api/queue';
import { addDays, today, weekStartOf } from '../core/calendar.js';
import { rememberingLast } from '../core/remember.js';
import { summaryOf } from './recipes';

const DAYS_KEPT_BEHIND = 28;

/** The days whose meals the device keeps for offline use: four weeks back, and all to come. */
export const keptDays = () => ({ from: addDays(weekStartOf(today()), -DAYS_KEPT_BEHIND) });

const daysOfWeek = (weekStart) => ({ from: weekStart, to: addDays(weekStart, 6) });
export const isWithin = ({ from, to }, { date }) => date >= from && (!to || date <= to);

// An entry's `key` is its id until the server gives it one, and never changes afterwards.
const isEntry = (entry, id) => entry.id === id || entry.key === id;

function applyEdit(entries, { kind, id, fields }) {
  if (kind === 'add') return [...entries, { id, key: id, ...fields }];
  if (kind === 'remove') return entries.filter((entry) => !isEntry(entry, id));
  return entries.map((entry) => (isEntry(entry, id) ? { ...entry, ...fields } : entry));
}

/**
 * `entries` is what the server has confirmed, and `edits` what it has yet to. Screens see the
 * edits laid over the entries, so rolling one back is only a matter of dropping it.
 */
export const planSlice = createSlice({
  name: 'plan',
  initialState: { entries: [], edits: [], loaded: false },
  reducers: {
    editMade(state, { payload: edit }) {
      state.edits.push(edit);
    },
    editSettled(state, { payload: { edit, saved, failed } }) {
      state.edits = state.edits.filter(({ editId }) => editId !== edit.editId);
      if (failed) return;
      // A retried add may find that a sync has already brought its entry.
      const entries =
        edit.kind === 'add' ? state.entries.filter(({ id }) => id !== saved.id) : state.entries;
      state.entries = applyEdit(entries, { ...edit, fields: { ...edit.fields, ...saved } });
    },
    daysLoaded(state, { payload: { days, items } }) {
      const { entries } = original(state);
      const held = new Map(entries.map((entry) => [entry.id, entry]));
      const ids = new Set(items.map(({ id }) => id));
      state.entries = [
        ...entries.filter((entry) => !isWithin(days, entry) && !ids.has(entry.id)),
        ...items.map((item) => {
          const entry = held.get(item.id);
          return copyWithStructuralSharing(entry, { ...item, key: entry?.key ?? item.id });
        }),
      ];
      state.loaded = true;
    },
  },
});

const { editMade, editSettled, daysLoaded } = planSlice.actions;

export const selectPlanLoaded = (state) => state.plan.loaded;

/** Every entry held, unconfirmed edits included. Each has `recipe`, a summary. */
export const selectPlanEntries = createSelector(
  [(state) => state.plan.entries, (state) => state.plan.edits],
  (entries, edits) => edits.reduce(applyEdit, entries),
);

// A meal that hasn't changed keeps its identity, so that it isn't priced and drawn again.
const withRecipe = rememberingLast((entry, recipe) => ({ ...entry, recipe }));

/**
 * `(state, weekStart)`: the week's entries by date. `recipe` is the whole recipe, or its summary
 * (no `ingredients` or `steps`) until that has been fetched.
 */
export const selectWeekEntries = createSelector(
  [selectPlanEntries, (state) => state.recipes, (_state, weekStart) => weekStart],
  (entries, recipes, weekStart) => {
    const week = daysOfWeek(weekStart);
    return entries
      .filter((entry) => isWithin(week, entry))
      .map((entry) => withRecipe(entry, recipes[entry.recipeId] ?? entry.recipe))
      .sort((a, b) => a.date.localeCompare(b.date));
  },
  // A reply that only confirms what is shown must not have the week priced again.
  { memoizeOptions: { resultEqualityCheck: isEqual } },
);

// One call at a time, in the order of the taps, so the latest intent wins.
const inOrder = createQueue();

/** Resolves once every edit made so far has been confirmed or rolled back. */
export const planSettled = () => inOrder(() => {});

/** Fetches one week, or with no `weekStart` all the days that the device keeps. */
export const syncPlan = (weekStart) => (dispatch) =>
  inOrder(async () => {
    const days = weekStart ? daysOfWeek(weekStart) : keptDays();
    dispatch(daysLoaded({ days, items: await fetchAll('/plan-entries', days) }));
  });

/** Shows an edit at once, then sends it. A failure rolls it back and rejects. */
const makeEdit = (change, send) => (dispatch, getState) => {
  const edit = { ...change, editId: nanoid() };
  dispatch(editMade(edit));
  return inOrder(async () => {
    const { edits, entries } = getState().plan;
    if (!edits.some(({ editId }) => editId === edit.editId)) throw SIGNED_OUT;
    const serverId = entries.find((entry) => isEntry(entry, edit.id))?.id ?? edit.id;
    try {
      const saved = await send(`/plan-entries/${serverId}`);
      dispatch(editSettled({ edit, saved }));
      return saved;
    } catch (error) {
      dispatch(editSettled({ edit, failed: true }));
      throw error;
    }
  });
};

/** A retry that passes the same `key` can't plan the meal twice. */
export function addPlanEntry({ recipe, date, servings, key = nanoid() }) {
  const body = { recipeId: recipe.id, date, servings };
  return makeEdit(
    { kind: 'add', id: key, fields: { ...body, recipe: summaryOf(recipe) } },
    async () =>
      (await client.post('/plan-entries', body, { headers: { 'Idempotency-Key': key } })).data,
  );
}

/** `fields` is any of `{date, servings}`. */
export const changePlanEntry = (id, fields) =>
  makeEdit({ kind: 'change', id, fields }, async (url) => (await client.patch(url, fields)).data);

export const removePlanEntry = (id) =>
  makeEdit({ kind: 'remove', id }, async (url) => {
    await client.delete(url).catch((error) => {
      if (error.status !== 404) throw error; // already removed on another device
    });
  });
