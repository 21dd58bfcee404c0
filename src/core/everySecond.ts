import { wholeSecond } from './candles';

export interface Timers {
  /** The wall clock, in epoch ms. */
  now(): number;
  /** Returns the function that cancels the timer. */
  setTimer(callback: () => void, delayMs: number): () => void;
}

/**
 * Calls `onSecond` once for each new wall-clock second, until the returned function is called.
 * Every wait is measured afresh from the clock, so a late timer never adds up to drift.
 */
export function everySecond(timers: Timers, onSecond: (nowMs: number) => void): () => void {
  let second = wholeSecond(timers.now());
  let cancel = arm(timers.now());

  function arm(nowMs: number): () => void {
    return timers.setTimer(wake, Math.max(0, second + 1000 - nowMs));
  }

  function wake(): void {
    const nowMs = timers.now();
    const previous = second;
    second = wholeSecond(nowMs);
    // Armed first, so that a listener that throws cannot stop the clock.
    cancel = arm(nowMs);
    if (second !== previous) onSecond(nowMs);
  }

  return () => cancel();
}
