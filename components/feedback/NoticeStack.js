import { useDeferredValue, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { colors, shadows, space, type } from '../../styles/theme';
import IconButton from '../controls/IconButton';
import PillButton from '../controls/PillButton';
import { useSharedState } from '../hooks/useSharedState';
import Icon from '../layout/Icon';
import { places, removeNotice } from './notices';

const IN_ITS_PLACE = { position: 'relative' };

function Notice({ message: { id, message, action, tone } }) {
  const dismiss = () => removeNotice(id);

  function act() {
    dismiss();
    action.onPress();
  }

  return (
    <View testID="notice" style={styles.notice}>
      {tone === 'error' && <Icon name="alert-circle" size={20} color={colors.heart} />}
      <Text role="alert" maxFontSizeMultiplier={1.6} style={styles.message}>
        {message}
      </Text>
      {action && <PillButton compact variant="onDark" label={action.label} onPress={act} />}
      <IconButton icon="close" size={20} label="Dismiss" color={colors.white} onPress={dismiss} />
    </View>
  );
}

/** A FlashMessage shows and times one message, so each notice has its own. */
function TimedNotice({ notice }) {
  const flash = useRef(null);
  useLayoutEffect(() => flash.current.showMessage(notice), [notice]);
  return (
    <FlashMessage
      ref={flash}
      canRegisterAsDefault={false}
      animated={false}
      autoHide={!notice.sticky}
      onHide={() => removeNotice(notice.id)}
      position={IN_ITS_PLACE}
      MessageComponent={Notice}
    />
  );
}

/** Keeps its height when its notice goes, so that those above don't slide under a finger. */
function Place({ notice }) {
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent }) => setMinHeight(nativeEvent.layout.height)}
      style={[styles.place, { minHeight }]}
    >
      {notice && <TimedNotice key={notice.id} notice={notice} />}
    </View>
  );
}

/** The notices, floating over the foot of the parent. */
export default function NoticeStack({ style }) {
  // What the tap changed, such as the total, is drawn first.
  const notices = useDeferredValue(useSharedState(places));
  if (!notices.some(Boolean)) return null;
  return (
    <View style={[styles.stack, style]}>
      {notices.map((notice, index) => (
        <Place key={index} notice={notice} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    right: space.sm,
    bottom: 0,
    left: space.sm,
    flexDirection: 'column-reverse',
    pointerEvents: 'box-none',
  },
  place: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  notice: {
    ...shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: space.sm,
    paddingLeft: space.sm,
    paddingVertical: space.xs,
    borderRadius: space.md,
    backgroundColor: colors.ink,
  },
  message: { ...type.hint, flex: 1, padding: space.sm, color: colors.white },
});
