import { useApp } from './useApp';
import { useSetting } from './usePreferences';
import { useStore } from './useStore';

/** Whether candle alerts can ring: the bell is on and notifications are allowed. */
export function useBellOn(): boolean {
  const permission = useStore(useApp().alerts.permission) ?? 'granted';
  return useSetting('alertsOn') && permission === 'granted';
}
