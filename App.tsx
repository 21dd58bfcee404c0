import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { v4 as uuid } from 'uuid';

import { Root } from './src/navigation/Root';
import { createLocalBilling } from './src/services/billing/local';
import { createSystemClock } from './src/services/clock';
import { systemDevice } from './src/services/device';
import { createSystemLiveClock } from './src/services/liveClock';
import { refillInBackground } from './src/services/refill';
import { createSystemScheduler } from './src/services/scheduler';
import { createSystemSpeaker } from './src/services/sound';
import { systemStorage } from './src/services/storage';
import { startApp } from './src/stores/startApp';
import { MONO_FONT } from './src/theme';

const clock = createSystemClock();

// Started as the bundle loads, because a background launch mounts no component. It is exported
// because Fast Refresh reruns a file that exports only components, which would start a second app;
// with this export a change to the stores reloads the page instead.
export const app = startApp({
  // Only browsers know `onLine`; on a phone the demo store is always within reach.
  billing: createLocalBilling(systemStorage, clock, () => navigator.onLine !== false),
  clock,
  device: systemDevice,
  liveClock: createSystemLiveClock(clock),
  newId: uuid,
  scheduler: createSystemScheduler(clock),
  speaker: createSystemSpeaker(clock),
  storage: systemStorage,
});

refillInBackground(app.refill).catch(app.toasts.errorHandler('refill'));

export function App(): ReactElement | null {
  const [fontLoaded, fontError] = useFonts({ [MONO_FONT]: JetBrainsMono_700Bold });
  useEffect(() => {
    if (fontError) app.toasts.showError('font', fontError);
  }, [fontError]);
  return fontLoaded || fontError ? <Root app={app} /> : null;
}
