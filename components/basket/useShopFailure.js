import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { isTemporary } from '../../api/errors';
import { syncMe } from '../../store/me';
import { notifyError } from '../feedback/notices';

export const needsLinking = ({ code }) =>
  ['link_required', 'link_expired', 'postcode_not_served'].includes(code);

/** Gives `fail(error, retry)`, which leads to Supermarket Setup where that is the cure. */
export function useShopFailure() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  return useCallback(
    (error, retry) => {
      if (!needsLinking(error)) return notifyError(error, isTemporary(error) && retry);
      dispatch(syncMe()).catch(() => {});
      navigation.navigate('SupermarketSetup');
    },
    [dispatch, navigation],
  );
}
