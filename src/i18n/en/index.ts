import { alerts } from './alerts';
import { common } from './common';
import { faults } from './faults';
import { home } from './home';
import { settings } from './settings';
import { timeStop } from './timeStop';

export const en = { ...alerts, ...common, ...faults, ...home, ...settings, ...timeStop };

export type Messages = typeof en;
