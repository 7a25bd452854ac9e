import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { setAlarms } from '../../api/alarms';
import { cookingChanged, cookingEnded } from '../../store/cooking';
import { notify } from '../feedback/notices';
import { useCountdowns } from './useCountdowns';

const NO_ALARM = 'Notifications are off, so keep Cook Mode open to see when time is up.';

const alarmsFor = (recipe, endsAt) =>
  Object.entries(endsAt).map(([step, at]) => ({
    at,
    title: `Time's up for step ${step}`,
    body: recipe.title,
  }));

/**
 * The step in view and the timers, carrying on from `start`. They are kept on the device, and
 * ring, until `end()`. Unmounting ends nothing, since Android unmounts an app that it closes.
 */
export function useCooking(start, servings) {
  const dispatch = useDispatch();
  // An edit published mid-cook must not move the steps, or their timers, under the cook.
  const [recipe] = useState(start.recipe);
  const [index, setIndex] = useState(start.index);
  const countdowns = useCountdowns(start.endsAt);
  const { endsAt } = countdowns;

  useEffect(() => {
    dispatch(cookingChanged({ recipe, servings, index, endsAt, changedAt: Date.now() }));
  }, [dispatch, recipe, servings, index, endsAt]);

  useEffect(() => {
    setAlarms(alarmsFor(recipe, endsAt)).then((willRing) => willRing || notify(NO_ALARM));
  }, [recipe, endsAt]);

  function end() {
    dispatch(cookingEnded());
    setAlarms([]);
  }

  return { recipe, index, setIndex, countdowns, end };
}
