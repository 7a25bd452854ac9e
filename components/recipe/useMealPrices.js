import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectWeekStart } from '../../store/basket/selectors';
import { selectPricesVersion, useMealPricesQuery } from '../../store/mealPrices';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { useOnline } from '../hooks/useOnline';
import { onResume } from '../hooks/useRefresh';

const NO_PRICES = {};
const RETRY_MS = 10_000;

/**
 * What each recipe would add to the week being planned: `{addsPence, unpricedCount, weekPence}` by
 * id. A price is left out until it has arrived, and from the moment that it may be wrong.
 */
export function useMealPrices(ids, servings) {
  const focused = useIsFocused();
  const online = useOnline();
  const pricedFor = useSelector(selectWeekStart);
  const version = useFocusedSelector(selectPricesVersion);
  const wanted = Boolean(focused && online && version && ids.length > 0);
  const { data, error, refetch } = useMealPricesQuery(
    wanted ? { ids, pricedFor, servings, version } : skipToken,
    { refetchOnMountOrArgChange: true },
  );

  useEffect(() => (wanted ? onResume(refetch) : undefined), [wanted, refetch]);
  useEffect(() => {
    const timer = wanted && error && setInterval(refetch, RETRY_MS);
    return () => clearInterval(timer);
  }, [wanted, error, refetch]);

  // `data` outlives a change of ids, so that the cards in view keep their prices while more load.
  const isCurrent = online && data?.version === version && data?.servings === servings;
  return isCurrent ? data.byId : NO_PRICES;
}
