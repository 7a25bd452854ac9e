import { fireEvent, render, screen } from '@testing-library/react-native';
import IconButton from './IconButton';

let clock = 0;
let pressed;

beforeEach(() => {
  clock += 10000;
  pressed = [];
  const control = (label, props) => (
    <IconButton icon="plus" label={label} onPress={() => pressed.push(label)} {...props} />
  );
  render(
    <>
      {control('a')}
      {control('b')}
      {control('more', { countsEveryTap: true })}
      {control('less', { countsEveryTap: true })}
    </>,
  );
});

const press = (name, nativeEvent) => fireEvent.press(screen.getByLabelText(name), { nativeEvent });

// Pressable hands `onPress` the touch that ended, with its place and the system's time.
function tap(name, afterMs = 0, pageX = 100) {
  clock += afterMs;
  press(name, { pageX, pageY: 300, timestamp: clock });
}

test.each([
  ['on one control acts once', 'a', 'a', 120, 100, ['a']],
  ['onto another control acts once', 'a', 'b', 300, 110, ['a']],
  ['onto a stepper acts once', 'a', 'more', 200, 100, ['a']],
  ['from one stepper onto another acts once', 'more', 'less', 200, 100, ['more']],
  ['on one stepper counts', 'more', 'more', 120, 100, ['more', 'more']],
  ['a control away acts', 'a', 'b', 120, 144, ['a', 'b']],
  ['after a pause acts', 'a', 'a', 450, 100, ['a', 'a']],
])('a second tap %s', (_case, first, second, gapMs, pageX, acted) => {
  tap(first);
  tap(second, gapMs, pageX);
  expect(pressed).toEqual(acted);
});

test('presses from a keyboard or an accessibility service, which have no place, all act', () => {
  tap('a');
  press('a', {});
  press('a', {});
  expect(pressed).toEqual(['a', 'a', 'a']);
});
