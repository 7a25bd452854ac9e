import { StyleSheet, Text, View } from 'react-native';
import { formatPence } from '../../core/money.js';
import { byPain, bySaving } from '../../core/savings/steps.js';
import { colors, radius, space, type } from '../../styles/theme';
import { counted } from '../basket/basketText';
import PillButton from '../controls/PillButton';
import MoneyRow from '../spend/MoneyRow';
import { textFor } from './stepText';

function verdictOn({ changePence, leftPence }, { leastDeliveryPence }) {
  const saving = formatPence(-changePence);
  const delivery = leastDeliveryPence ? ' after the cheapest delivery' : '';
  return leftPence < 0
    ? `Save ${saving} without dropping anything. You would still be ${formatPence(-leftPence)} over${delivery}.`
    : `Save ${saving} and have ${formatPence(leftPence)} left${delivery}.`;
}

const mostPainfulFirst = (a, b) => byPain(b, a) || bySaving(a, b);

/** The least painful steps that are enough, each listed, and the button that takes them all. */
export default function OneTapFix({ fix, figures, busy, onTake }) {
  return (
    <View testID="one-tap-fix" style={styles.card}>
      <Text style={type.strong}>{verdictOn(fix, figures)}</Text>
      <PillButton
        icon="swap-horizontal"
        label={`Apply ${counted(fix.steps.length, 'change')}`}
        busy={busy}
        onPress={() => onTake(fix.steps)}
      />
      <View>
        {[...fix.steps].sort(mostPainfulFirst).map((step, index) => {
          const { title, details } = textFor(step);
          return (
            <MoneyRow
              key={index}
              label={title}
              detail={details.filter(Boolean).join('\n')}
              signed
              pence={step.changePence}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.greenTint,
  },
});
