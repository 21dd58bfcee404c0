export interface Readable<T> {
  get(): T;
  /** Returns the function that ends the subscription. */
  subscribe(listener: () => void): () => void;
}

export interface Store<T> extends Readable<T> {
  set(value: T): void;
}

export function createStore<T>(initial: T): Store<T> {
  const listeners = new Set<() => void>();
  let value = initial;
  return {
    get: () => value,
    set(next) {
      if (Object.is(next, value)) return;
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** A value computed again whenever one of its sources changes. */
export function derive<T>(sources: Readable<unknown>[], compute: () => T): Readable<T> {
  const store = createStore(compute());
  sources.forEach((source) => source.subscribe(() => store.set(compute())));
  return store;
}

/** Like `derive`, for plain data: it changes only when its content does. */
export function deriveData<T>(sources: Readable<unknown>[], compute: () => T): Readable<T> {
  const json = derive(sources, () => JSON.stringify(compute()));
  return derive([json], compute);
}
