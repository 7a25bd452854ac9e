import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { Platform, Vibration } from 'react-native';
import App from '../App';
import { summaryOf } from '../store/recipes';
import { launchApp, press, signInDevice } from '../testing/app';
import { moveApp } from '../testing/device';
import { installFakeApi, listOf } from '../testing/fakeApi';
import { recipeOf } from '../testing/fixtures';
import { notifications } from '../testing/notifications';

const rice = recipeOf();

/** No timer fires while an app is in the background; only the clock moves on. */
function stayAway(seconds) {
  act(() => moveApp('background'));
  jest.setSystemTime(Date.now() + seconds * 1000);
  return act(async () => moveApp('active'));
}

beforeEach(async () => {
  const api = installFakeApi();
  api.on('GET /recipes', () => listOf([summaryOf(rice)]));
  api.on('GET /recipes/:id', () => rice);
  await signInDevice(api, { defaultServings: 6 });
  await launchApp();
  await press(/^Plain rice, /);
  await press('Cook');
  await screen.findByText('Step 1 of 2');
});

test("shows one step at a time with that step's scaled ingredients, and stays awake", async () => {
  expect(useKeepAwake).toHaveBeenCalled();
  expect(screen.getByText('600 g')).toBeVisible();
  expect(screen.queryByText('Lime')).toBeNull();

  await press('Next');
  expect(screen.getByText('Lime')).toBeVisible();
  expect(screen.queryByText('Boil the rice.')).toBeNull();
});

test('a swipe turns the page', () => {
  const contentOffset = { x: 10000, y: 0 }; // past the end, as a bounce can be
  fireEvent.scroll(screen.getByTestId('step-pager'), { nativeEvent: { contentOffset } });
  expect(screen.getByText('Step 2 of 2')).toBeVisible();
});

test('a countdown stays right across steps and in the background, then buzzes once', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  await press('Start the timer for step 1');
  await press('Next');
  await stayAway(245);
  expect(screen.getByText('5:55')).toBeVisible();

  await stayAway(3600);
  await press('Previous');
  expect(screen.getByText("Time's up for step 1")).toBeVisible();
  expect(vibrate).toHaveBeenCalledTimes(1);
});

describe('with the screen locked', () => {
  test('a timer rings through a notification, never early, until it is reset', async () => {
    expect(notifications.questions).toBe(0);
    await press('Start the timer for step 1');
    const endsAt = Date.now() + 600000;

    const [alarm, ...others] = notifications.pending();
    expect(others).toEqual([]);
    expect(alarm).toMatchObject({ title: "Time's up for step 1", body: 'Plain rice', sound: true });
    expect(alarm.at - endsAt).toBeGreaterThanOrEqual(0);
    expect(alarm.at - endsAt).toBeLessThan(1000);
    expect(alarm.channel?.name).toBe(Platform.select({ android: 'Cooking timers' }));

    await press('Reset the timer for step 1');
    expect(notifications.pending()).toEqual([]);
  });

  test('a timer outlives the app, and leaving Cook Mode stops it', async () => {
    await press('Start the timer for step 1');
    await press('Next');
    await stayAway(60);
    screen.unmount();
    expect(notifications.pending()).toHaveLength(1);

    render(<App />);
    expect(await screen.findByText('Step 2 of 2')).toBeVisible();
    expect(screen.getByText(/^(9:00|8:5\d)$/)).toBeVisible();
    expect(notifications.pending()).toHaveLength(1);

    await press('Finish');
    await press('Leave');
    expect(notifications.pending()).toEqual([]);
  });

  test('a cook who refuses notifications is told, and the timer still runs', async () => {
    notifications.allow = false;
    await press('Start the timer for step 1');
    expect(await screen.findByText(/^Notifications are off/)).toBeVisible();
    expect(screen.getByText('10:00')).toBeVisible();
    expect(notifications.pending()).toEqual([]);
  });
});
