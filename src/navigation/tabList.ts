import type { TabName } from '../hooks/useOpenTab';
import type { IconName } from '../icons';

export const TABS = {
  home: { icon: 'home', testID: 'tab-home' },
  timeframes: { icon: 'candles', testID: 'tab-timeframes' },
  timeStop: { icon: 'timer', testID: 'tab-time-stop' },
  appearance: { icon: 'paints', testID: 'tab-appearance' },
  settings: { icon: 'cog', testID: 'tab-settings' },
} satisfies Record<TabName, { icon: IconName; testID: string }>;

export const TAB_NAMES = Object.keys(TABS) as TabName[];
