import { useTranslation } from 'react-i18next';

import { wallDay, zoneOffsetMs } from '../core/zones';
import { momentLabel, repeatMark, zoneLabel } from '../i18n/dates';
import { useApp } from './useApp';
import { useTimeZone } from './usePreferences';
import { useTick } from './useTick';

/** The chosen zone's calendar day, counted from the epoch. */
export function useToday(): number {
  const timeZone = useTimeZone();
  return useTick((now) => wallDay(now, timeZone));
}

/** Prints instants in the chosen zone, with the day when that is not today. */
export function useTimeFormatter(): (ms: number, time?: string) => string {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const today = useToday();
  return (ms, time) => momentLabel(t, ms, timeZone, today, time) + repeatMark(t, ms, timeZone);
}

export function useZoneLabel(): string {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  // The label can hold the offset, so it is drawn again when that changes.
  useTick((now) => zoneOffsetMs(now, timeZone));
  return zoneLabel(t, timeZone, useApp().ticker.get());
}
