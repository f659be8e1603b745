import type { KeyValueStorage } from '../../../apps/mobile/src/platform/storage';

/** The keys of `localStorage` under `namespace`, after adding `initialEntries` to them. */
export function createBrowserStorage(
  namespace: string,
  initialEntries: Record<string, string> = {},
): KeyValueStorage {
  const getFullKey = (key: string): string => `${namespace}/${key}`;
  for (const [key, value] of Object.entries(initialEntries)) {
    localStorage.setItem(getFullKey(key), value);
  }

  return {
    getItem: (key) => Promise.resolve(localStorage.getItem(getFullKey(key))),
    setItem: (key, value) => Promise.resolve(localStorage.setItem(getFullKey(key), value)),
    removeItem: (key) => Promise.resolve(localStorage.removeItem(getFullKey(key))),
  };
}

/** Also clears the namespaces nested under `namespace`. */
export function clearBrowserStorage(namespace: string): void {
  Object.keys(localStorage)
    .filter((key) => key.startsWith(`${namespace}/`))
    .forEach((key) => localStorage.removeItem(key));
}
