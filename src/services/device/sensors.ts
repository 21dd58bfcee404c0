import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import type { Device } from './Device';

/** The part of `Device` that phones and browsers read in the same way. */
export const sensors: Omit<Device, 'openSettings' | 'page'> = {
  // iOS is "inactive" under Control Centre or a system prompt, with the countdown still on show.
  isForeground: () => AppState.currentState !== 'background',
  onPresenceChange(listener) {
    AppState.addEventListener('change', listener);
  },
  timeZone: () => getCalendars()[0].timeZone,
  languages: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
};
