import type { Item } from '@nearhand/core';
import type { KeyPair } from '@nearhand/core/crypto';
import * as z from 'zod';

import { DisplayableError } from '../../lib/errors';
import type { AccountContext } from '../serviceContext';
import type { PersistentStore } from '../storage/persistentStore';
import {
  accountKeyStateSchema,
  getAccountKeyStatus,
  type AccountKeyState,
  type AccountKeyStatus,
  type AccountSecret,
} from './accountKeyState';
import { loadCrypto } from './loadCrypto';

const itemKeysSchema = z.object({
  privateKeyByPublicKey: z.record(z.string(), z.string()).default({}),
});

/** This device's private keys, in secure storage. */
export interface KeyStore {
  store: PersistentStore<AccountKeyState>;
  getStatus: () => AccountKeyStatus;
  /** Throws unless the status is `unlocked`. */
  requireSecret: () => AccountSecret;
  /** Resolves with null while this device cannot open the item's envelope. */
  getItemKey: (item: Item) => Promise<KeyPair | null>;
}

export async function openKeyStore({ cache, scope, storage }: AccountContext): Promise<KeyStore> {
  const [store, itemKeys] = await Promise.all([
    storage.openStore('accountKey', accountKeyStateSchema),
    storage.openStore('itemKeys', itemKeysSchema),
  ]);

  function getStatus(): AccountKeyStatus {
    return getAccountKeyStatus(store.getState().secret, cache.getResource('accountKey'));
  }

  function requireSecret(): AccountSecret {
    const { secret } = store.getState();
    if (secret === null || getStatus() !== 'unlocked') {
      throw new DisplayableError('Unlock your items on this device first.');
    }
    return secret;
  }

  /** Also drops the keys of items that were removed or are no longer shared. */
  function saveItemKey({ publicKey, privateKey }: KeyPair): Promise<void> {
    const currentPublicKeys = new Set(cache.getResource('items')?.map((item) => item.publicKey));
    const entries = Object.entries(itemKeys.getState().privateKeyByPublicKey).filter(([key]) =>
      currentPublicKeys.has(key),
    );
    return itemKeys.saveState({
      privateKeyByPublicKey: { ...Object.fromEntries(entries), [publicKey]: privateKey },
    });
  }

  async function getItemKey({ publicKey, keyEnvelope }: Item): Promise<KeyPair | null> {
    const privateKey = itemKeys.getState().privateKeyByPublicKey[publicKey];
    if (privateKey !== undefined) {
      return { publicKey, privateKey };
    }
    if (keyEnvelope === null || getStatus() !== 'unlocked') {
      return null;
    }

    const { openItemKey } = await loadCrypto();
    const itemKey = await openItemKey(keyEnvelope, publicKey, requireSecret().accountKey);
    if (itemKey) {
      scope.trackTask(saveItemKey(itemKey));
    }
    return itemKey;
  }

  return { store, getStatus, requireSecret, getItemKey };
}
