import { fireEvent, render, screen } from '@testing-library/react-native';
import Stepper from './Stepper';

test.each([
  [1, [2]],
  [6, [5, 7]],
  [12, [11]],
])('at %i of 1 to 12 its buttons offer %j', (value, offered) => {
  const onChange = jest.fn();
  render(<Stepper label="servings" value={value} max={12} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Decrease servings' }));
  fireEvent.press(screen.getByRole('button', { name: 'Increase servings' }));
  expect(onChange.mock.calls.flat()).toEqual(offered);
});
