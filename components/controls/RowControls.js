import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';

/** The foot of a list row: one main control, then its RowActions. It wraps in large text. */
export default function RowControls({ main, children }) {
  return (
    <View style={styles.row}>
      <View style={styles.main}>{main}</View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  main: { flexGrow: 1, alignItems: 'flex-start' },
});
