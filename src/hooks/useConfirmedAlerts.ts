import type { PlannedAlert } from '../core/alertPlan';
import { useApp } from './useApp';
import { useStore } from './useStore';
import { useTick } from './useTick';

/** The confirmed alerts, less any that have rung since the system's list was last read. */
export function useConfirmedAlerts(): PlannedAlert[] {
  const confirmed = useStore(useApp().alerts.confirmed);
  const first = useTick((now) => confirmed.findIndex((alert) => alert.fireAt > now));
  return first < 0 ? [] : confirmed.slice(first);
}
