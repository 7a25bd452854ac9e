import isEqual from 'fast-deep-equal';
import { useDispatch, useSelector } from 'react-redux';
import { today, weekdayName } from '../../core/calendar.js';
import { lateMeals } from '../../core/spend/delivery.js';
import { selectDraft, selectIsStale } from '../../store/basket/selectors';
import { changePlanEntry } from '../../store/plan';
import Banner from '../feedback/Banner';
import { notify, notifyError } from '../feedback/notices';
import { useBuildBasket } from './useBuildBasket';

function selectLateMeals(state) {
  const draft = selectDraft(state);
  return draft && !selectIsStale(state) ? lateMeals(draft, today()) : [];
}

/** Offers to leave out the shopping for meals whose day has passed, or that the slot arrives after. */
export default function LateMeals() {
  const dispatch = useDispatch();
  const meals = useSelector(selectLateMeals, isEqual);
  const { build } = useBuildBasket();
  if (meals.length === 0) return null;

  const names = meals.map(({ date, title }) => `${weekdayName(date)}'s ${title}`).join(', ');
  // The build waits for the changes to the plan.
  function setLeftOut(leftOut, onBuilt) {
    for (const { entryId } of meals)
      dispatch(changePlanEntry(entryId, { leftOut })).catch(notifyError);
    build(onBuilt);
  }
  const undo = { label: 'Undo', onPress: () => setLeftOut(false) };
  const leaveOut = () => setLeftOut(true, () => notify(`Left out: ${names}`, { action: undo }));

  return (
    <Banner
      icon="clock-alert-outline"
      message={`This shop comes too late for ${names}.`}
      action={{ label: 'Leave out', onPress: leaveOut }}
    />
  );
}
