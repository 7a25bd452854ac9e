import { StyleSheet, Text, View } from 'react-native';
import { formatDay, today } from '../../core/calendar.js';
import { colors, type } from '../../styles/theme';

/** A day at the left of its first row. A later row of the day has only its width. */
export default function DayLabel({ date, isFirst = true }) {
  if (!isFirst) return <View style={styles.label} />;
  const isToday = date === today();
  const [weekday, day] = formatDay(date).split(' ');
  return (
    <View
      accessible
      role="heading"
      aria-level={2}
      aria-label={`${formatDay(date)}${isToday ? ', today' : ''}`}
      style={styles.label}
    >
      <Text style={[styles.weekday, isToday && styles.today]}>{isToday ? 'Today' : weekday}</Text>
      <Text style={[styles.day, isToday && styles.today]}>{day}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 44, alignItems: 'center' },
  weekday: { ...type.label, fontSize: 11, textTransform: 'uppercase' },
  day: { ...type.title, fontSize: 18, lineHeight: 22 },
  today: { color: colors.deepGreen },
});
