import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

// For a rule in styles/browser.css. Phones ignore it.
const OUT_OF_VIEW = { dataSet: { outOfView: '' } };

/** Holds one tab's stack. Phones put a hidden tab to rest by themselves, and browsers don't. */
export default function TabFrame({ children }) {
  const focused = useIsFocused();
  return (
    <View {...(!focused && OUT_OF_VIEW)} style={styles.frame}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
