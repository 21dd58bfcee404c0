import { stepsElapsed } from '../core/candles';
import { timeLeft } from '../core/format';
import { useTick } from './useTick';

/** Fine enough to look continuous; a long candle's progress then redraws only now and then. */
export const PROGRESS_STEPS = 120;

export function useTimeLeft(periodSec: number): string {
  return useTick((now) => timeLeft(now, periodSec));
}

/** The share of the candle that has passed, in whole steps. */
export function useProgress(periodSec: number, steps = PROGRESS_STEPS): number {
  return useTick((now) => stepsElapsed(now, periodSec, steps)) / steps;
}
