import { useEffect, useRef, useState } from 'react';
import { AppState, Vibration } from 'react-native';
import { announce } from '../feedback/announce';

const TICK_MS = 250;
const BUZZES = [0, 500, 300, 500, 300, 500];

/** "4:05", or "1:30:00" from an hour up. */
export function formatCountdown(seconds) {
  const pad = (number) => String(number).padStart(2, '0');
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  return `${hours > 0 ? `${hours}:${pad(minutes)}` : minutes}:${pad(seconds % 60)}`;
}

/**
 * Countdowns by step number. Each holds the instant at which it ends, not a count of ticks, so
 * it is right after the app has been in the background. `secondsLeft[step]` is 0 once it is up.
 */
export function useCountdowns(initialEndsAt) {
  const [endsAt, setEndsAt] = useState(initialEndsAt);
  const [now, setNow] = useState(Date.now);
  const running = Object.values(endsAt).some((end) => end > now);

  useEffect(() => {
    if (!running) return undefined;
    const tick = () => setNow(Date.now());
    const timer = setInterval(tick, TICK_MS);
    const appState = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, [running]);

  const lastTick = useRef(now);
  useEffect(() => {
    for (const [step, end] of Object.entries(endsAt)) {
      if (end <= lastTick.current || end > now) continue;
      Vibration.vibrate(BUZZES);
      announce(`Time's up for step ${step}`);
    }
    lastTick.current = now;
  }, [endsAt, now]);

  return {
    endsAt,
    running,
    secondsLeft: Object.fromEntries(
      Object.entries(endsAt).map(([step, end]) => [
        step,
        Math.max(0, Math.ceil((end - now) / 1000)),
      ]),
    ),
    start(step, seconds) {
      const startedAt = Date.now();
      setNow(startedAt);
      setEndsAt((others) => ({ ...others, [step]: startedAt + seconds * 1000 }));
    },
    reset: (step) => setEndsAt(({ [step]: _dropped, ...others }) => others),
  };
}
