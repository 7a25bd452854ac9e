import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { SIGNED_OUT } from '../../api/errors';
import NoticeHost from './NoticeHost';
import { notify, notifyError } from './notices';

beforeEach(() => {
  jest.useFakeTimers();
  render(<NoticeHost />);
});
afterEach(() => jest.useRealTimers());

test('a notice is read out, and goes by itself', () => {
  act(() => notify('Saved'));
  expect(screen.getByText('Saved')).toBeVisible();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');

  act(() => jest.advanceTimersByTime(3000));
  expect(screen.queryByText('Saved')).toBeNull();
});

test('an action can raise a notice of its own', () => {
  act(() => notifyError({ code: 'timeout', message: 'Too slow' }, () => notify('Done')));
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.queryByText('Too slow')).toBeNull();
  expect(screen.getByText('Done')).toBeVisible();
});

test('a call dropped at sign-out shows nothing', () => {
  act(() => notifyError(SIGNED_OUT));
  expect(screen.queryByText(SIGNED_OUT.message)).toBeNull();
});

test('Undo notices stand side by side, where a plain one gives way to the next', () => {
  const undone = [];
  const removed = (name) =>
    notify(name, { action: { label: 'Undo', onPress: () => undone.push(name) } });
  act(() => void [notify('Saved'), removed('Stew'), removed('Pie')]);
  expect(screen.queryByText('Saved')).toBeNull();

  screen.getAllByRole('button', { name: 'Undo' }).forEach((undo) => fireEvent.press(undo));
  expect(undone).toEqual(['Stew', 'Pie']);
});

test('the same error shows once, and a sticky notice stays', () => {
  const error = { code: 'timeout', message: 'Too slow' };
  act(() => void [notify('Stays', { sticky: true }), notifyError(error), notifyError(error)]);
  expect(screen.getAllByText('Too slow')).toHaveLength(1);

  act(() => jest.advanceTimersByTime(60000));
  expect(screen.getByRole('alert')).toHaveTextContent('Stays');
});
