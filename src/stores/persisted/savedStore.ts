import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { createStore } from '../store';
import type { Readable, Store } from '../store';
import { describeCause } from '../toasts';
import { decodeRecord, encodeRecord, openEnvelope } from './recordFormat';
import type { Condition, RecordFormat } from './recordFormat';

export interface SavedStore<T> extends Store<T> {
  readonly key: string;
  /** Why the last save failed, or null if it did not. */
  readonly saveError: Readable<string | null>;
  /** Rejects, having changed nothing, when the record cannot be read. */
  load(): Promise<Condition>;
  retrySave(): void;
}

/** A store that is saved on each change. */
export function createSavedStore<T>(
  storage: KeyValueStorage,
  format: RecordFormat<T>,
): SavedStore<T> {
  const { key } = format;
  const store = createStore(decodeRecord(format, null).value);
  const saveError = createStore<string | null>(null);
  const noteError = (cause: unknown): void => saveError.set(describeCause(cause) ?? '');
  let loaded = false;
  let saving = false;

  async function write(value: T): Promise<void> {
    // Throws if another tab, running a newer build, has saved this record since it was loaded.
    if (storage.onOutsideWrite) openEnvelope(format, await storage.getItem(key));
    await storage.setItem(key, encodeRecord(format, value));
    saveError.set(null);
  }

  // One write at a time, so that an older value can never land after a newer one.
  async function save(): Promise<void> {
    if (saving) return;
    saving = true;
    let value: T;
    do {
      value = store.get();
      await write(value).catch(noteError);
    } while (value !== store.get());
    saving = false;
  }

  function set(value: T): void {
    if (!loaded) throw new Error(`${key} was changed before it had loaded`);
    if (value === store.get()) return;
    store.set(value);
    void save();
  }

  async function load(): Promise<Condition> {
    const text = await storage.getItem(key);
    const { value, condition } = decodeRecord(format, text);
    loaded = true;
    store.set(value);
    // The damaged text is replaced only once a copy of it is safe.
    if (text !== null && condition !== 'intact') {
      await storage.setItem(`${key}.damaged`, text).then(save, noteError);
    }
    return condition;
  }

  return {
    ...store,
    key,
    saveError,
    set,
    load,
    retrySave() {
      if (saveError.get() !== null) void save();
    },
  };
}
