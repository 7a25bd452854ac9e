import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { OUT_OF_VIEW } from '../styles/browserRules';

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
