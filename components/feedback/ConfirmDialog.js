import { Modal, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadows, space, type } from '../../styles/theme';
import PillButton from '../controls/PillButton';
import KeyboardSafeView from '../layout/KeyboardSafeView';
import ErrorText from './ErrorText';
import { useDialogTurn } from './useDialogTurn';

/**
 * The base of every dialog. It holds focus, closes on Back or Escape, stays above the keyboard
 * and scrolls. A tap outside does nothing, so typed text can't be lost by accident. Notices are
 * hidden behind it: show a failure through `error`. Without `onConfirm` it has one button.
 * While `busy` it can't be closed, since what was sent can't be called back.
 */
export default function ConfirmDialog({
  visible,
  title,
  message,
  error,
  confirmLabel = 'OK',
  cancelLabel = 'Cancel',
  destructive = false,
  busy = false,
  onConfirm,
  onDismiss,
  children,
}) {
  const insets = useSafeAreaInsets();
  const hasTurn = useDialogTurn(visible);
  if (!hasTurn) return null;

  const clearance = { paddingTop: insets.top + space.lg, paddingBottom: insets.bottom + space.lg };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => !busy && onDismiss()}
    >
      <KeyboardSafeView style={styles.backdrop}>
        <View style={[styles.centre, clearance]}>
          <View style={styles.card}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              <Text role="heading" style={type.title}>
                {title}
              </Text>
              {Boolean(message) && <Text style={styles.message}>{message}</Text>}
              {children}
              <ErrorText>{error}</ErrorText>
            </ScrollView>
            <View style={styles.actions}>
              <PillButton
                variant="outline"
                label={cancelLabel}
                disabled={busy}
                onPress={onDismiss}
                style={styles.action}
              />
              {onConfirm && (
                <PillButton
                  variant={destructive ? 'danger' : 'primary'}
                  label={confirmLabel}
                  busy={busy}
                  onPress={onConfirm}
                  style={styles.action}
                />
              )}
            </View>
          </View>
        </View>
      </KeyboardSafeView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.lg },
  card: {
    ...shadows.floating,
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    borderRadius: radius.dialog,
    backgroundColor: colors.white,
  },
  body: { gap: space.md, padding: space.xl, paddingBottom: space.sm },
  message: { ...type.body, color: colors.softInk },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    padding: space.xl,
    paddingTop: space.md,
  },
  action: { flexGrow: 1, minWidth: 110 },
});
