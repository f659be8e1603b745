import type { KeyValueStorage } from '../../apps/mobile/src/platform/storage';

export interface StorageSnapshot {
  storage: Record<string, string>;
  secureStorage: Record<string, string>;
}

export interface FakeStorage extends KeyValueStorage {
  getEntries: () => Record<string, string>;
}

/** `createFakeStorage(storage.getEntries())` is a restored backup of `storage`. */
export function createFakeStorage(initialEntries: Record<string, string> = {}): FakeStorage {
  const entries = new Map(Object.entries(initialEntries));

  return {
    getItem: (key) => Promise.resolve(entries.get(key) ?? null),
    setItem: (key, value) => {
      entries.set(key, value);
      return Promise.resolve();
    },
    removeItem: (key) => {
      entries.delete(key);
      return Promise.resolve();
    },
    getEntries: () => Object.fromEntries(entries),
  };
}
