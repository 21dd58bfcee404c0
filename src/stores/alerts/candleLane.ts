import { alertAt, planWindow } from '../../core/alertPlan';
import type { AlertRules, PlannedAlert } from '../../core/alertPlan';
import { candleAlertId, isCandleAlertId, ringsAt } from '../../core/alertRequest';
import type { AlertRequest } from '../../core/alertRequest';
import { compareRequests } from '../../core/alertSteps';
import type { CandleState, SystemState } from '../../core/alertSteps';
import { wholeSecond } from '../../core/candles';
import { windowSteps } from '../../core/windowSteps';
import { i18n, t } from '../../i18n';
import { rememberLast } from '../rememberLast';
import type { Readable } from '../store';
import type { Lane } from './Lane';

// A title has no local time in it, so no change of zone can make a pending one wrong.
export function candleRequest(alert: PlannedAlert): AlertRequest {
  const { fireAt, sound, timeframeId: timeframe, offsetSec: seconds } = alert;
  const title = t(seconds === 0 ? 'alert.closed' : 'alert.closesIn', { timeframe, seconds });
  return { notificationId: candleAlertId(fireAt), fireAt, title, sound };
}

/** `leadMs` is how far ahead an alert must be for sync to add it. The app rings nearer ones. */
export function createCandleLane(rules: Readable<AlertRules>, leadMs: () => number): Lane {
  // Asked for before every step of a pass, and the same all through a second.
  const windowAt = rememberLast((current: AlertRules, second: number, _language: string) =>
    planWindow(current, second).map(candleRequest),
  );

  function window({ held, nowMs }: SystemState): AlertRequest[] {
    return windowAt(rules.get(), wholeSecond(nowMs), i18n.language).filter(
      ({ fireAt }) => fireAt - nowMs > leadMs() || held.some((old) => ringsAt(old, fireAt)),
    );
  }

  const withPlan = (state: SystemState): CandleState => ({
    ...state,
    routeAt: (instant) => alertAt(rules.get(), instant)?.route,
  });

  return {
    owns: isCandleAlertId,
    wants: ({ fireAt }) => alertAt(rules.get(), fireAt) !== null,
    steps: (state) => windowSteps(withPlan(state), window(state), t('alert.last')),
    unwanted: (state) => compareRequests(withPlan(state), []).wrong,
    confirmedUntil(state) {
      const planned = window(state);
      const isSet = ({ fireAt, title, sound }: AlertRequest): boolean =>
        state.held.some(
          (old) =>
            ringsAt(old, fireAt) &&
            (fireAt - state.nowMs <= state.rewriteMarginMs ||
              (old.title === title && old.sound === sound && state.isProven(old))),
        );
      const gap = planned.findIndex((request) => !isSet(request));
      return planned[(gap < 0 ? planned.length : gap) - 1]?.fireAt ?? 0;
    },
  };
}
