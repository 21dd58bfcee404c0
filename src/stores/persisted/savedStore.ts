import * as v from 'valibot';

import { t } from '../../i18n';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { createStore } from '../store';
import type { Readable, Store } from '../store';

const FORMAT_VERSION = 1;

const Envelope = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.fallback(v.number(), FORMAT_VERSION), data: v.unknown() }),
);

export interface SavedStore<T> extends Store<T> {
  readonly key: string;
  /** True from a failed save until the next good one. */
  readonly unsaved: Readable<boolean>;
  /** Rejects, having changed nothing, when the record cannot be read. */
  load(): Promise<'intact' | 'repaired'>;
  retrySave(): void;
}

/** A store that is saved on each change. `schema` must turn any input into a valid record. */
export function createSavedStore<T>(
  storage: KeyValueStorage,
  key: string,
  schema: v.GenericSchema<unknown, T>,
): SavedStore<T> {
  const store = createStore(v.parse(schema, undefined));
  const unsaved = createStore(false);
  let loaded = false;
  let saving = false;

  // One write at a time, so that an older value can never land after a newer one.
  async function save(): Promise<void> {
    if (saving) return;
    saving = true;
    let value: T;
    do {
      value = store.get();
      const text = JSON.stringify({ version: FORMAT_VERSION, data: v.parse(schema, value) });
      const failed = await storage.setItem(key, text).then(
        () => false,
        () => true,
      );
      unsaved.set(failed);
    } while (value !== store.get());
    saving = false;
  }

  function set(value: T): void {
    if (!loaded) throw new Error(`${key} was changed before it had loaded`);
    if (value === store.get()) return;
    store.set(value);
    void save();
  }

  async function load(): Promise<'intact' | 'repaired'> {
    const text = await storage.getItem(key);
    const envelope = v.safeParse(Envelope, text);
    const stored = envelope.success ? envelope.output : undefined;
    if (stored && stored.version > FORMAT_VERSION) throw new Error(t('fault.newerFormat'));

    const value = v.parse(schema, stored?.data);
    loaded = true;
    store.set(value);
    if (text === null || JSON.stringify(value) === JSON.stringify(stored?.data)) return 'intact';

    // The damaged text is replaced only once a copy of it is safe.
    await storage.setItem(`${key}.damaged`, text).then(save, () => unsaved.set(true));
    return 'repaired';
  }

  return {
    ...store,
    key,
    unsaved,
    set,
    load,
    retrySave() {
      if (unsaved.get()) void save();
    },
  };
}
