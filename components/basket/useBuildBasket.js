import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { buildBasket, viewWeek } from '../../store/basket/actions';
import {
  selectCanShop,
  selectUnfinishedOrderId,
  selectWeekStart,
} from '../../store/basket/selectors';
import { dismissNotice } from '../feedback/notices';
import { useTask } from '../hooks/useTask';
import { needsLinking, useShopFailure } from './useShopFailure';

/**
 * `build(onBuilt)` builds the week in view. If it has to lead to Supermarket Setup first, it
 * carries on when the user comes back linked. While the week's checkout is unfinished it leads to
 * that order instead, since a second basket would pay for a second delivery.
 */
export function useBuildBasket() {
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const fail = useShopFailure();
  const interrupted = useRef(null);

  const task = useTask(async (onBuilt, again) => {
    const orderId = selectUnfinishedOrderId(store.getState());
    if (orderId)
      return navigation.navigate('BasketTab', {
        screen: 'Order',
        params: { orderId },
        initial: false,
        pop: true,
      });
    try {
      const { weekStart } = await dispatch(buildBasket(selectWeekStart(store.getState())));
      dispatch(viewWeek(weekStart));
      dismissNotice();
      onBuilt?.();
    } catch (error) {
      if (needsLinking(error)) interrupted.current = again;
      fail(error, again);
    }
  });
  const build = (onBuilt) => task.run(onBuilt, () => build(onBuilt));

  useFocusEffect(
    useCallback(() => {
      const carryOn = interrupted.current;
      interrupted.current = null;
      if (selectCanShop(store.getState())) carryOn?.();
    }, [store]),
  );

  return { build, busy: task.busy };
}
