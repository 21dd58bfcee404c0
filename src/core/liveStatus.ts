/** iOS ends a Live Activity after this long. */
export const LIVE_LIFETIME_MS = 8 * 3_600_000;
const WARN_MINUTES = 60;

export const LIVE_STATES = ['off', 'running', 'expired'] as const;

export interface LiveActivity {
  activityId: string | null;
  startedAt: number;
  state: (typeof LIVE_STATES)[number];
}

export const NO_LIVE_ACTIVITY: LiveActivity = { activityId: null, startedAt: 0, state: 'off' };

export type LiveChipState = LiveActivity['state'] | 'expiring' | 'disabled';

/** Rounded up: zero only once the activity is over. */
export function liveMinutesLeft(startedAt: number, nowMs: number): number {
  return Math.max(0, Math.ceil((startedAt + LIVE_LIFETIME_MS - nowMs) / 60_000));
}

export function liveChipState(
  activity: LiveActivity,
  refused: boolean,
  nowMs: number,
): LiveChipState {
  if (refused) return 'disabled';
  if (activity.state !== 'running') return activity.state;
  const minutes = liveMinutesLeft(activity.startedAt, nowMs);
  if (minutes === 0) return 'expired';
  return minutes <= WARN_MINUTES ? 'expiring' : 'running';
}
