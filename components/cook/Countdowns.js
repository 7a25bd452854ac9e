import { useEffect } from 'react';
import { StyleSheet, Text, Vibration, View } from 'react-native';
import { colors, radius, space, type } from '../../styles/theme';
import PillButton from '../controls/PillButton';
import { announce } from '../feedback/announce';
import Icon from '../layout/Icon';
import { formatCountdown } from './useCountdowns';

const BUZZES = [0, 500, 300, 500, 300, 500];

function Countdown({ step, seconds, left, prominent, onStart, onReset }) {
  const up = left === 0;
  const started = left !== undefined;
  const ink = up ? colors.white : colors.ink;
  const verb = started ? 'Reset' : 'Start';

  useEffect(() => {
    if (!up) return;
    Vibration.vibrate(BUZZES);
    announce(`Time's up for step ${step}`);
  }, [up, step]);

  return (
    <View style={[styles.row, up && styles.up]}>
      <Icon name={up ? 'bell-ring' : 'timer-outline'} color={ink} />
      {!prominent && <Text style={[type.strong, { color: ink }]}>Step {step}</Text>}
      <Text
        role={up ? 'alert' : 'timer'}
        style={[styles.time, prominent && styles.prominent, { color: ink }]}
      >
        {up ? "Time's up" : formatCountdown(left ?? seconds)}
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

/** The timer of step `current`, if it has one, and any that were started on other steps. */
export default function Countdowns({ steps, current, countdowns }) {
  const { secondsLeft, start, reset } = countdowns;
  return (
    <View style={styles.list}>
      {steps
        .filter(({ order, timerSec }) => timerSec && (order === current || order in secondsLeft))
        .map(({ order, timerSec }) => (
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
    </View>
  );
}

const styles = StyleSheet.create({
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
  time: { ...type.title, ...type.figures, flex: 1 },
  prominent: { fontSize: 32, lineHeight: 44 },
  button: { minWidth: 80 },
});
