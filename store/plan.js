import { createSelector, createSlice, nanoid, original, weakMapMemoize } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import isEqual from 'fast-deep-equal';
import { client, fetchAll } from '../api/client';
import { addDays, daysOfWeek, today, weekStartOf } from '../core/calendar.js';
import { summaryOf } from './recipes';
import { unansweredEdits } from './unansweredEdits';

const DAYS_KEPT_BEHIND = 28;

/** The days whose meals the device keeps for offline use: four weeks back, and all to come. */
export const keptDays = () => ({ from: addDays(weekStartOf(today()), -DAYS_KEPT_BEHIND) });

export const isWithin = ({ from, to }, { date }) => date >= from && (!to || date <= to);

// An entry's `key` is its id until the server gives it one, and never changes afterwards.
const isEntry = (entry, id) => entry.id === id || entry.key === id;

/** An edit sets `fields` of the entry `id`, or adds it. A removed entry is only marked, for Undo. */
function applyEdit(entries, { kind, id, fields }) {
  if (kind === 'add') return [...entries, { id, key: id, ...fields }];
  return entries.map((entry) => (isEntry(entry, id) ? { ...entry, ...fields } : entry));
}

const REQUESTS = {
  add: (_url, { key, fields: { recipe, ...body } }) =>
    client.post('/plan-entries', body, { headers: { 'Idempotency-Key': key } }),
  change: (url, { fields }) => client.patch(url, fields),
  restore: (url) => client.post(`${url}/restore`),
  remove: (url) =>
    client.delete(url).catch((error) => {
      if (error.status !== 404) throw error; // already removed on another device
    }),
};

export const planEdits = unansweredEdits('plan', {
  async send([edit], state) {
    const serverId = state.plan.entries.find((entry) => isEntry(entry, edit.id))?.id ?? edit.id;
    return (await REQUESTS[edit.kind](`/plan-entries/${serverId}`, edit))?.data || undefined;
  },
});

export const planSlice = createSlice({
  name: 'plan',
  initialState: { entries: [], unanswered: [], loaded: false },
  reducers: {
    daysLoaded(state, { payload: { days, items } }) {
      const { entries } = original(state);
      const held = new Map(entries.map((entry) => [entry.id, entry]));
      const ids = new Set(items.map(({ id }) => id));
      state.entries = [
        ...entries.filter(
          (entry) => (entry.removed || !isWithin(days, entry)) && !ids.has(entry.id),
        ),
        ...items.map((item) => {
          const entry = held.get(item.id);
          return copyWithStructuralSharing(entry, { ...item, key: entry?.key ?? item.id });
        }),
      ];
      state.loaded = true;
    },
  },
  extraReducers: planEdits.reducers({
    onSaved(state, { edits: [edit], reply }) {
      // A retried add may find that a sync has already brought its entry.
      const entries =
        edit.kind === 'add' ? state.entries.filter(({ id }) => id !== reply.id) : state.entries;
      state.entries = applyEdit(entries, { ...edit, fields: { ...edit.fields, ...reply } });
    },
  }),
});

const { daysLoaded } = planSlice.actions;

export const selectPlanLoaded = (state) => state.plan.loaded;

const stillPlanned = (entries) => entries.filter((entry) => !entry.removed);

/** The entries that the server has confirmed. */
export const selectSavedEntries = createSelector([(state) => state.plan.entries], stillPlanned);

/** Every entry held, unanswered edits included. Each has `recipe`, a summary. */
export const selectPlanEntries = createSelector(
  [(state) => state.plan.entries, planEdits.select],
  (entries, edits) => stillPlanned(edits.reduce(applyEdit, entries)),
);

// A meal that hasn't changed keeps its identity, so that it isn't drawn again.
const withRecipe = weakMapMemoize((entry, recipe) => ({ ...entry, recipe }));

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

/** Resolves once every edit made so far has been confirmed or rolled back. */
export const planSettled = () => planEdits.inOrder(() => {});

/** Fetches one week, or with no `weekStart` all the days that the device keeps. */
export const syncPlan = (weekStart) => (dispatch) =>
  planEdits.inOrder(async () => {
    const days = weekStart ? daysOfWeek(weekStart) : keptDays();
    dispatch(daysLoaded({ days, items: await fetchAll('/plan-entries', days) }));
  });

/** A retry that passes the same `key` can't plan the meal twice. */
export function addPlanEntry({ recipe, date, servings, key = nanoid() }) {
  const fields = { recipeId: recipe.id, date, servings, recipe: summaryOf(recipe) };
  return planEdits.make({ kind: 'add', id: key, key, fields });
}

/** `fields` is any of `{date, servings, leftOut}`. */
export const changePlanEntry = (id, fields) => planEdits.make({ kind: 'change', id, fields });

export const removePlanEntry = (id) =>
  planEdits.make({ kind: 'remove', id, fields: { removed: true } });

export const restorePlanEntry = (id) =>
  planEdits.make({ kind: 'restore', id, fields: { removed: false } });
