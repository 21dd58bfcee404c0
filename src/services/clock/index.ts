import type { Clock } from './Clock';
import { plainClock } from './plain';

export function createSystemClock(): Clock {
  return plainClock;
}
