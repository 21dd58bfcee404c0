import type { Alert, AlertRequest } from '../../core/alertRequest';
import type { SoundName } from '../../core/timeframes';

export type Permission = 'undetermined' | 'granted' | 'denied';

export interface SchedulerHooks {
  /** A request has come due while the app runs. True asks the system to show and sound it. */
  onDue(request: AlertRequest): Promise<boolean>;
  /** The system threw away an alert that it had been asked to sound. */
  onDiscarded(request: AlertRequest): void;
  /** The pending list or the permission has changed by itself. */
  onChange(): void;
  onError(cause: unknown): void;
}

export interface SchedulerTraits {
  /** Whether `schedule` takes a request with `repeatMs`. */
  canRepeat: boolean;
  /** The system holds a request back until at least this long after it was written. */
  minLeadMs: number;
  /** Requests that are not durable count down an interval, which a clock change makes wrong. */
  countsIntervals: boolean;
}

export interface AlertScheduler {
  readonly traits: SchedulerTraits;
  /** True where pending alerts die with the page. */
  readonly needsOpenPage: boolean;
  /** Replaces a pending request with the same id. A time that has passed never rings. */
  schedule(request: AlertRequest): Promise<'scheduled' | 'denied'>;
  cancel(notificationId: string): Promise<void>;
  cancelAll(): Promise<void>;
  listPending(): Promise<AlertRequest[]>;
  /** Whether being listed proves that a request will ring, whichever run of the app wrote it. */
  isDurable(notificationId: string): boolean;
  permissionStatus(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** The sounds whose alerts the user has muted or blocked in the system's settings. */
  silencedSounds(): Promise<SoundName[]>;
  /** Takes the delivered alerts that `pick` returns out of the notification list. */
  dismissDelivered(pick: (delivered: AlertRequest[]) => AlertRequest[]): Promise<void>;
  /** Shows a notification now. Only where the system sounds no alert by itself, as in a browser. */
  notify?(alert: Alert, silent: boolean): Promise<void>;
  attach(hooks: SchedulerHooks): void;
}
