import type { TFunction } from 'i18next';

import { formatMoment } from '../core/format';
import { listedZone, wallDate, wallDay } from '../core/zones';

function dateWords(
  t: TFunction,
  ms: number,
  timeZone: string,
): { weekday?: string; month?: string; day: number } {
  const date = wallDate(ms, timeZone);
  return {
    weekday: t('date.weekdays').split(' ')[date.getUTCDay()],
    month: t('date.months').split(' ')[date.getUTCMonth()],
    day: date.getUTCDate(),
  };
}

/** `Wed 6 Jan` */
export function dayLabel(t: TFunction, ms: number, timeZone: string): string {
  return t('date.day', dateWords(t, ms, timeZone));
}

/** `13:00` on the day `today` (a `wallDay`), `Fri 01:00` within the week, then with the date. */
export function momentLabel(t: TFunction, ms: number, timeZone: string, today: number): string {
  const time = formatMoment(ms, timeZone);
  const daysAway = Math.abs(wallDay(ms, timeZone) - today);
  if (daysAway === 0) return time;
  return t(daysAway < 7 ? 'date.thisWeek' : 'date.later', { ...dateWords(t, ms, timeZone), time });
}

/** `Tokyo`. A device zone that is not on the list goes by the city in its IANA name. */
export function zoneLabel(t: TFunction, timeZone: string): string {
  const listed = listedZone(timeZone);
  return listed ? t(`zone.${listed}`) : timeZone.replace(/^.*\//, '').replace(/_/g, ' ');
}
