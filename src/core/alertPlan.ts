import { nextClose, wholeSecond } from './candles';
import { isShort } from './timeframes';
import type { OffsetSec, SoundName, TimeframeConfig, TimeframeId } from './timeframes';

/** iOS holds 64 requests; the rest are left for Time Stop and the test alert. */
export const WINDOW_SIZE = 60;

/** An alert that the app rings by its own timer is dropped when it is later than this. */
export const TIMER_TOLERANCE_MS = 2000;

export interface AlertSwitches {
  alertsOn: boolean;
  shortMode: boolean;
}

export interface PlannedAlert {
  timeframeId: TimeframeId;
  fireAt: number;
  closeAt: number;
  offsetSec: OffsetSec;
  sound: SoundName;
  /** Smaller timeframes with the same `fireAt`, largest first. They stay silent. */
  outranked: TimeframeId[];
}

function nextFire(config: TimeframeConfig, afterMs: number): number {
  const offsetMs = config.offsetSec * 1000;
  return nextClose(afterMs + offsetMs, config.periodSec) - offsetMs;
}

export function ringsInApp(id: TimeframeId, { shortMode }: AlertSwitches): boolean {
  return shortMode && isShort(id);
}

/** The one alert of an instant: that of the largest enabled timeframe due then, if any is. */
export function alertAt(
  timeframes: readonly TimeframeConfig[],
  fireAt: number,
): PlannedAlert | null {
  const [winner, ...losers] = timeframes
    .filter((config) => config.enabled && nextFire(config, fireAt - 1) === fireAt)
    .sort((a, b) => b.periodSec - a.periodSec);
  if (!winner) return null;
  return {
    timeframeId: winner.id,
    fireAt,
    closeAt: fireAt + winner.offsetSec * 1000,
    offsetSec: winner.offsetSec,
    sound: winner.sound,
    outranked: losers.map((config) => config.id),
  };
}

/** The rolling window: the nearest alerts after `nowMs` that the system must hold. */
export function planAlerts(
  timeframes: readonly TimeframeConfig[],
  switches: AlertSwitches,
  nowMs: number,
): PlannedAlert[] {
  // 1m and 5m outrank nothing larger, so skipping their instants changes no winner.
  const leaders = timeframes.filter((config) => config.enabled && !ringsInApp(config.id, switches));
  if (!switches.alertsOn || leaders.length === 0) return [];

  let cursor = nowMs;
  return Array.from({ length: WINDOW_SIZE }).flatMap(() => {
    cursor = Math.min(...leaders.map((config) => nextFire(config, cursor)));
    return alertAt(timeframes, cursor) ?? [];
  });
}

/** The short-mode alerts that came due after `sinceMs` and are still worth ringing at `nowMs`. */
export function inAppAlertsDue(
  timeframes: readonly TimeframeConfig[],
  switches: AlertSwitches,
  sinceMs: number,
  nowMs: number,
): PlannedAlert[] {
  const due: PlannedAlert[] = [];
  if (!switches.alertsOn) return due;
  for (let at = wholeSecond(nowMs); at > sinceMs && nowMs - at <= TIMER_TOLERANCE_MS; at -= 1000) {
    const alert = alertAt(timeframes, at);
    if (alert && ringsInApp(alert.timeframeId, switches)) due.push(alert);
  }
  return due;
}

/** Where the window would end with short mode on, or null when that would gain nothing. */
export function shortModeReach(
  timeframes: readonly TimeframeConfig[],
  switches: AlertSwitches,
  nowMs: number,
): number | null {
  const reach = (shortMode: boolean): number =>
    planAlerts(timeframes, { ...switches, shortMode }, nowMs).at(-1)?.fireAt ?? 0;
  const extended = reach(true);
  return extended > reach(switches.shortMode) ? extended : null;
}
