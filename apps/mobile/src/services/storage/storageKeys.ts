/** Part of every key. A change to a stored format raises it and migrates the old keys. */
const STORAGE_FORMAT_VERSION = 1;

/** Everything that a session stores, and the adapter that holds it. */
export const STORAGE_ADAPTER_NAMES = {
  credentials: 'secureStorage',
  deviceState: 'secureStorage',
  accountKey: 'secureStorage',
  itemKeys: 'secureStorage',
  commandResults: 'storage',
  queryCache: 'storage',
  outbox: 'storage',
  preferences: 'storage',
  notifications: 'storage',
  itemLocations: 'storage',
  crowdReports: 'storage',
  beaconTrails: 'storage',
  satellite: 'storage',
} as const;

export type StorageName = keyof typeof STORAGE_ADAPTER_NAMES;

export function getStorageKey(name: string): string {
  return `nearhand.v${STORAGE_FORMAT_VERSION}.${name}`;
}
