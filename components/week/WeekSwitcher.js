import { StyleSheet, Text, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { addDays, formatWeek, today, weekStartOf } from '../../core/calendar.js';
import { viewWeek } from '../../store/basket/actions';
import { selectWeekStart } from '../../store/basket/selectors';
import { space, type } from '../../styles/theme';
import IconButton from '../controls/IconButton';

const NEAR_WEEKS = [
  [-7, 'Last week'],
  [0, 'This week'],
  [7, 'Next week'],
];

/** Moves the week in view back and forward. */
export default function WeekSwitcher() {
  const dispatch = useDispatch();
  const weekStart = useSelector(selectWeekStart);
  const thisWeek = weekStartOf(today());
  const near = NEAR_WEEKS.find(([days]) => addDays(thisWeek, days) === weekStart)?.[1];
  const move = (days) => () => dispatch(viewWeek(addDays(weekStart, days)));

  return (
    <View style={styles.row}>
      <IconButton icon="chevron-left" label="Previous week" onPress={move(-7)} />
      <Text aria-live="polite" style={styles.title}>
        {[near, formatWeek(weekStart)].filter(Boolean).join(' · ')}
      </Text>
      <IconButton icon="chevron-right" label="Next week" onPress={move(7)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -space.md },
  title: { ...type.strong, flex: 1, textAlign: 'center' },
});
