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

/** The id is the trigger alone, so the system can never hold two requests with one trigger. */
export function candleAlertId(fireAt: number, repeatMs?: number): string {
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

/** A repeat's latest ring up to `atMs`, as an alert of its own. A one-shot is its own ring. */
export function latestRing(request: AlertRequest, atMs: number): Alert {
  const { repeatMs, title, sound } = request;
  if (!repeatMs) return request;
  const fireAt = nextRing(request, atMs - repeatMs);
  return { notificationId: candleAlertId(fireAt), fireAt, title, sound };
}

/** Whether the two ring at the same times with the same title and sound. The body may differ. */
export function sameTrigger(a: AlertRequest, b: AlertRequest): boolean {
  return (
    a.fireAt === b.fireAt && a.repeatMs === b.repeatMs && a.title === b.title && a.sound === b.sound
  );
}
