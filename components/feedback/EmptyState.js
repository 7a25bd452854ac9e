import { ScrollView, StyleSheet, Text } from 'react-native';
import { retryOnline } from '../../api/client';
import { colors, space, type } from '../../styles/theme';
import PillButton from '../controls/PillButton';
import Icon from '../layout/Icon';

function describe(error) {
  if (error.code === 'offline') return { icon: 'cloud-off-outline', title: error.message };
  return { icon: 'alert-circle-outline', title: "That didn't load", hint: error.message };
}

/**
 * Every empty, offline and error state. Give `icon`, `title`, `hint` and an `action`
 * (`{label, onPress}`), or an `error` from the client with `onRetry`; own wording wins.
 */
export default function EmptyState({ error, onRetry, children, ...own }) {
  // Being offline can always be checked again, and a screen redraws by itself once it isn't.
  const retry = onRetry ?? (error?.code === 'offline' && (() => {}));
  const { icon, title, hint, action } = {
    ...(error && describe(error)),
    ...(retry && { action: { label: 'Retry', onPress: () => retryOnline(retry) } }),
    ...own,
  };

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
      <Icon name={icon} size={88} color={colors.faint} />
      <Text role={error ? 'alert' : 'heading'} style={styles.title}>
        {title}
      </Text>
      {Boolean(hint) && <Text style={styles.hint}>{hint}</Text>}
      {action && <PillButton style={styles.action} {...action} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xxl,
  },
  title: { ...type.title, color: colors.softInk, textAlign: 'center' },
  hint: { ...type.body, color: colors.muted, textAlign: 'center' },
  action: { marginTop: space.md, minWidth: 160 },
});
