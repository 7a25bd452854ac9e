import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** For a stack's first screen: those above it were opened for one week, and close when it changes. */
export function useCloseOnWeekChange(weekStart) {
  const navigation = useNavigation();
  const shown = useRef(weekStart);
  useEffect(() => {
    if (shown.current === weekStart) return;
    shown.current = weekStart;
    const { index, key } = navigation.getState();
    if (index > 0) navigation.dispatch({ ...StackActions.popToTop(), target: key });
  }, [navigation, weekStart]);
}
