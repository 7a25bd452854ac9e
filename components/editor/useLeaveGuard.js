import { useFocusEffect, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

// Set while a form with unsaved changes is in view.
let askBeforeSwitching = null;

/** The tab navigator's `screenListeners`. A screen hears presses on its own tab only. */
export const guardedTabListeners = ({ navigation, route }) => ({
  tabPress(event) {
    if (!askBeforeSwitching || navigation.isFocused()) return;
    event.preventDefault();
    askBeforeSwitching(() => navigation.navigate(route.name));
  },
});

const askBrowser = (event) => event.preventDefault();

/**
 * Asks before a screen with `unsaved` changes is left. `question` holds the dialog's props, and
 * `close()` goes back after the next render, when a save that has just finished counts.
 * `onLeft` is called when the user leaves, but not when the app or the session closes the screen.
 */
export function useLeaveGuard(unsaved, onLeft) {
  const navigation = useNavigation();
  const [exit, setExit] = useState(null);
  const guarding = unsaved && !exit?.discarding;

  // The header's button, Android's Back, the swipe, and a press on the screen's own tab.
  usePreventRemove(guarding, ({ data }) =>
    setExit({ asking: true, go: () => navigation.dispatch(data.action) }),
  );

  useEffect(() => {
    if (!guarding) return navigation.addListener('beforeRemove', onLeft);
  }, [guarding, navigation, onLeft]);

  useFocusEffect(
    useCallback(() => {
      if (!guarding) return undefined;
      askBeforeSwitching = (switchTab) =>
        setExit({
          asking: true,
          go() {
            navigation.goBack();
            switchTab();
          },
        });
      return () => {
        askBeforeSwitching = null;
      };
    }, [guarding, navigation]),
  );

  useEffect(() => {
    if (!guarding || Platform.OS !== 'web') return undefined;
    window.addEventListener('beforeunload', askBrowser);
    return () => window.removeEventListener('beforeunload', askBrowser);
  }, [guarding]);

  const discard = useEffectEvent(onLeft);
  useEffect(() => {
    if (!exit || exit.asking) return;
    // An action that was held back once passes the listeners by.
    if (exit.discarding) discard();
    exit.go();
  }, [exit]);

  return {
    close: ({ discarding = false } = {}) => setExit({ discarding, go: navigation.goBack }),
    question: {
      visible: Boolean(exit?.asking),
      onConfirm: () => setExit({ discarding: true, go: exit.go }),
      onDismiss: () => setExit(null),
    },
  };
}
