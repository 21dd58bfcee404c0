import { byFireAt, isCandleAlertId } from '../../core/alertRequest';
import type { AlertScheduler } from '../../services/scheduler/AlertScheduler';
import type { Toasts } from '../toasts';

/** Takes delivered candle alerts out of the notification list, all but the newest few. */
export type ClearDelivered = (keepNewest: number) => Promise<void>;

/** Android drops new notifications once a few dozen have piled up. */
export function createClearDelivered(scheduler: AlertScheduler, toasts: Toasts): ClearDelivered {
  let queue = Promise.resolve();
  let waitingKeep: number | null = null;

  function clear(): Promise<void> {
    const keep = waitingKeep ?? 0;
    waitingKeep = null;
    return scheduler.dismissDelivered((delivered) =>
      delivered
        .filter((alert) => isCandleAlertId(alert.notificationId))
        .sort(byFireAt)
        .reverse()
        .slice(keep),
    );
  }

  // A burst of deliveries shares one clearing, or its calls would hold up those that set alerts.
  return (keepNewest) => {
    if (waitingKeep === null) queue = queue.then(clear).catch(toasts.errorHandler('dismiss'));
    waitingKeep = Math.min(waitingKeep ?? keepNewest, keepNewest);
    return queue;
  };
}
