import { t } from '../../i18n';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { derive } from '../store';
import type { Readable } from '../store';
import type { Toasts } from '../toasts';
import { FORMATS } from './formats';
import type { RecordFormat } from './recordFormat';
import { createSavedStore } from './savedStore';
import type { SavedStore } from './savedStore';

type RecordName = keyof typeof FORMATS;
type Stores = {
  [Name in RecordName]: (typeof FORMATS)[Name] extends RecordFormat<infer T>
    ? SavedStore<T>
    : never;
};

/** All that the app stores. */
export interface Records extends Stores {
  /** Why a change is not saved, or null when all are. */
  saveError: Readable<string | null>;
  load(): Promise<void>;
  retrySaves(): void;
}

const NAMES = Object.keys(FORMATS) as RecordName[];

export function createRecords(storage: KeyValueStorage, toasts: Toasts): Records {
  const stores = Object.fromEntries(
    NAMES.map((name) => [name, createSavedStore<unknown>(storage, FORMATS[name])]),
  ) as Stores;
  const errors = NAMES.map((name) => stores[name].saveError);

  async function load(names: RecordName[]): Promise<void> {
    const damage = await Promise.all(
      names.map(async (name) => {
        const condition = await stores[name].load();
        return condition === 'intact'
          ? []
          : t(`fault.${condition}`, { record: t(`record.${name}`) });
      }),
    );
    if (damage.flat().length > 0) toasts.showError('damaged', damage.flat().join('\n'));
  }

  // Another tab's change is taken at once, so that this tab's next save builds on it.
  storage.onOutsideWrite?.((key) => {
    load(NAMES.filter((name) => stores[name].key === key)).catch(toasts.errorHandler('loadTitle'));
  });

  return {
    ...stores,
    saveError: derive(errors, () => errors.find((error) => error.get() !== null)?.get() ?? null),
    load: () => load(NAMES),
    retrySaves: () => NAMES.forEach((name) => stores[name].retrySave()),
  };
}
