import type { TFunction } from 'i18next';

import { splitDuration } from '../core/format';

/** `30 s`, `5 min` or `1 h 30 min`. */
export function lengthLabel(t: TFunction, totalSec: number): string {
  const parts = splitDuration(totalSec);
  return (['hours', 'minutes', 'seconds'] as const)
    .filter((unit) => parts[unit] > 0)
    .map((unit) => t(`length.${unit}`, { value: parts[unit] }))
    .join(' ');
}
