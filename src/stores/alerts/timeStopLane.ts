import { TIME_STOP_ALERT_ID } from '../../core/alertRequest';
import type { AlertRequest } from '../../core/alertRequest';
import { cancelSteps, rewriteSteps } from '../../core/alertSteps';
import type { SystemState } from '../../core/alertSteps';
import { TIME_STOP_SOUND } from '../../core/timeStop';
import type { TimeStop } from '../../core/timeStop';
import { t } from '../../i18n';
import type { Readable } from '../store';
import type { Lane } from './Lane';

export function timeStopRequest({ deadline }: TimeStop): AlertRequest {
  return {
    notificationId: TIME_STOP_ALERT_ID,
    fireAt: deadline,
    title: t('alert.timeStopTitle'),
    body: t('alert.timeStopBody'),
    sound: TIME_STOP_SOUND,
  };
}

export function createTimeStopLane(
  timer: Readable<TimeStop>,
  rungByApp: (alert: AlertRequest) => boolean,
): Lane {
  function wants({ fireAt }: AlertRequest): boolean {
    const { state, deadline } = timer.get();
    return fireAt === deadline && (state === 'running' || state === 'done');
  }

  // A finished timer's alert stays until the system delivers it, however late. It goes if the app
  // has sounded it, or if a clock set back has put it in the future again.
  const unwanted = ({ held, nowMs }: SystemState): AlertRequest[] =>
    held.filter(
      (request) =>
        !wants(request) ||
        (timer.get().state === 'done' && (request.fireAt > nowMs || rungByApp(request))),
    );

  return {
    owns: (id) => id === TIME_STOP_ALERT_ID,
    wants,
    unwanted,
    *steps(state) {
      const [existing] = state.held;
      if (timer.get().state === 'running' && timer.get().deadline > state.nowMs) {
        const write = timeStopRequest(timer.get());
        yield* existing ? rewriteSteps(state, existing, write) : [{ cancel: [], write }];
      }
      yield* cancelSteps(unwanted(state));
    },
    confirmedUntil: ({ held, isProven }) =>
      held.find((request) => wants(request) && isProven(request))?.fireAt ?? 0,
  };
}
