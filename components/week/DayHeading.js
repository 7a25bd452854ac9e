import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { formatDay, today } from '../../core/calendar.js';
import { colors, space, TOUCH, type } from '../../styles/theme';
import PillButton from '../controls/PillButton';

function DayHeading({ date, empty }) {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Text role="heading" aria-level={2} style={styles.day}>
        {formatDay(date)}
      </Text>
      <Text style={styles.today}>{date === today() ? 'Today' : ''}</Text>
      {empty && date >= today() && (
        <PillButton
          compact
          variant="text"
          icon="plus"
          label="Find a meal"
          aria-label={`Find a meal for ${formatDay(date)}`}
          onPress={() => navigation.navigate('HomeTab')}
        />
      )}
    </View>
  );
}

export default memo(DayHeading);

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH + 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  day: { ...type.strong, textTransform: 'uppercase' },
  today: { ...type.label, flexGrow: 1, color: colors.deepGreen },
});
