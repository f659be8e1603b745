import { coalesceCalls } from '@nearhand/client';
import { createStore, type StoreApi } from 'zustand/vanilla';

export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;

export interface PersistentStore<State> extends ReadonlyStore<State> {
  /** Merges `changes` into the state at once, and resolves when they are stored. */
  saveState: (changes: Partial<State>) => Promise<void>;
}

export function createPersistentStore<State extends object>(
  initialState: State,
  writeJson: (json: string) => Promise<void>,
): PersistentStore<State> {
  const { setState, ...readonlyStore } = createStore<State>(() => initialState);
  const writeState = coalesceCalls(() => writeJson(JSON.stringify(readonlyStore.getState())));

  return {
    ...readonlyStore,
    saveState: (changes) => {
      setState(changes);
      return writeState();
    },
  };
}
