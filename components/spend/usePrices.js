import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { loadPrices } from '../../store/basket/prices';
import { selectCanShop, selectPriceLookups } from '../../store/basket/selectors';
import { selectLink } from '../../store/me';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { onResume } from '../hooks/useRefresh';

/**
 * Fetches the prices that the week in view needs (and `recipe`'s), whenever the screen comes into
 * view or needs others. With those on the device, a tap never waits for the server to be priced.
 */
export function usePrices(recipe) {
  const dispatch = useDispatch();
  const [error, setError] = useState(null);
  const retailerId = useSelector((state) => selectCanShop(state) && selectLink(state).retailerId);
  // As text, so that the same wants don't count as a change.
  const wanted = useFocusedSelector((state) => {
    const { terms, productIds } = selectPriceLookups(state, recipe);
    return JSON.stringify([terms.sort(), productIds.sort()]);
  });

  const load = useCallback(() => {
    if (!retailerId || !wanted) return;
    dispatch(loadPrices(...JSON.parse(wanted))).then(() => setError(null), setError);
  }, [dispatch, retailerId, wanted]);

  useFocusEffect(
    useCallback(() => {
      load();
      return onResume(load);
    }, [load]),
  );

  return { error, retry: load };
}
