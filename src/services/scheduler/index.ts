import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Clock } from '../clock/Clock';
import type { Speaker } from '../sound/Speaker';
import type { AlertScheduler } from './AlertScheduler';
import { createPhoneScheduler } from './phone';

/** A phone keeps time and plays the sound by itself; only the browser twin needs the arguments. */
export function createSystemScheduler(_clock: Clock, _speaker: Speaker): AlertScheduler {
  return createPhoneScheduler(Notifications, Platform.OS);
}
