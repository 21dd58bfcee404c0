import type { SoundName } from './timeframes';

/** One alert as the system holds it. Scheduling an id again replaces the earlier request. */
export interface AlertRequest {
  notificationId: string;
  fireAt: number;
  title: string;
  body?: string;
  sound: SoundName;
}

/** How long after its time an alert may still be on its way from the system. */
export const DELIVERY_GRACE_MS = 10_000;

/** Changing a request this close to its ring races the delivery, and can lose or double it. */
export const RACE_MS = 2000;

const CANDLE_PREFIX = 'candle-';

/** One id for every Time Stop, so that a new deadline replaces the old one in a single call. */
export const TIME_STOP_ALERT_ID = 'time-stop';
export const TEST_ALERT_ID = 'test-alert';

/** The id is the instant alone, so the system can never hold two candle alerts for one instant. */
export function candleAlertId(fireAt: number): string {
  return `${CANDLE_PREFIX}${fireAt}`;
}

export function isCandleAlertId(id: string): boolean {
  return id.startsWith(CANDLE_PREFIX);
}

/** Names one ring. The id is not enough, because Time Stop and the test alert reuse theirs. */
export function ringKey(alert: Pick<AlertRequest, 'notificationId' | 'fireAt'>): string {
  return `${alert.notificationId}@${alert.fireAt}`;
}

export function byFireAt(a: AlertRequest, b: AlertRequest): number {
  return a.fireAt - b.fireAt;
}

/** The request's first ring after `afterMs`, or Infinity if it has none. */
export function nextRing({ fireAt }: AlertRequest, afterMs: number): number {
  return fireAt > afterMs ? fireAt : Infinity;
}

export function ringsAt(request: AlertRequest, at: number): boolean {
  return nextRing(request, at - 1) === at;
}

/** Whether the two ring at the same times with the same title and sound. The body may differ. */
export function sameTrigger(a: AlertRequest, b: AlertRequest): boolean {
  return a.fireAt === b.fireAt && a.title === b.title && a.sound === b.sound;
}
