import type { PlannedAlert } from '../core/alertPlan';
import { useApp, useStore, useTick } from './useApp';

/** The promised alerts, less any that have rung since the system's list was last read. */
export function useComingAlerts(): PlannedAlert[] {
  const promised = useStore(useApp().alerts.coming);
  const first = useTick((now) => promised.findIndex((alert) => alert.fireAt > now));
  return first < 0 ? [] : promised.slice(first);
}
