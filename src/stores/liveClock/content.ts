import { formatMoment } from '../../core/format';
import { clockOrigin, comingCloses, nextOriginChange } from '../../core/liveSchedule';
import { LIVE_LIFETIME_MS } from '../../core/liveStatus';
import type { ClockFormat } from '../../core/settings';
import { t } from '../../i18n';
import { zoneLabel } from '../../i18n/dates';
import type { LiveContent } from '../../services/liveClock/LiveClock';

/** What the lock screen needs from now until the activity that began at `startedAt` ends. */
export function liveContent(
  startedAt: number,
  nowMs: number,
  timeZone: string,
  format: ClockFormat,
): LiveContent {
  const endsAt = startedAt + LIVE_LIFETIME_MS;
  const changeAt = nextOriginChange(nowMs, endsAt, timeZone);
  return {
    zoneLabel: zoneLabel(t, timeZone, nowMs),
    format,
    clockOrigin: clockOrigin(nowMs, timeZone),
    change: changeAt ? { at: changeAt, clockOrigin: clockOrigin(changeAt, timeZone) } : null,
    drawnAt: nowMs,
    endsAt,
    closes: comingCloses(nowMs, endsAt).map((close) => ({
      ...close,
      time: formatMoment(close.closeAt, timeZone),
    })),
  };
}
