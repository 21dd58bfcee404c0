import { useMemo } from 'react';

import { planWindow } from '../core/alertPlan';
import type { PlannedAlert } from '../core/alertPlan';
import { useApp } from './useApp';
import { useStore } from './useStore';
import { useTick } from './useTick';

/** The coming alerts that the system has been seen to hold. */
export function useConfirmedAlerts(): PlannedAlert[] {
  const { alerts, ticker } = useApp();
  const rules = useStore(alerts.rules);
  const { confirmedUntil } = useStore(alerts.sync.report);
  const confirmed = useMemo(
    () => planWindow(rules, ticker.get()).filter(({ fireAt }) => fireAt <= confirmedUntil.candles),
    [rules, ticker, confirmedUntil],
  );
  const first = useTick((now) => confirmed.findIndex((alert) => alert.fireAt > now));
  return first < 0 ? [] : confirmed.slice(first);
}
