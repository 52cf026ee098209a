import Timer from 'react-native-background-timer';
import type { BackgroundTimer } from '../system';

/** Unlike `runBackgroundTimer`, `setInterval` holds no Android wake lock. */
export const backgroundTimer: BackgroundTimer = {
  startInterval(callback, intervalMs) {
    const intervalId = Timer.setInterval(callback, intervalMs);
    return () => Timer.clearInterval(intervalId);
  },
};
