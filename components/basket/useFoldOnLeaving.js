import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { crossedOffFolded } from '../../store/basket/slice';

/**
 * Folds crossed-off lines away when the user leaves. It is for the whole Basket tab, so that the
 * list doesn't move during a trip to Swap.
 */
export function useFoldOnLeaving() {
  const dispatch = useDispatch();
  useFocusEffect(useCallback(() => () => dispatch(crossedOffFolded()), [dispatch]));
}
