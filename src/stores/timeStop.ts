import { addMinute, beginTimeStop, finishIfDue, NO_TIME_STOP } from '../core/timeStop';
import type { TimeStop } from '../core/timeStop';
import type { Services } from '../services/Services';
import type { Readable, Store } from './store';

export interface TimeStopStore {
  timer: Readable<TimeStop>;
  /** Replaces a running timer; the screen asks first. */
  start(durationSec: number): void;
  addMinute(): void;
  cancel(): void;
  dismissExit(): void;
  finishIfDue(): void;
}

export function createTimeStop({ clock, newId }: Services, timer: Store<TimeStop>): TimeStopStore {
  const current = (): TimeStop => finishIfDue(timer.get(), clock.now());
  return {
    timer,
    start: (durationSec) => timer.set(beginTimeStop(newId(), durationSec, clock.now())),
    addMinute: () => timer.set(addMinute(current())),
    cancel: () => timer.set({ ...timer.get(), state: 'cancelled', notificationId: null }),
    dismissExit: () => timer.set(NO_TIME_STOP),
    finishIfDue: () => timer.set(current()),
  };
}
