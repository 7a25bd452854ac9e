import { skipToken } from '@reduxjs/toolkit/query';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { usePricesQuery } from '../../store/basket/prices';
import { selectCanShop, selectTermsToPrice } from '../../store/basket/selectors';
import { selectLink } from '../../store/me';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { onResume } from '../hooks/useRefresh';

const RETRY_MS = 5000;

const onlyError = ({ error }) => ({ error });

/**
 * Fetches the prices that the week in view needs (and `recipe`'s), whenever the screen comes into
 * view or needs others. With those on the device, a tap never waits for the server to be priced.
 */
export function usePrices(recipe) {
  const focused = useIsFocused();
  const retailerId = useSelector((state) => selectCanShop(state) && selectLink(state).retailerId);
  const terms = useFocusedSelector((state) => selectTermsToPrice(state, recipe), shallowEqual);
  const wanted = Boolean(focused && retailerId && terms);
  const { error, refetch } = usePricesQuery(wanted ? { retailerId, terms } : skipToken, {
    refetchOnMountOrArgChange: true,
    selectFromResult: onlyError,
  });

  useEffect(() => (wanted ? onResume(refetch) : undefined), [wanted, refetch]);
  useEffect(() => {
    const timer = wanted && error && setInterval(refetch, RETRY_MS);
    return () => clearInterval(timer);
  }, [wanted, error, refetch]);
  return { error, retry: () => wanted && refetch() };
}
