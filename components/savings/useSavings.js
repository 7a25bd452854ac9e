import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { changesFor } from '../../core/savings/steps.js';
import { takeSaving, undoSaving, useSavingsTakenQuery } from '../../store/basket/savings';
import { useShopFailure } from '../basket/useShopFailure';
import { announce } from '../feedback/announce';
import { onResume } from '../hooks/useRefresh';
import { labelFor } from './stepText';

const NONE = [];

/**
 * Takes and undoes a week's savings, in the order of the taps. `taken` are those that the server says
 * stand, and `waiting` those on their way, in either direction, each with its `key` and `label`.
 */
export function useSavings(weekStart, keepStale) {
  const dispatch = useDispatch();
  const fail = useShopFailure();
  const [waiting, setWaiting] = useState(NONE);
  const { currentData: taken = NONE, refetch } = useSavingsTakenQuery(weekStart);
  useEffect(() => onResume(refetch), [refetch]);

  async function send(saving, action, { done, subject }) {
    setWaiting((now) => [saving, ...now]);
    try {
      await dispatch(action);
      announce(done);
    } catch (error) {
      const outcome = error.unconfirmed ? 'may not have gone through' : "didn't go through";
      const message = `${subject} ${outcome}. ${error.message}`;
      fail({ ...error, message }, () => send(saving, action, { done, subject }));
    } finally {
      setWaiting((now) => now.filter((other) => other !== saving));
    }
  }

  function take(steps) {
    const saving = { key: nanoid(), label: labelFor(steps) };
    const body = { weekStart, keepStale, label: saving.label, ...changesFor(steps) };
    send(saving, takeSaving(body, saving.key), { done: saving.label, subject: 'That saving' });
  }

  const undo = (saving) =>
    send(saving, undoSaving(weekStart, saving.id), { done: 'Undone', subject: 'Undo' });

  return { taken, waiting, take, undo };
}
