import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { applyEdits } from '../core/basket/edits.js';
import { openingWeek, today } from '../core/calendar.js';
import { build, meal, product, uses } from '../core/testing/kitchen.js';
import { colors } from '../styles/theme';
import { refusal } from '../testing/accountsFake';
import { fill, launchApp, press, signInDevice } from '../testing/app';
import { device } from '../testing/device';
import { createGate, installFakeApi, listOf } from '../testing/fakeApi';

const total = () => screen.getByTestId('spend-total');
const settle = () => act(() => jest.advanceTimersByTimeAsync(0));

let api;
let basket;

beforeEach(async () => {
  basket = {
    ...build([meal('Stew', [uses('beef', 1000)])], { beef: [product('Beef', '500g', 1150)] }),
    id: 'draft',
    weekStart: openingWeek(today()),
  };
  api = installFakeApi();
  api.on('GET /baskets', () => listOf([basket]));
  await signInDevice(api, { spendLimitPence: 3000 });
  await launchApp();
  fireEvent.press(await screen.findByText('Basket'));
  await screen.findByText('£7.00 left');
});

test('a tap turns the total amber and is announced, and a refusal rolls it back', async () => {
  const announced = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const gate = createGate();
  api.on('POST /baskets/:id/edits', async () => {
    await gate.opened;
    throw refusal(409, 'basket_busy', 'Try again.');
  });

  await press('Increase quantity of Beef');
  expect(total()).toHaveTextContent('£34.50');
  expect(screen.getByText('£4.50 over your limit')).toHaveStyle({ color: colors.amber });
  expect(announced).toHaveBeenCalledWith('Warning: £4.50 over your limit');

  gate.open();
  await screen.findByText('That change was undone. Try again.');
  expect(total()).toHaveStyle({ color: colors.white });
  expect(announced).toHaveBeenCalledWith('No longer over your limit. £7.00 left');
});

test('taps behind a slow reply go together, in order, and never step back', async () => {
  const gate = createGate();
  const sent = [];
  api.on('POST /baskets/:id/edits', async ({ body: { edits } }) => {
    sent.push(edits.map(({ qty }) => qty));
    await gate.opened;
    return (basket = applyEdits(basket, edits));
  });
  for (let taps = 0; taps < 3; taps += 1) await press('Increase quantity of Beef');
  gate.open();
  await settle();
  expect(sent).toEqual([[3], [4, 5]]);
  expect(total()).toHaveTextContent('£57.50');
});

test('a removed line stays, crossed off and announced, until Undo brings it back', async () => {
  const announced = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  api.on('POST /baskets/:id/edits', ({ body: { edits } }) => {
    basket = applyEdits(basket, edits);
    return basket;
  });
  await press('More: Beef');
  await press('Remove: Beef');
  await settle();
  expect(total()).toHaveTextContent('£0.00');
  expect(screen.getByText('£23.00')).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(announced).toHaveBeenCalledWith('Beef: Removed');

  await press('Undo: Beef, removed');
  await settle();
  expect(total()).toHaveTextContent('£23.00');
  expect(basket.decisions).toEqual({});
});

test('offline the basket can be read but not changed', async () => {
  act(() => device.setOnline(false));
  await press('More: Beef');
  await press('Remove: Beef');
  expect(screen.getByRole('alert')).toHaveTextContent("You're offline — basket needs a connection");
  expect(total()).toHaveTextContent('£23.00');
});

test('the limit is typed in pounds on a decimal keypad', async () => {
  await press(/^Limit £30.00/);
  expect(screen.getByLabelText('Limit in pounds')).toHaveProp('inputMode', 'decimal');
  await fill('Limit in pounds', '22,50');
  await press('Save');
  expect(await screen.findByText('£0.50 over your limit')).toBeVisible();
});
