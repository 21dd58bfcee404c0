import type { LiveActivity } from '../../core/liveStatus';
import type { Settings } from '../../core/settings';
import type { TimeframeConfig } from '../../core/timeframes';
import type { TimeStop } from '../../core/timeStop';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { derive } from '../store';
import type { Readable } from '../store';
import type { Toasts } from '../toasts';
import { createSavedStore } from './savedStore';
import type { SavedStore } from './savedStore';
import {
  EntitlementSchema,
  LiveActivitySchema,
  SettingsSchema,
  TimeframesSchema,
  TimeStopSchema,
} from './schemas';
import type { EntitlementRecord } from './schemas';

/** All that the app stores. */
export interface Records {
  settings: SavedStore<Settings>;
  timeframes: SavedStore<TimeframeConfig[]>;
  timeStop: SavedStore<TimeStop>;
  entitlement: SavedStore<EntitlementRecord>;
  liveActivity: SavedStore<LiveActivity>;
  unsaved: Readable<boolean>;
  load(): Promise<void>;
  retrySaves(): void;
}

export function createRecords(storage: KeyValueStorage, toasts: Toasts): Records {
  const stores = {
    settings: createSavedStore(storage, 'candle-close.settings', SettingsSchema),
    timeframes: createSavedStore(storage, 'candle-close.timeframes', TimeframesSchema),
    timeStop: createSavedStore(storage, 'candle-close.time-stop', TimeStopSchema),
    entitlement: createSavedStore(storage, 'candle-close.entitlement', EntitlementSchema),
    liveActivity: createSavedStore(storage, 'candle-close.live-activity', LiveActivitySchema),
  };
  const all = Object.values(stores);
  const flags = all.map((store) => store.unsaved);

  async function load(which: typeof all): Promise<void> {
    const results = await Promise.all(which.map((store) => store.load()));
    if (results.includes('repaired')) toasts.showError('repaired');
  }

  // Another tab's change is taken at once, so that this tab's next save builds on it.
  storage.onOutsideWrite?.((key) => {
    load(all.filter((store) => store.key === key)).catch(toasts.errorHandler('loadTitle'));
  });

  return {
    ...stores,
    unsaved: derive(flags, () => flags.some((flag) => flag.get())),
    load: () => load(all),
    retrySaves: () => all.forEach((store) => store.retrySave()),
  };
}
