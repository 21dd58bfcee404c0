import type { Clock } from './Clock';

export const plainClock: Clock = {
  now: () => Date.now(),
  uptime: () => performance.now(),
  setTimer(callback, delayMs) {
    const handle = setTimeout(callback, delayMs);
    return () => clearTimeout(handle);
  },
};
