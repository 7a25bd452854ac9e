import { useEffect } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, space, type } from '../../styles/theme';
import PillButton from '../controls/PillButton';
import Icon from '../layout/Icon';
import { announce } from './announce';

/** A standing note within a screen, with an optional `action` (`{label, onPress}`). */
export default function Banner({ icon, message, tone = 'info', action, style }) {
  const failed = tone === 'error';
  useEffect(() => {
    if (failed) announce(message);
  }, [failed, message]);

  return (
    <View style={[styles.banner, failed && styles.failed, style]}>
      <Icon
        name={icon ?? (failed ? 'alert-circle-outline' : 'information-outline')}
        size={20}
        color={failed ? colors.danger : colors.softInk}
      />
      <Text role={failed ? 'alert' : undefined} style={styles.message}>
        {message}
      </Text>
      {action && <PillButton compact variant="outline" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.paleBlue,
  },
  failed: { backgroundColor: colors.dangerTint },
  message: { ...type.hint, flex: 1, color: colors.ink },
});
