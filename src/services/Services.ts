import type { BillingService } from './billing/BillingService';
import type { Clock } from './clock/Clock';
import type { Device } from './device/Device';
import type { LiveClock } from './liveClock/LiveClock';
import type { AlertScheduler } from './scheduler/AlertScheduler';
import type { Speaker } from './sound/Speaker';
import type { KeyValueStorage } from './storage/KeyValueStorage';

/** Everything outside the app. `App.tsx` passes the real versions and tests pass local ones. */
export interface Services {
  billing: BillingService;
  clock: Clock;
  device: Device;
  liveClock: LiveClock;
  newId(): string;
  scheduler: AlertScheduler;
  speaker: Speaker;
  storage: KeyValueStorage;
}
