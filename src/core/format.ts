import { secondsLeft } from './candles';
import type { ClockFormat } from './settings';
import { wallDate, zoneOffsetMs } from './zones';

export function twoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

export interface DurationParts {
  hours: number;
  minutes: number;
  seconds: number;
}

export function splitDuration(totalSec: number): DurationParts {
  return {
    hours: Math.floor(totalSec / 3600),
    minutes: Math.floor(totalSec / 60) % 60,
    seconds: totalSec % 60,
  };
}

/** `H:MM:SS` from one hour up, `MM:SS` below. */
export function formatRemaining(totalSec: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSec);
  const tail = `${twoDigits(minutes)}:${twoDigits(seconds)}`;
  return hours > 0 ? `${hours}:${tail}` : tail;
}

/** What a candle's countdown reads. */
export function timeLeft(nowMs: number, periodSec: number): string {
  return formatRemaining(secondsLeft(nowMs, periodSec));
}

/** `HH:mm:ss`, or its last five characters. */
export function formatClock(ms: number, timeZone: string, format: ClockFormat = 'HHmmss'): string {
  return wallDate(ms, timeZone)
    .toISOString()
    .slice(format === 'mmss' ? 14 : 11, 19);
}

/** `HH:mm`, with the seconds only where leaving them out would move the time. */
export function formatMoment(ms: number, timeZone: string): string {
  return formatClock(ms, timeZone).replace(/:00$/, '');
}

/** `UTC+5:30`, `UTC−4` or `UTC`. */
export function formatOffset(ms: number, timeZone: string): string {
  const offsetSec = zoneOffsetMs(ms, timeZone) / 1000;
  const { hours, minutes } = splitDuration(Math.abs(offsetSec));
  if (offsetSec === 0) return 'UTC';
  return `UTC${offsetSec > 0 ? '+' : '−'}${hours}${minutes ? `:${twoDigits(minutes)}` : ''}`;
}
