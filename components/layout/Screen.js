import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../styles/theme';
import ScreenNotices from '../feedback/ScreenNotices';
import KeyboardSafeView from './KeyboardSafeView';

// In a browser, a page of plain text can be scrolled by keyboard only if it takes focus.
const SCROLL_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined;

/**
 * A screen's frame, clear of the notch, the home bar and the keyboard.
 * `scroll` puts the children in a padded scroll view, `footer` is a row of buttons pinned below
 * them, `bar` is the spend bar below that, and `headerless` is for a route that has no header to
 * cover the status bar. Notices float over the foot of the children.
 */
export default function Screen({ scroll, footer, bar, headerless, contentStyle, children }) {
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const clearance = {
    paddingTop: headerless ? insets.top : 0,
    paddingBottom: aboveTabs ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.screen, clearance]}>
      <KeyboardSafeView>
        <View style={styles.fixed}>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              tabIndex={SCROLL_TAB_INDEX}
              contentContainerStyle={[styles.scrolled, contentStyle]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fixed, contentStyle]}>{children}</View>
          )}
          <ScreenNotices />
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
        {bar}
      </KeyboardSafeView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.white },
  fixed: { flex: 1 },
  scrolled: { flexGrow: 1, padding: space.lg, gap: space.lg },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.white,
  },
});
