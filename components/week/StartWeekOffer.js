import { useDispatch } from 'react-redux';
import { weekdayName, weekdayOf } from '../../core/calendar.js';
import { viewWeek } from '../../store/basket/actions';
import { updateMe } from '../../store/me';
import { counted } from '../basket/basketText';
import ConfirmDialog from '../feedback/ConfirmDialog';
import { useTask } from '../hooks/useTask';

/** Offers to start weeks on a slot's `day`, so that `mealCount` meals after this week join its basket. */
export default function StartWeekOffer({ day, mealCount, onDismiss }) {
  const dispatch = useDispatch();
  const weekday = weekdayName(day);
  // The change of week closes this screen, and the Basket shows what has joined it.
  const start = useTask(async () => {
    await dispatch(updateMe({ weekStartsOn: weekdayOf(day) }));
    dispatch(viewWeek(day));
  });

  return (
    <ConfirmDialog
      visible
      title={`Start your weeks on ${weekday}?`}
      message={`Next week has ${counted(mealCount, 'meal')} within seven days of this slot. With weeks from ${weekday}, one basket, one delivery and one limit cover them too.`}
      error={start.error?.message}
      confirmLabel={`Start on ${weekday}`}
      cancelLabel="Not now"
      busy={start.busy}
      onConfirm={start.run}
      onDismiss={onDismiss}
    />
  );
}
