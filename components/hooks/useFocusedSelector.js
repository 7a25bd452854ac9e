import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

/**
 * `useSelector` that holds its last value while the screen is out of view. Tabs stay mounted, and
 * a hidden one must not work out or draw anything while the user taps in another.
 */
export function useFocusedSelector(select, isEqual = Object.is) {
  const focused = useIsFocused();
  return useSelector(
    (state) => (focused ? select(state) : null),
    (before, after) => !focused || isEqual(before, after),
  );
}
