import type { Timers } from '../core/everySecond';
import type { Settings } from '../core/settings';
import {
  keepOneTimeframe,
  needsPro,
  pickMain,
  settingsForTier,
  timeframesForTier,
} from '../core/tier';
import type { Edit } from '../core/tier';
import type { TimeframeConfig, TimeframeId } from '../core/timeframes';
import { resolveZone } from '../core/zones';
import type { Records } from './persisted/records';
import { derive } from './store';
import type { Readable } from './store';

/** The user's choices as they are in force for the current tier. */
export interface Preferences {
  isPro: Readable<boolean>;
  settings: Readable<Settings>;
  timeframes: Readable<TimeframeConfig[]>;
  /** The IANA name of the zone that times are printed in. */
  timeZone: Readable<string>;
  /** The IANA name of the device's zone. */
  deviceZone: Readable<string>;
  isLocked(edit: Edit): boolean;
  apply(edit: Edit): 'applied' | 'needsPro';
  /** Turns one timeframe on and the others off, in one step. */
  switchTo(id: TimeframeId): void;
  enforceFreeLimit(): void;
}

export function createPreferences(
  records: Records,
  deviceZone: Readable<string | null>,
  clock: Timers,
): Preferences {
  const { entitlement, settings, timeframes } = records;
  const isPro = derive([entitlement], () => entitlement.get().tier === 'pro');

  function setTimeframes(next: TimeframeConfig[]): void {
    timeframes.set(next);
    const mainTimeframe = pickMain(next, settings.get().mainTimeframe);
    if (mainTimeframe !== settings.get().mainTimeframe) {
      settings.set({ ...settings.get(), mainTimeframe });
    }
  }

  function editTimeframes(
    patchFor: (row: TimeframeConfig) => Partial<TimeframeConfig> | null,
  ): void {
    const updatedAt = new Date(clock.now()).toISOString();
    setTimeframes(
      timeframes.get().map((row) => {
        const patch = patchFor(row);
        return patch ? { ...row, ...patch, updatedAt } : row;
      }),
    );
  }

  const isLocked = (edit: Edit): boolean => !isPro.get() && needsPro(edit, timeframes.get());

  return {
    isPro,
    settings: derive([settings, isPro], () => settingsForTier(settings.get(), isPro.get())),
    timeframes: derive([timeframes, isPro], () => timeframesForTier(timeframes.get(), isPro.get())),
    timeZone: derive([settings, deviceZone], () =>
      resolveZone(settings.get().zone, deviceZone.get()),
    ),
    deviceZone: derive([deviceZone], () => resolveZone('device', deviceZone.get())),
    isLocked,
    apply(edit) {
      if (isLocked(edit)) return 'needsPro';
      if (edit.kind === 'settings') settings.set({ ...settings.get(), ...edit.patch });
      else editTimeframes((row) => (row.id === edit.id ? edit.patch : null));
      return 'applied';
    },
    switchTo(id) {
      editTimeframes((row) => (row.enabled === (row.id === id) ? null : { enabled: !row.enabled }));
    },
    enforceFreeLimit() {
      if (!isPro.get())
        setTimeframes(keepOneTimeframe(timeframes.get(), settings.get().mainTimeframe));
    },
  };
}
