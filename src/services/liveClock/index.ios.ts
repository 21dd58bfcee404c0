import { isRunningInExpoGo } from 'expo';

import type { Timers } from '../../core/everySecond';
import type { LiveClock } from './LiveClock';
import { createLocalLiveClock } from './local';
import { createPhoneLiveClock } from './phone';

export function createSystemLiveClock(clock: Timers): LiveClock {
  if (isRunningInExpoGo()) return createLocalLiveClock(clock);
  // Required late: Expo Go lacks the native module, and importing it there throws.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { clockActivity } = require('./activity.ios') as typeof import('./activity.ios');
  return createPhoneLiveClock(clockActivity);
}
