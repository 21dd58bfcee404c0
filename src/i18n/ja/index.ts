import type { Messages } from '../en';
import { alerts } from './alerts';
import { common } from './common';
import { faults } from './faults';
import { home } from './home';
import { settings } from './settings';
import { timeStop } from './timeStop';

/** Machine-made translation. */
export const ja: Messages = { ...alerts, ...common, ...faults, ...home, ...settings, ...timeStop };
