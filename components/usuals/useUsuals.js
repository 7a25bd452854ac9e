import { skipToken } from '@reduxjs/toolkit/query';
import { shallowEqual, useSelector } from 'react-redux';
import { missingUsuals } from '../../core/basket/usuals.js';
import {
  selectCanShop,
  selectDraft,
  selectIsStillToShop,
  selectWeekStart,
} from '../../store/basket/selectors';
import { useUsualsQuery } from '../../store/basket/shopApi';
import { selectLink } from '../../store/me';

const NONE = [];
// Every spend bar asks, and most are opened moments after another.
const FRESH_SECONDS = 60;

const onlyList = ({ currentData }) => ({ usuals: currentData ?? NONE });

/** The user's usual extras at today's prices. There are none while they can't be fetched. */
export function useUsuals() {
  const retailerId = useSelector((state) => selectCanShop(state) && selectLink(state).retailerId);
  const weekStart = useSelector(selectWeekStart);
  return useUsualsQuery(retailerId ? { retailerId, weekStart } : skipToken, {
    refetchOnMountOrArgChange: FRESH_SECONDS,
    selectFromResult: onlyList,
  }).usuals;
}

/** The usuals that the week in view still lacks. */
export function useMissingUsuals() {
  const usuals = useUsuals();
  return useSelector(
    (state) => (selectIsStillToShop(state) ? missingUsuals(usuals, selectDraft(state)) : NONE),
    shallowEqual,
  );
}
