import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { WEEKDAYS } from '../../core/calendar.js';
import { updateMe } from '../../store/me';
import CheckRow from '../controls/CheckRow';
import TaskDialog from './TaskDialog';

export default function WeekStartDialog({ current, onDismiss }) {
  const dispatch = useDispatch();
  const [weekStartsOn, setWeekStartsOn] = useState(current);

  return (
    <TaskDialog
      title="Week starts on"
      message="Your plan, basket and limit run from this day. Your meals, extras and orders are kept."
      task={() => dispatch(updateMe({ weekStartsOn }))}
      onDismiss={onDismiss}
    >
      <View role="radiogroup" aria-label="First day of the week">
        {WEEKDAYS.map((day, index) => (
          <CheckRow
            key={day}
            role="radio"
            label={day}
            checked={weekStartsOn === index + 1}
            onPress={() => setWeekStartsOn(index + 1)}
          />
        ))}
      </View>
    </TaskDialog>
  );
}
