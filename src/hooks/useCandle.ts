import { stepsElapsed } from '../core/candles';
import { timeLeft } from '../core/format';
import { useTick } from './useTick';

/** Fine enough to look continuous; a long candle's progress then redraws only now and then. */
export const PROGRESS_STEPS = 120;

/** The share of the candle that has passed, in whole steps. */
export function useProgress(periodSec: number, steps = PROGRESS_STEPS): number {
  return useTick((now) => stepsElapsed(now, periodSec, steps)) / steps;
}

/** How many characters the longest of these countdowns has now. */
export function useCharacters(...periodsSec: number[]): number {
  return useTick((now) => Math.max(...periodsSec.map((period) => timeLeft(now, period).length)));
}
