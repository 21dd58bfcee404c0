import type { AlertLane } from '../../core/alertDiff';
import { alertsAfter, takeAlerts, WINDOW_SIZE } from '../../core/alertPlan';
import type { AlertRules, PlannedAlert } from '../../core/alertPlan';
import { candleAlertId, isCandleAlertId, TIME_STOP_ALERT_ID } from '../../core/alertRequest';
import type { Timers } from '../../core/everySecond';
import type { AlertRequest } from '../../core/alertRequest';
import { TIME_STOP_SOUND } from '../../core/timeStop';
import type { TimeStop } from '../../core/timeStop';
import { t } from '../../i18n';
import type { Readable } from '../store';

// A title has no local time in it, so no change of zone can make a pending one wrong.
function titleOf({ timeframeId: timeframe, offsetSec: seconds }: PlannedAlert): string {
  return t(seconds === 0 ? 'alert.closed' : 'alert.closesIn', { timeframe, seconds });
}

export function candleRequest(alert: PlannedAlert): AlertRequest {
  const { fireAt, sound } = alert;
  return { notificationId: candleAlertId(fireAt), fireAt, title: titleOf(alert), sound };
}

export function candleLane(rules: Readable<AlertRules>): AlertLane {
  return {
    capacity: WINDOW_SIZE,
    owns: isCandleAlertId,
    wanted: (afterMs, limit) =>
      takeAlerts(alertsAfter(rules.get(), afterMs, 'system'), limit).map((alert, index) => ({
        ...candleRequest(alert),
        body: index === limit - 1 ? t('alert.last') : undefined,
      })),
  };
}

export function timeStopLane(timer: Readable<TimeStop>, clock: Timers): AlertLane {
  return {
    capacity: 1,
    owns: (id) => id === TIME_STOP_ALERT_ID,
    wanted(afterMs) {
      const { state, deadline } = timer.get();
      // A finished timer's alert may still be on its way, but is never set again for the future.
      const live = state === 'running' || (state === 'done' && deadline <= clock.now());
      if (!live || deadline <= afterMs) return [];
      return [
        {
          notificationId: TIME_STOP_ALERT_ID,
          fireAt: deadline,
          title: t('alert.timeStopTitle'),
          body: t('alert.timeStopBody'),
          sound: TIME_STOP_SOUND,
        },
      ];
    },
  };
}
