import type { ClockFormat } from '../../core/settings';

/** All that the lock screen shows. It is plain JSON, as the layout runs outside the app. */
export interface LiveContent {
  zoneLabel: string;
  format: ClockFormat;
  /** A stopwatch started at this instant reads as the zone's clock. */
  clockOrigin: number;
  /** The next midnight or offset change, and the origin from then on. */
  change: { at: number; clockOrigin: number } | null;
  drawnAt: number;
  endsAt: number;
  closes: { timeframeId: string; time: string; closeAt: number }[];
}

export interface LiveClock {
  /** False where there is no Live Activity, and the app shows a preview in its place. */
  readonly onLockScreen: boolean;
  /** Replaces any running activity. */
  start(content: LiveContent): Promise<{ activityId: string | null } | 'disabled'>;
  update(content: LiveContent): Promise<void>;
  end(): Promise<void>;
  /** The state of the activity that was started at that instant. */
  status(startedAt: number): Promise<'running' | 'expired' | 'disabled'>;
}
