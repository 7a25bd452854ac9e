import { StyleSheet, Text, View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, shadows, space, type } from '../styles/theme';
import Icon from './Icon';
import IconButton from './IconButton';
import { dismissNotice } from './notices';
import PillButton from './PillButton';

function Notice({ message: { message, action, tone } }) {
  const { top } = useSafeAreaInsets();
  const failed = tone === 'error';

  function act() {
    dismissNotice();
    action.onPress();
  }

  return (
    <View style={[styles.notice, { marginTop: top + space.xs }]}>
      <Icon
        name={failed ? 'alert-circle' : 'information'}
        color={failed ? colors.heart : colors.green}
      />
      <Text role="alert" style={styles.message}>
        {message}
      </Text>
      {action && <PillButton compact variant="onDark" label={action.label} onPress={act} />}
      <IconButton
        icon="close"
        size={20}
        label="Dismiss"
        color={colors.white}
        onPress={dismissNotice}
      />
    </View>
  );
}

/**
 * Where notices appear: at the top, away from the spend bar. The library's animation is off
 * because it drops a notice that arrives while the last one is fading.
 */
export default function NoticeHost() {
  return <FlashMessage position="top" animated={false} MessageComponent={Notice} />;
}

const styles = StyleSheet.create({
  notice: {
    ...shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.sm,
    paddingLeft: space.md,
    paddingVertical: space.xs,
    borderRadius: space.md,
    backgroundColor: colors.ink,
  },
  message: { ...type.hint, flex: 1, padding: space.sm, color: colors.white },
});
