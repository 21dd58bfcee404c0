import { wholeSecond } from './candles';

/**
 * Timers and the wall clock run at different rates while the clock is being corrected. Waking this
 * long before the second to measure again keeps that difference out of the result.
 */
const LAST_LEG_MS = 25;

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
    const waitMs = second + 1000 - nowMs;
    return timers.setTimer(
      wake,
      waitMs > 2 * LAST_LEG_MS ? waitMs - LAST_LEG_MS : Math.max(0, waitMs),
    );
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
