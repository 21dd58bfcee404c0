import type { GlyphName } from '../icons';

export const TABS = {
  home: { glyph: 'home', testID: 'tab-home' },
  timeframes: { glyph: 'candles', testID: 'tab-timeframes' },
  timeStop: { glyph: 'timer', testID: 'tab-time-stop' },
  appearance: { glyph: 'paints', testID: 'tab-appearance' },
  settings: { glyph: 'cog', testID: 'tab-settings' },
} satisfies Record<string, { glyph: GlyphName; testID: string }>;

export type TabName = keyof typeof TABS;
export type TabRoutes = Record<TabName, undefined>;
export const TAB_NAMES = Object.keys(TABS) as TabName[];
