import { nanoid } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { isAvailable } from '../../core/basket/needs.js';
import { addDays, today } from '../../core/calendar.js';
import { selectMeals } from '../../store/basket/selectors';
import { removePlanEntry, selectWeekEntries } from '../../store/plan';
import { counted } from '../basket/basketText';
import Banner from '../feedback/Banner';
import { notify, notifyError } from '../feedback/notices';
import { usePlanEdit } from './usePlanEdit';

/** Offers an empty week the meals of the one before, on the same days. */
export default function RepeatOffer({ weekStart }) {
  const dispatch = useDispatch();
  const plan = usePlanEdit();
  const isEmpty = useSelector((state) => selectMeals(state).length === 0);
  const lastWeek = useSelector((state) => selectWeekEntries(state, addDays(weekStart, -7))).filter(
    isAvailable,
  );
  if (!isEmpty || lastWeek.length === 0 || addDays(weekStart, 6) < today()) return null;

  function repeat() {
    const meals = lastWeek.map(({ recipe, date, servings }) => ({
      recipe,
      servings,
      date: addDays(date, 7),
      key: nanoid(),
    }));
    for (const meal of meals) plan.add(meal);
    const undo = () =>
      meals.forEach(({ key }) => dispatch(removePlanEntry(key)).catch(notifyError));
    notify(`${counted(meals.length, 'meal')} planned`, {
      action: { label: 'Undo', onPress: undo },
    });
  }

  return (
    <Banner
      icon="repeat"
      message={`Last week had ${counted(lastWeek.length, 'meal')}`}
      action={{ label: 'Repeat last week', onPress: repeat }}
    />
  );
}
