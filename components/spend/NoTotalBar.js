import { StyleSheet, View } from 'react-native';
import { colors, space, type } from '../../styles/theme';
import PillButton from '../controls/PillButton';
import BarFrame, { BarText } from './BarFrame';

/** The spend bar while there is no total: why not, and an `action` that may help. */
export default function NoTotalBar({ message, action }) {
  return (
    <BarFrame>
      <View style={styles.reason}>
        <BarText style={styles.message}>{message}</BarText>
        {action && <PillButton compact variant="onDark" {...action} />}
      </View>
    </BarFrame>
  );
}

const styles = StyleSheet.create({
  // As tall as the bar with a total, so that nothing moves when that arrives.
  reason: {
    flex: 1,
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    paddingLeft: space.lg,
  },
  message: { ...type.hint, flex: 1, color: colors.white },
});
