import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatPence } from '../../core/money.js';
import { selectLimit } from '../../store/basket/selectors';
import { colors, space, TOUCH, type } from '../../styles/theme';
import Touchable from '../controls/Touchable';
import Icon from '../layout/Icon';
import LimitDialog from './LimitDialog';

// The bar is pinned, so at the largest text sizes it would otherwise leave no room for the screen.
export const BarText = (props) => <Text maxFontSizeMultiplier={1.6} {...props} />;

function LimitButton() {
  const limitPence = useSelector(selectLimit);
  const [editing, setEditing] = useState(false);
  const limit = limitPence === null ? null : formatPence(limitPence);
  return (
    <>
      <Touchable
        aria-label={limit ? `Limit ${limit}. Change` : 'Set a limit'}
        onPress={() => setEditing(true)}
        style={styles.limit}
      >
        <View style={styles.label}>
          <BarText style={limit ? styles.word : styles.invitation}>
            {limit ? 'Limit' : 'Set a limit'}
          </BarText>
          <Icon name="pencil" size={13} color={colors.green} />
        </View>
        {limit && <BarText style={styles.amount}>{limit}</BarText>}
      </Touchable>
      <LimitDialog visible={editing} onDismiss={() => setEditing(false)} />
    </>
  );
}

/** The spend bar's dark strip, which always has the limit at its right. `foot` goes below. */
export default function BarFrame({ foot, children }) {
  return (
    <View testID="spend-bar" style={styles.bar}>
      <View style={styles.row}>
        {children}
        <LimitButton />
      </View>
      {foot}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.ink },
  row: { flexDirection: 'row' },
  limit: {
    minWidth: TOUCH,
    minHeight: TOUCH,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingLeft: space.md,
    paddingRight: space.lg,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  word: { ...type.label, fontWeight: '400', color: colors.hairline },
  invitation: { ...type.strong, fontSize: 14, color: colors.green },
  amount: { ...type.strong, ...type.figures, fontSize: 14, color: colors.white },
});
