import { openSettings } from 'expo-linking';

import type { Device } from './Device';
import { sensors } from './sensors';

export const systemDevice: Device = { ...sensors, openSettings, page: null };
