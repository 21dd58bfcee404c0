import type { TFunction } from 'i18next';

import type { OffsetSec } from '../core/timeframes';

export function pointLabel(t: TFunction, seconds: OffsetSec): string {
  return seconds === 0 ? t('point.atClose') : t('point.before', { seconds });
}
