import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { summaryOf } from '../../store/recipes';
import { fill, launchApp, press, signInDevice } from '../../testing/app';
import { installFakeApi, listOf, TIMED_OUT } from '../../testing/fakeApi';
import { recipeOf } from '../../testing/fixtures';

const ingredients = [
  { name: 'Rice', quantity: 400, unit: 'g', pantry: false, searchTerm: 'Rice', stepRefs: [1] },
];
const rice = recipeOf({ chefId: 'kitchen', status: 'draft', ingredients });

let api;
let backListeners;

const pressSystemBack = () => act(async () => backListeners.findLast((listener) => listener()));

beforeEach(async () => {
  backListeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    backListeners.push(listener);
    return { remove() {} };
  });
  api = installFakeApi();
  api.on('GET /recipes', ({ query }) => listOf(query.status === 'all' ? [summaryOf(rice)] : []));
  api.on('GET /recipes/:id', () => rice);
  api.on('GET /chefs', () => listOf([{ id: 'kitchen', displayName: 'Test Kitchen' }]));
  await signInDevice(api, { role: 'editor' });
  await launchApp();
  fireEvent.press(await screen.findByText('Settings'));
  await press('Recipes');
  await press(/^Plain rice, /);
  await fill('Ingredient 1 quantity', '0,5');
});

test("the system's Back asks before it drops unsaved changes", async () => {
  await pressSystemBack();
  await press('Keep editing');
  expect(screen.getByLabelText('Ingredient 1 quantity')).toHaveDisplayValue('0,5');

  await pressSystemBack();
  await press('Discard');
  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('a save that times out is retried, and then Back asks nothing', async () => {
  api.on('PUT /recipes/:id', () => Promise.reject(TIMED_OUT));
  await press('Save');
  await screen.findByText('That took too long. Please retry.');

  const put = jest.fn(({ body }) => ({ ...rice, ...body }));
  api.on('PUT /recipes/:id', put);
  await press('Retry');
  expect(put.mock.lastCall[0].body).toMatchObject({
    updatedAt: rice.updatedAt,
    ingredients: [{ quantity: 0.5, stepRefs: [1] }],
  });

  await pressSystemBack();
  expect(screen.queryByLabelText('Title')).toBeNull();
});
