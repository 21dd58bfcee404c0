import { alertsDue } from '../../core/alertPlan';
import type { AlertRules } from '../../core/alertPlan';
import { candleRequest } from './lanes';
import type { Permission } from '../../services/scheduler/AlertScheduler';
import type { Timers } from '../../core/everySecond';
import type { Readable } from '../store';
import type { Ringer } from './ringer';

/** Short mode's route: 1m and 5m ring from the ticker and never reach the system. */
export interface AlertTimer {
  ringDue(): void;
  /** Forgets the time spent away, so that nothing from it is replayed. */
  skipToNow(): void;
}

export function createAlertTimer(
  clock: Timers,
  rules: Readable<AlertRules>,
  permission: Readable<Permission | null>,
  ringer: Ringer,
): AlertTimer {
  let checkedUntil = clock.now();

  return {
    ringDue() {
      // The bell is disabled without permission, so nothing may ring that it could not stop.
      if (permission.get() !== 'granted') return;
      const since = checkedUntil;
      checkedUntil = clock.now();
      for (const due of alertsDue(rules.get(), since, checkedUntil)) {
        if (due.route === 'app') void ringer.ring(candleRequest(due), 'app');
      }
    },
    skipToNow() {
      checkedUntil = clock.now();
    },
  };
}
