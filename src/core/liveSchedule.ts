import { nextClose } from './candles';
import { PERIOD_SEC } from './timeframes';
import { DAY_MS, OFFSET_STEP_MS, wallDay, zoneOffsetMs } from './zones';

export interface ComingClose {
  timeframeId: '4H' | '1D';
  closeAt: number;
}

/**
 * The 4H and 1D closes up to `endsAt` and the first of each after it. The lock screen cannot move
 * on to a later close by itself, so it is given every one that it will need.
 */
export function comingCloses(nowMs: number, endsAt: number): ComingClose[] {
  return (['4H', '1D'] as const).flatMap((timeframeId) => {
    const closes: ComingClose[] = [];
    let closeAt = nowMs;
    do {
      closeAt = nextClose(closeAt, PERIOD_SEC[timeframeId]);
      closes.push({ timeframeId, closeAt });
    } while (closeAt < endsAt);
    return closes;
  });
}

/** The instant from which a stopwatch would now read the same as the zone's clock. */
export function clockOrigin(ms: number, timeZone: string): number {
  return wallDay(ms, timeZone) * DAY_MS - zoneOffsetMs(ms, timeZone);
}

/** The first midnight or offset change before `endsAt`, when that stopwatch stops being right. */
export function nextOriginChange(nowMs: number, endsAt: number, timeZone: string): number | null {
  const origin = clockOrigin(nowMs, timeZone);
  for (let at = nextClose(nowMs, OFFSET_STEP_MS / 1000); at < endsAt; at += OFFSET_STEP_MS) {
    if (clockOrigin(at, timeZone) !== origin) return at;
  }
  return null;
}
