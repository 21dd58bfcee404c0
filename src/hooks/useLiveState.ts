import { liveChipState } from '../core/liveStatus';
import type { LiveChipState } from '../core/liveStatus';
import { useApp } from './useApp';
import { useStore } from './useStore';
import { useTick } from './useTick';

export function useLiveState(): LiveChipState {
  const { live } = useApp();
  const activity = useStore(live.activity);
  const refused = useStore(live.refused);
  return useTick((now) => liveChipState(activity, refused, now));
}
