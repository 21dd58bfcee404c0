import type { SoundName } from './timeframes';

/** One ring. */
export interface Alert {
  notificationId: string;
  fireAt: number;
  title: string;
  body?: string;
  sound: SoundName;
}

/** What the system holds: one ring, or a repeat. Scheduling an id again replaces the request. */
export interface AlertRequest extends Alert {
  /** A minute, an hour or a day. `fireAt` is then the ring's place in that period, from the epoch. */
  repeatMs?: number;
}

/** How long after its time an alert may still be on its way from the system. */
export const DELIVERY_GRACE_MS = 10_000;

/** Changing a request this close to its ring races the delivery, and can lose or double it. */
export const RACE_MS = 2000;

const CANDLE_PREFIX = 'candle-';

/** One id for every Time Stop, so that a new deadline replaces the old one in a single call. */
export const TIME_STOP_ALERT_ID = 'time-stop';
export const TEST_ALERT_ID = 'test-alert';

/**
 * Names the times at which a candle request rings. A new request is given this as its id, but one
 * that replaces another keeps the other's id, so requests are always compared by trigger.
 */
export function triggerId({ fireAt, repeatMs }: Pick<AlertRequest, 'fireAt' | 'repeatMs'>): string {
  return repeatMs ? `${CANDLE_PREFIX}every-${repeatMs}-at-${fireAt}` : `${CANDLE_PREFIX}${fireAt}`;
}

export function isCandleAlertId(id: string): boolean {
  return id.startsWith(CANDLE_PREFIX);
}

/** Names one ring. The id is not enough, because Time Stop and the test alert reuse theirs. */
export function ringKey({ notificationId, fireAt }: Alert): string {
  return `${notificationId}@${fireAt}`;
}

export function byFireAt(a: Alert, b: Alert): number {
  return a.fireAt - b.fireAt;
}

/** The request's first ring after `afterMs`, or Infinity if it has none. */
export function nextRing({ fireAt, repeatMs }: AlertRequest, afterMs: number): number {
  if (repeatMs) return fireAt + (Math.floor((afterMs - fireAt) / repeatMs) + 1) * repeatMs;
  return fireAt > afterMs ? fireAt : Infinity;
}

export function ringsAt(request: AlertRequest, at: number): boolean {
  return nextRing(request, at - 1) === at;
}

/** Whether the two will ever ring at the same instant after `afterMs`. */
export function ringTogether(a: AlertRequest, b: AlertRequest, afterMs: number): boolean {
  // Each period divides the longer ones, so the rarer request's next ring decides.
  const [often, seldom] = (a.repeatMs ?? Infinity) < (b.repeatMs ?? Infinity) ? [a, b] : [b, a];
  const at = nextRing(seldom, afterMs);
  return at < Infinity && ringsAt(often, at);
}

/** The ring that a request stands for at `atMs`: a repeat's latest, or a one-shot's only one. */
export function latestRing(request: AlertRequest, atMs: number): Alert {
  const { notificationId, repeatMs, title, body, sound } = request;
  if (!isCandleAlertId(notificationId)) return request;
  const fireAt = repeatMs ? nextRing(request, atMs - repeatMs) : request.fireAt;
  return { notificationId: triggerId({ fireAt }), fireAt, title, body, sound };
}

/** Whether the two ring at the same times with the same title and sound. The body may differ. */
export function sameTrigger(a: AlertRequest, b: AlertRequest): boolean {
  return (
    a.fireAt === b.fireAt && a.repeatMs === b.repeatMs && a.title === b.title && a.sound === b.sound
  );
}
