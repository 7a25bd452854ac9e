import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { formatDay, today } from '../../core/calendar.js';
import { mealSought } from '../../store/basket/slice';
import { colors, TOUCH } from '../../styles/theme';
import PillButton from '../controls/PillButton';
import DayLabel from './DayLabel';

export default function EmptyDay({ date }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();

  function find() {
    dispatch(mealSought(date));
    navigation.navigate('HomeTab');
  }

  return (
    <View style={styles.row}>
      <DayLabel date={date} />
      {date >= today() && (
        <PillButton
          compact
          variant="text"
          icon="plus"
          label="Find a meal"
          aria-label={`Find a meal for ${formatDay(date)}`}
          onPress={find}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH + 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});
