import type { AlertRequest } from '../../core/alertRequest';
import type { SoundName } from '../../core/timeframes';

export type Permission = 'undetermined' | 'granted' | 'denied';

export interface SchedulerHooks {
  /** An alert has come due while the app runs. True asks the system to show and sound it. */
  onDue(alert: AlertRequest): Promise<boolean>;
  /** The pending list or the permission has changed by itself. */
  onChange(): void;
  onError(cause: unknown): void;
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
  /** Shows a notification now. Only where the system sounds no alert by itself, as in a browser. */
  notify?(alert: AlertRequest, silent: boolean): Promise<void>;
  attach(hooks: SchedulerHooks): void;
}
