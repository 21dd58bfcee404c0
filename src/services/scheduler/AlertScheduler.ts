import type { AlertRequest } from '../../core/alertRequest';
import type { SoundName } from '../../core/timeframes';

export type Permission = 'undetermined' | 'granted' | 'denied';

export interface SchedulerHooks {
  /** Asked as an alert comes due while the app is open. False keeps it silent and unseen. */
  shouldRing(alert: AlertRequest): boolean;
  /** The pending list or the permission has changed by itself. */
  onChange(): void;
}

export interface AlertScheduler {
  /** True where pending alerts die with the page. */
  readonly needsOpenPage: boolean;
  /** Replaces a pending request with the same id. A time that has passed never rings. */
  schedule(request: AlertRequest): Promise<'scheduled' | 'denied'>;
  cancel(notificationId: string): Promise<void>;
  cancelAll(): Promise<void>;
  listPending(): Promise<AlertRequest[]>;
  permissionStatus(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** The sounds whose alerts the user has muted or blocked in the system's settings. */
  silencedSounds(): Promise<SoundName[]>;
  /** Takes the delivered alerts that `pick` returns out of the notification list. */
  dismissDelivered(pick: (delivered: AlertRequest[]) => AlertRequest[]): Promise<void>;
  attach(hooks: SchedulerHooks): void;
}
