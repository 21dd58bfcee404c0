import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Clock } from '../clock/Clock';
import type { AlertScheduler } from './AlertScheduler';
import { createPhoneScheduler } from './phone';

/** A phone keeps time by itself; only the browser's version needs the clock. */
export function createSystemScheduler(_clock: Clock): AlertScheduler {
  return createPhoneScheduler(Notifications, Platform.OS);
}
