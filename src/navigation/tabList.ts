import type { IconName } from '../icons';

export const TABS = {
  home: { icon: 'home', testID: 'tab-home' },
  timeframes: { icon: 'candles', testID: 'tab-timeframes' },
  timeStop: { icon: 'timer', testID: 'tab-time-stop' },
  appearance: { icon: 'paints', testID: 'tab-appearance' },
  settings: { icon: 'cog', testID: 'tab-settings' },
} satisfies Record<string, { icon: IconName; testID: string }>;

export type TabName = keyof typeof TABS;
export type TabRoutes = Record<TabName, undefined>;
export const TAB_NAMES = Object.keys(TABS) as TabName[];
