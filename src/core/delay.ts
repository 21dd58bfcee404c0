import type { Timers } from './everySecond';

/** Resolves after `ms` on the given timers. */
export function delay(timers: Timers, ms: number): Promise<void> {
  return new Promise((resolve) => timers.setTimer(resolve, ms));
}
