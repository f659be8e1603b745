import type * as z from 'zod';

import type { ServiceAdapters } from '../../platform/platformAdapters';
import { createPersistentStore, type PersistentStore } from './persistentStore';
import { getStorageKey, STORAGE_ADAPTER_NAMES, type StorageName } from './storageKeys';

export interface SessionStorage {
  readValue: (name: StorageName) => Promise<string | null>;
  writeValue: (name: StorageName, value: string) => Promise<void>;
  /** The defaults of `schema` are the state of a store that was never written. */
  openStore: <State extends object>(
    name: StorageName,
    schema: z.ZodType<State>,
  ) => Promise<PersistentStore<State>>;
  /** Later writes to the removed names are ignored, so a task still in flight restores nothing. */
  removeAll: (retainedNames?: StorageName[]) => Promise<void>;
}

export function createSessionStorage(adapters: ServiceAdapters): SessionStorage {
  const removedNames = new Set<string>();
  const latestWrites = new Map<string, Promise<void>>();

  function readValue(name: StorageName): Promise<string | null> {
    return adapters[STORAGE_ADAPTER_NAMES[name]].getItem(getStorageKey(name));
  }

  async function writeValue(name: StorageName, value: string): Promise<void> {
    if (!removedNames.has(name)) {
      const write = adapters[STORAGE_ADAPTER_NAMES[name]].setItem(getStorageKey(name), value);
      latestWrites.set(name, write);
      await write;
    }
  }

  function parseState<State>(name: StorageName, json: string, schema: z.ZodType<State>): State {
    try {
      return schema.parse(JSON.parse(json));
    } catch {
      // The original error can quote the stored value, so it stays out of the crash report.
      adapters.crashReporter.reportError(new Error(`Stored value "${name}" is corrupt.`));
      return schema.parse({});
    }
  }

  return {
    readValue,
    writeValue,
    openStore: async (name, schema) => {
      const state = parseState(name, (await readValue(name)) ?? '{}', schema);
      return createPersistentStore(state, (json) => writeValue(name, json));
    },
    removeAll: async (retainedNames = []) => {
      const removals = Object.entries(STORAGE_ADAPTER_NAMES)
        .filter(([name]) => !retainedNames.some((retainedName) => retainedName === name))
        .map(async ([name, adapterName]) => {
          removedNames.add(name);
          // A write that is in flight could complete after the removal.
          await Promise.allSettled([latestWrites.get(name)]);
          await adapters[adapterName].removeItem(getStorageKey(name));
        });
      await Promise.all(removals);
    },
  };
}
