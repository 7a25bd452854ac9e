import { StyleSheet, Text, View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, shadows, space, TOUCH, type } from '../../styles/theme';
import IconButton from '../controls/IconButton';
import PillButton from '../controls/PillButton';
import Icon from '../layout/Icon';
import { dismissNotice } from './notices';

const BESIDE_BACK = { top: 0, left: TOUCH + space.sm, right: 0 };

function Notice({ message: { message, action, tone } }) {
  const { top } = useSafeAreaInsets();
  const failed = tone === 'error';

  function act() {
    dismissNotice();
    action.onPress();
  }

  return (
    <View style={[styles.notice, { marginTop: top + space.xs }]}>
      {failed && <Icon name="alert-circle" size={20} color={colors.heart} />}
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
 * Where notices appear: at the top, clear of the spend bar and the back button. The library's
 * animation is off because it drops a notice that arrives while the last one is fading.
 */
export default function NoticeHost() {
  return <FlashMessage position={BESIDE_BACK} animated={false} MessageComponent={Notice} />;
}

const styles = StyleSheet.create({
  notice: {
    ...shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.sm,
    paddingLeft: space.sm,
    paddingVertical: space.xs,
    borderRadius: space.md,
    backgroundColor: colors.ink,
  },
  message: { ...type.hint, flex: 1, padding: space.sm, color: colors.white },
});
