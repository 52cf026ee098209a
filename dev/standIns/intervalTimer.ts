import type { BackgroundTimer } from '../../src/platform/system';

export const INTERVAL_TIMER: BackgroundTimer = {
  startInterval(callback, intervalMs) {
    const timer = setInterval(callback, intervalMs);
    return () => clearInterval(timer);
  },
};
