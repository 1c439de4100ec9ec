import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../native/storage';

/** A zustand store that is kept as one JSON value in storage. */
interface StoredValue<State> extends Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  load(): Promise<void>;
  /** Applies the changes at once, and resolves when they are stored. */
  update(changes: Partial<State>): Promise<void>;
}

export function createStoredValue<State extends object>(
  storage: KeyValueStorage,
  key: string,
  initialState: State,
): StoredValue<State> {
  const { getState, getInitialState, subscribe, setState } = createStore<State>(() => initialState);
  let lastWrite = Promise.resolve();
  const write = () => storage.setItem(key, JSON.stringify(getState()));

  return {
    getState,
    getInitialState,
    subscribe,
    async load() {
      const json = await storage.getItem(key);
      if (json !== null) {
        setState(JSON.parse(json));
      }
    },
    update(changes) {
      setState(changes);
      // Writes run one after another, so an older state never overwrites a newer one.
      lastWrite = lastWrite.then(write, write);
      return lastWrite;
    },
  };
}
