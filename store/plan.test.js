import { today, weekStartOf } from '../core/calendar.js';
import { refusal } from '../testing/accountsFake';
import { launchStore, signInDevice } from '../testing/app';
import { installFakeApi, listOf, LOST } from '../testing/fakeApi';
import { recipeOf } from '../testing/fixtures';
import {
  addPlanEntry,
  changePlanEntry,
  planSettled,
  removePlanEntry,
  restorePlanEntry,
  selectWeekEntries,
  syncPlan,
} from './plan';
import { summaryOf } from './recipes';

const rice = recipeOf();
const monday = weekStartOf(today());
const meal = { recipe: rice, date: monday, servings: 2 };

let api, store, onServer;
const week = () => selectWeekEntries(store.getState(), monday);

function addOnServer({ body, headers }) {
  const id = `entry-${headers['Idempotency-Key']}`;
  onServer[id] ??= { id, ...body, recipe: summaryOf(rice) };
  return onServer[id];
}

beforeEach(async () => {
  api = installFakeApi();
  onServer = {};
  api.on('POST /plan-entries', addOnServer);
  api.on('PATCH /plan-entries/:id', ({ id, body }) => Object.assign(onServer[id], body));
  api.on('DELETE /plan-entries/:id', ({ id }) => void delete onServer[id]);
  api.on('GET /plan-entries', () => listOf(Object.values(onServer)));
  api.on('GET /recipes/:id', () => rice);
  await signInDevice(api);
  store = await launchStore();
});

test('a meal shows at once, and edits made before its reply reach it in order', async () => {
  store.dispatch(addPlanEntry(meal));
  const [{ id, key }] = week();
  store.dispatch(changePlanEntry(id, { servings: 5 }));
  store.dispatch(changePlanEntry(id, { servings: 3 }));
  const seen = new Set();
  store.subscribe(() => seen.add(week()[0].servings));
  await planSettled();

  expect([...seen]).toEqual([3]);
  expect(Object.values(onServer)).toMatchObject([{ servings: 3 }]);
  expect(week()).toMatchObject([{ id: Object.keys(onServer)[0], key }]);
});

test.each([
  ['PATCH /plan-entries/:id', (id) => changePlanEntry(id, { servings: 9 })],
  ['DELETE /plan-entries/:id', removePlanEntry],
  ['POST /plan-entries', () => addPlanEntry(meal)],
])('a failed %s is rolled back and reported', async (route, edit) => {
  const { id } = await store.dispatch(addPlanEntry(meal));
  api.on(route, () => Promise.reject(refusal(503, 'unavailable')));

  await expect(store.dispatch(edit(id))).rejects.toMatchObject({ status: 503 });
  expect(week()).toMatchObject([{ id, servings: 2 }]);
});

test('retrying an add whose reply was lost plans the meal once', async () => {
  api.on('POST /plan-entries', (request) => (addOnServer(request), Promise.reject(LOST)));
  await expect(store.dispatch(addPlanEntry({ ...meal, key: 'k' }))).rejects.toBeDefined();
  await store.dispatch(syncPlan());
  api.on('POST /plan-entries', addOnServer);
  await store.dispatch(addPlanEntry({ ...meal, key: 'k' }));

  expect(week()).toHaveLength(1);
  expect(Object.keys(onServer)).toHaveLength(1);
});

test('Undo during a slow Remove that then fails leaves one meal', async () => {
  const { id } = await store.dispatch(addPlanEntry(meal));
  api.on('DELETE /plan-entries/:id', () => Promise.reject(refusal(503, 'unavailable')));
  api.on('POST /plan-entries/:id/restore', () => onServer[id]);
  await Promise.allSettled([
    store.dispatch(removePlanEntry(id)),
    store.dispatch(restorePlanEntry(id)),
  ]);
  expect(week()).toMatchObject([{ id }]);
});

test('a sync drops a meal that another device removed', async () => {
  await store.dispatch(addPlanEntry(meal));
  onServer = {};
  await store.dispatch(syncPlan(monday));
  expect(week()).toEqual([]);
});
