import { StyleSheet, Text, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatDay, today, weekDays } from '../../core/calendar.js';
import { selectWeekEntries } from '../../store/plan';
import { colors, space, type } from '../../styles/theme';
import Touchable from '../controls/Touchable';
import Icon from '../layout/Icon';

/** The days of a week, each with what is already planned. `verb` is "Add to" or "Move to". */
export default function DayPicker({ weekStart, verb, icon, except, onPick }) {
  const meals = useSelector((state) => selectWeekEntries(state, weekStart));

  const rows = weekDays(weekStart).map((date) => {
    const titles = meals.filter((meal) => meal.date === date).map(({ recipe }) => recipe.title);
    const planned = titles.join(', ') || (date === today() ? 'Today' : '');
    return (
      <Touchable
        key={date}
        aria-label={[`${verb} ${formatDay(date)}`, planned].filter(Boolean).join(', ')}
        disabled={date === except}
        onPress={() => onPick(date)}
        style={styles.day}
      >
        <Text style={[type.strong, date < today() && styles.past]}>{formatDay(date)}</Text>
        <Text numberOfLines={1} style={styles.planned}>
          {planned}
        </Text>
        <Icon name={icon} color={colors.deepGreen} />
      </Touchable>
    );
  });
  return <View>{rows}</View>;
}

const styles = StyleSheet.create({
  day: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  past: { fontWeight: '400', color: colors.muted },
  planned: { ...type.hint, flex: 1, textAlign: 'right' },
});
