import { DELIVERY_GRACE_MS, ringKey } from '../../core/alertRequest';
import type { AlertRequest } from '../../core/alertRequest';
import type { Clock } from '../../services/clock/Clock';
import { JUMP_MS } from '../deviceWatch';

/** Long enough to span a small step back of the clock, shorter than the shortest candle. */
const REMEMBER_MS = 30_000;

export type RingGate = (alert: Pick<AlertRequest, 'notificationId' | 'fireAt'>) => boolean;

/**
 * The last check before any sound while the app is open, whichever route the alert took. It stops
 * a second ring for one instant, and the burst of stale alarms that follows a clock change.
 */
export function createRingGate(clock: Clock): RingGate {
  let recent: { key: string; uptime: number }[] = [];

  return (alert) => {
    const lateMs = clock.now() - alert.fireAt;
    // iOS counts an interval, which ends early by as much as the clock has been corrected unseen.
    if (lateMs < -JUMP_MS || lateMs > DELIVERY_GRACE_MS) return false;

    const key = ringKey(alert);
    const uptime = clock.uptime();
    recent = recent.filter((ring) => uptime - ring.uptime < REMEMBER_MS);
    if (recent.some((ring) => ring.key === key)) return false;
    recent.push({ key, uptime });
    return true;
  };
}
