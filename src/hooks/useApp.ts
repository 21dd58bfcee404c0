import { createContext, useContext, useSyncExternalStore } from 'react';

import type { Settings } from '../core/settings';
import type { Edit } from '../core/tier';
import type { App } from '../stores/startApp';
import type { Readable } from '../stores/store';

export const AppContext = createContext<App | null>(null);

/** False inside a screen that is mounted but not on show. */
export const ScreenFocusContext = createContext(true);

export function useApp(): App {
  const app = useContext(AppContext);
  if (!app) throw new Error('useApp needs an AppContext above it');
  return app;
}

export function useStore<T>(store: Readable<T>): T {
  return useSyncExternalStore(store.subscribe, store.get);
}

export function useSetting<K extends keyof Settings>(key: K): Settings[K] {
  const { settings } = useApp().preferences;
  return useSyncExternalStore(settings.subscribe, () => settings.get()[key]);
}

/** Tells which edits need Pro, and redraws its component when that can change. */
export function useIsLocked(): (edit: Edit) => boolean {
  const { preferences } = useApp();
  useStore(preferences.isPro);
  useStore(preferences.timeframes);
  return preferences.isLocked;
}

export function useTimeZone(): string {
  return useStore(useApp().preferences.timeZone);
}

const neverChanges = () => (): void => undefined;

/**
 * A value worked out from the current second. The component redraws only when that value changes,
 * and not at all while its screen is hidden.
 */
export function useTick<T extends string | number | boolean | null>(read: (nowMs: number) => T): T {
  const { ticker } = useApp();
  const subscribe = useContext(ScreenFocusContext) ? ticker.subscribe : neverChanges;
  return useSyncExternalStore(subscribe, () => read(ticker.get()));
}
