import { useTranslation } from 'react-i18next';

import { wallDay } from '../core/zones';
import { momentLabel } from '../i18n/dates';
import { useTimeZone } from './usePreferences';
import { useTick } from './useTick';

/** Prints instants in the chosen zone, and redraws its component when that zone's day turns. */
export function useTimeFormatter(): (ms: number) => string {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const today = useTick((now) => wallDay(now, timeZone));
  return (ms) => momentLabel(t, ms, timeZone, today);
}
