import type { Timers } from '../../core/everySecond';
import { liveMinutesLeft } from '../../core/liveStatus';
import type { LiveClock } from './LiveClock';

/** Shows nothing outside the app: the stored `startedAt` is its whole state. */
export function createLocalLiveClock(clock: Timers): LiveClock {
  return {
    onLockScreen: false,
    start: async () => ({ activityId: null }),
    update: async () => undefined,
    end: async () => undefined,
    status: async (startedAt) =>
      liveMinutesLeft(startedAt, clock.now()) > 0 ? 'running' : 'expired',
  };
}
