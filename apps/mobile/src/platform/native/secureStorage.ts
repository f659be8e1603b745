import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from '../storage';

// With the default, WHEN_UNLOCKED, a background task on a locked iPhone cannot read the token.
const STORE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureStorageAdapter: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, STORE_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, STORE_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, STORE_OPTIONS),
};
