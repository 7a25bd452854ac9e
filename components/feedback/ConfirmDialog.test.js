import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import ConfirmDialog from './ConfirmDialog';

const dialogs = (...wanted) => (
  <>
    {['Move', 'Rebuild'].map((title) => (
      <ConfirmDialog key={title} title={title} visible={wanted.includes(title)} />
    ))}
  </>
);
const shown = () => screen.queryAllByRole('heading').map(({ props }) => props.children);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each(['Rebuild', 'Move'])('%s waits until the dialog before it has closed', (next) => {
  render(dialogs('Move'));
  screen.update(dialogs('Move', 'Rebuild'));
  expect(shown()).toEqual(['Move']);

  screen.update(dialogs());
  screen.update(dialogs(next));
  expect(shown()).toEqual(Platform.OS === 'ios' ? [] : [next]);
  act(() => jest.advanceTimersByTime(350));
  expect(shown()).toEqual([next]);
});
