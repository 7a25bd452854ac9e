import { StyleSheet, Text, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { addDays, daysBetween, formatWeek, today } from '../../core/calendar.js';
import { viewWeek } from '../../store/basket/actions';
import { selectWeekStart } from '../../store/basket/selectors';
import { type } from '../../styles/theme';
import IconButton from '../controls/IconButton';

const NEAR_WEEKS = { 1: 'Last week', 0: 'This week', '-1': 'Next week' };

// It sits in a header, which doesn't grow with the text.
const Words = (props) => <Text maxFontSizeMultiplier={1.2} numberOfLines={1} {...props} />;

/** Moves a week back and forward. */
export default function WeekSwitcher({ weekStart, onChange }) {
  const near = NEAR_WEEKS[Math.floor(daysBetween(weekStart, today()) / 7)];
  const move = (days) => () => onChange(addDays(weekStart, days));
  return (
    <View style={styles.row}>
      <IconButton icon="chevron-left" label="Previous week" countsEveryTap onPress={move(-7)} />
      <View accessible aria-live="polite" style={styles.title}>
        {near && <Words style={type.label}>{near}</Words>}
        <Words style={styles.days}>{formatWeek(weekStart)}</Words>
      </View>
      <IconButton icon="chevron-right" label="Next week" countsEveryTap onPress={move(7)} />
    </View>
  );
}

/** The same for the week in view, which Week Plan, Add to week and Basket share. */
export function ViewedWeekSwitcher() {
  const dispatch = useDispatch();
  const weekStart = useSelector(selectWeekStart);
  return <WeekSwitcher weekStart={weekStart} onChange={(next) => dispatch(viewWeek(next))} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: { minWidth: 84, alignItems: 'center' },
  days: { ...type.strong, fontSize: 14, lineHeight: 18 },
});
