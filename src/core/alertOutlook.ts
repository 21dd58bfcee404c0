import { alertAt, alertRules, alertsAfter, planWindow } from './alertPlan';
import type { AlertRules, AlertSettings } from './alertPlan';
import { planRepeats } from './alertRepeats';
import type { TimeframeConfig } from './timeframes';

/** Whether this close rings, under its own timeframe's name or under a larger one's. */
export function closeRings(
  rules: AlertRules,
  { id, offsetSec }: TimeframeConfig,
  closeAt: number,
): boolean {
  const alert = alertAt(rules, closeAt - offsetSec * 1000);
  return alert !== null && (alert.timeframeId === id || alert.outranked.includes(id));
}

/** Whether the alert hours silence a close between now and the next alert. */
export function isQuiet(rules: AlertRules, nowMs: number, nextAlertAt: number): boolean {
  const dayAndNight = rules.map((rule) => ({ ...rule, hours: null }));
  return !alertsAfter(dayAndNight, nowMs, { untilMs: nextAlertAt - 1 }).next().done;
}

/**
 * How far the system's alerts would reach with short mode on: Infinity if they would repeat, and
 * null when that is no further than now.
 */
export function shortModeReach(
  timeframes: readonly TimeframeConfig[],
  settings: AlertSettings,
  nowMs: number,
  canRepeat: boolean,
): number | null {
  function reach(shortMode: boolean): number {
    const rules = alertRules(timeframes, { ...settings, shortMode });
    if (canRepeat && planRepeats(rules, nowMs)) return Infinity;
    return planWindow(rules, nowMs).at(-1)?.fireAt ?? 0;
  }
  const extended = reach(true);
  return extended > reach(settings.shortMode) ? extended : null;
}
