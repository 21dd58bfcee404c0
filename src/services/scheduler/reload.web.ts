import * as v from 'valibot';

import { DELIVERY_GRACE_MS } from '../../core/alertRequest';
import type { Alert } from '../../core/alertRequest';
import type { Timers } from '../../core/everySecond';
import { SOUNDS } from '../../core/timeframes';

const KEY = 'candle-close.pending';

const Alerts = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(
    v.object({
      notificationId: v.string(),
      fireAt: v.number(),
      title: v.string(),
      body: v.optional(v.string()),
      sound: v.picklist(SOUNDS),
    }),
  ),
);

/**
 * Hands the pending alerts from one load of this tab to the next, so that one which comes due
 * during a reload still rings. Returns those that the load before left and that are not too late.
 */
export function carryOverReload(clock: Timers, pending: () => Alert[]): Alert[] {
  addEventListener('pagehide', () => sessionStorage.setItem(KEY, JSON.stringify(pending())));
  const left = v.safeParse(Alerts, sessionStorage.getItem(KEY));
  sessionStorage.removeItem(KEY);
  return left.success
    ? left.output.filter(({ fireAt }) => clock.now() - fireAt <= DELIVERY_GRACE_MS)
    : [];
}
