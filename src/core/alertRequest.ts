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
