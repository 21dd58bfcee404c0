import { addMinute, beginTimeStop, finishIfDue, moveBack, NO_TIME_STOP } from '../core/timeStop';
import type { TimeStop } from '../core/timeStop';
import type { Services } from '../services/Services';
import { JUMP_MS } from './deviceWatch';
import type { Preferences } from './preferences';
import type { Readable, Store } from './store';

export interface TimeStopStore {
  timer: Readable<TimeStop>;
  /** Replaces a running timer; the screen asks first. */
  start(durationSec: number): void;
  addMinute(): void;
  cancel(): void;
  dismissExit(): void;
  /** Follows a clock that was set back, and ends a timer whose time is up. */
  refresh(): void;
}

export function createTimeStop(
  { clock, newId }: Services,
  timer: Store<TimeStop>,
  preferences: Preferences,
): TimeStopStore {
  const endUptime = (): number => timer.get().deadline - clock.now() + clock.uptime();
  // Setting the clock does not move the uptime, so this tells when time left has grown.
  let latestEnd = Infinity;
  timer.subscribe(() => {
    // A clock set back while the app was closed shows only as more time left than the whole length.
    latestEnd = Math.min(endUptime(), clock.uptime() + timer.get().durationSec * 1000);
  });

  function current(): TimeStop {
    const stored = timer.get();
    if (stored.state !== 'running') return stored;
    latestEnd = Math.min(latestEnd, endUptime());
    const grownMs = endUptime() - latestEnd;
    return finishIfDue(grownMs > JUMP_MS ? moveBack(stored, grownMs) : stored, clock.now());
  }

  return {
    timer,
    start(durationSec) {
      timer.set(beginTimeStop(newId(), durationSec, clock.now()));
      preferences.apply({ kind: 'settings', patch: { lastTimeStopSec: durationSec } });
    },
    addMinute: () => timer.set(addMinute(current())),
    cancel: () => timer.set({ ...timer.get(), state: 'cancelled', notificationId: null }),
    dismissExit: () => timer.set(NO_TIME_STOP),
    refresh: () => timer.set(current()),
  };
}
