import { ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { colors, radius, space, type } from '../../styles/theme';
import PillButton from '../controls/PillButton';
import Icon from '../layout/Icon';
import { formatCountdown } from './useCountdowns';

// More timers than fit in this share of the screen scroll, so that the step stays in view.
const MAX_HEIGHT_SHARE = 0.28;

function Countdown({ step, seconds, left, prominent, onStart, onReset }) {
  const started = left !== undefined;
  const verb = started ? 'Reset' : 'Start';

  return (
    <View style={styles.row}>
      <Icon name="timer-outline" color={colors.ink} />
      {!prominent && <Text style={type.strong}>Step {step}</Text>}
      <Text role="timer" style={[styles.time, prominent && styles.prominent]}>
        {formatCountdown(left ?? seconds)}
      </Text>
      <PillButton
        compact
        variant={started ? 'outline' : 'primary'}
        label={verb}
        aria-label={`${verb} the timer for step ${step}`}
        onPress={started ? onReset : onStart}
        style={styles.button}
      />
    </View>
  );
}

function TimesUp({ steps, onClear }) {
  return (
    <View style={[styles.row, styles.up]}>
      <Icon name="bell-ring" color={colors.white} />
      <Text role="alert" style={styles.upText}>
        {`Time's up for ${steps.length === 1 ? 'step' : 'steps'} ${steps.join(', ')}`}
      </Text>
      <PillButton
        compact
        variant="outline"
        label="Clear"
        aria-label="Clear finished timers"
        onPress={onClear}
        style={styles.button}
      />
    </View>
  );
}

/** One row for all finished timers, then the timer of step `current`, then others that run. */
export default function Countdowns({ steps, current, countdowns }) {
  const { secondsLeft, start, reset } = countdowns;
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_SHARE;
  const finished = Object.keys(secondsLeft).filter((order) => secondsLeft[order] === 0);
  const timers = [
    ...steps.filter(({ order, timerSec }) => order === current && timerSec),
    ...steps.filter(({ order }) => order !== current && order in secondsLeft),
  ].filter(({ order }) => secondsLeft[order] !== 0);

  return (
    <ScrollView style={[styles.frame, { maxHeight }]} contentContainerStyle={styles.list}>
      {finished.length > 0 && <TimesUp steps={finished} onClear={() => finished.forEach(reset)} />}
      {timers.map(({ order, timerSec }) => (
        <Countdown
          key={order}
          step={order}
          seconds={timerSec}
          left={secondsLeft[order]}
          prominent={order === current}
          onStart={() => start(order, timerSec)}
          onReset={() => reset(order)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0 },
  list: { gap: space.sm, paddingTop: space.sm, paddingHorizontal: space.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: colors.mist,
  },
  up: { backgroundColor: colors.danger },
  upText: { ...type.strong, flex: 1, color: colors.white },
  time: { ...type.title, ...type.figures, flex: 1 },
  prominent: { fontSize: 32, lineHeight: 44 },
  button: { minWidth: 80 },
});
