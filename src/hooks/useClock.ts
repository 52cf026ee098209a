import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getDeviceDate, MINUTE_MS, type LocalDate } from '../domain/localTime';
import { useRuntime } from './useRuntime';

const TICK_INTERVAL_MS = 20_000;

function subscribeToTime(onChange: () => void): () => void {
  const timer = setInterval(onChange, TICK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Updates after midnight and on returning to the foreground. */
export function useToday(): LocalDate {
  const { clock } = useRuntime();
  return useSyncExternalStore(subscribeToTime, () => getDeviceDate(clock.now()));
}

/** The start of the current minute, in milliseconds since the epoch. */
export function useCurrentMinuteMs(): number {
  const { clock } = useRuntime();
  return useSyncExternalStore(
    subscribeToTime,
    () => Math.floor(clock.now().getTime() / MINUTE_MS) * MINUTE_MS,
  );
}
