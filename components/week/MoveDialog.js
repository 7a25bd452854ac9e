import { useState } from 'react';
import { useSelector } from 'react-redux';
import { formatDay } from '../../core/calendar.js';
import { selectWeekStart } from '../../store/basket/selectors';
import ConfirmDialog from '../feedback/ConfirmDialog';
import DayPicker from './DayPicker';
import { usePlanEdit } from './usePlanEdit';
import WeekSwitcher from './WeekSwitcher';

/** Moves a meal to another day, of any week. */
export default function MoveDialog({ meal, onDismiss }) {
  const viewed = useSelector(selectWeekStart);
  const [weekStart, setWeekStart] = useState(viewed);
  const plan = usePlanEdit();

  function moveTo(date) {
    const done = weekStart !== viewed && `${meal.recipe.title} moved to ${formatDay(date)}`;
    const action = { label: 'Undo', onPress: () => plan.change(meal, { date: meal.date }) };
    plan.change(meal, { date }, { done, action });
    onDismiss();
  }

  return (
    <ConfirmDialog visible title={`Move ${meal.recipe.title}`} onDismiss={onDismiss}>
      <WeekSwitcher weekStart={weekStart} onChange={setWeekStart} />
      <DayPicker
        weekStart={weekStart}
        verb="Move to"
        icon="arrow-right"
        except={meal.date}
        onPick={moveTo}
      />
    </ConfirmDialog>
  );
}
