import { DELIVERY_GRACE_MS, ringKey, TIME_STOP_ALERT_ID } from '../../core/alertRequest';
import type { Alert } from '../../core/alertRequest';
import type { Clock } from '../../services/clock/Clock';
import { JUMP_MS } from '../deviceWatch';

/** Long enough to span a small step back of the clock, shorter than the shortest candle. */
const REMEMBER_MS = 30_000;

export type RingGate = (alert: Alert) => boolean;

/**
 * The last check before any sound while the app runs. It stops an alert that is no longer wanted,
 * a second ring for one instant, and the burst of stale alarms that follows a clock change.
 */
export function createRingGate(clock: Clock, isWanted: (alert: Alert) => boolean): RingGate {
  let recent: { key: string; uptime: number }[] = [];

  return (alert) => {
    const lateMs = clock.now() - alert.fireAt;
    // A trade is still open however late its Time Stop comes; a candle's close has gone.
    const tooLate = lateMs > DELIVERY_GRACE_MS && alert.notificationId !== TIME_STOP_ALERT_ID;
    // iOS counts an interval, which ends early by as much as the clock has been corrected unseen.
    if (lateMs < -JUMP_MS || tooLate || !isWanted(alert)) return false;

    const key = ringKey(alert);
    const uptime = clock.uptime();
    recent = recent.filter((ring) => uptime - ring.uptime < REMEMBER_MS);
    if (recent.some((ring) => ring.key === key)) return false;
    recent.push({ key, uptime });
    return true;
  };
}
