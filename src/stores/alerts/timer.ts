import { alertsDue } from '../../core/alertPlan';
import type { AlertRules } from '../../core/alertPlan';
import { candleAlertId, ringKey } from '../../core/alertRequest';
import type { Permission } from '../../services/scheduler/AlertScheduler';
import type { Services } from '../../services/Services';
import type { Readable } from '../store';
import type { RingGate } from './ringGate';

/** Short mode's route: 1m and 5m ring from the ticker and never reach the system. */
export interface InAppRinger {
  ringDue(): void;
  /** Forgets the time spent away, so that nothing from it is replayed. */
  skipToNow(): void;
}

export function createInAppRinger(
  { clock, speaker }: Services,
  rules: Readable<AlertRules>,
  permission: Readable<Permission | null>,
  mayRing: RingGate,
): InAppRinger {
  let checkedUntil = clock.now();

  return {
    ringDue() {
      // The bell is disabled without permission, so nothing may ring that it could not stop.
      if (permission.get() !== 'granted') return;
      const since = checkedUntil;
      checkedUntil = clock.now();
      for (const due of alertsDue(rules.get(), since, checkedUntil)) {
        const alert = { notificationId: candleAlertId(due.fireAt), fireAt: due.fireAt };
        if (due.route === 'app' && mayRing(alert)) void speaker.ring(ringKey(alert), due.sound);
      }
    },
    skipToNow() {
      checkedUntil = clock.now();
    },
  };
}
