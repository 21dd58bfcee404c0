import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';

import type { Device } from './Device';
import { sensors } from './sensors';

export const systemDevice: Device = {
  ...sensors,
  onPresenceChange(listener) {
    sensors.onPresenceChange(listener);
    // Android sends only this when its shade closes, where Do Not Disturb may have been switched.
    AppState.addEventListener('focus', listener);
  },
  openSettings,
  page: null,
};
