import { routes } from '@nearhand/core';

import { DisplayableError } from '../../lib/errors';
import type { AccountContext } from '../serviceContext';
import type { AccountSecret } from './accountKeyState';
import type { KeyStore } from './keyStore';
import { loadCrypto } from './loadCrypto';

export interface KeyContext extends AccountContext {
  keyStore: KeyStore;
}

/**
 * Stored before the server learns of it and reused by each attempt, so a lost reply loses no key.
 */
async function preparePendingSecret({ store }: KeyStore): Promise<AccountSecret> {
  const { deriveAccountKey, generateRecoveryKey } = await loadCrypto();
  const recoveryKey = generateRecoveryKey();
  const newSecret = { recoveryKey, accountKey: await deriveAccountKey(recoveryKey) };

  const pendingSecret = store.getState().pendingSecret ?? newSecret;
  await store.saveState({ pendingSecret });
  return pendingSecret;
}

/** Records that the server holds `publicKey`, and adopts the pending secret if it is that key's. */
export async function applyServerKey(
  { cache, keyStore: { store } }: KeyContext,
  publicKey: string | null,
): Promise<void> {
  const { pendingSecret } = store.getState();
  const write =
    pendingSecret?.accountKey.publicKey === publicKey
      ? store.saveState({
          secret: pendingSecret,
          pendingSecret: undefined,
          isRecoveryKeySaved: false,
        })
      : null;

  if (cache.getResource('accountKey')?.publicKey !== publicKey) {
    cache.updateResource('accountKey', () => ({ publicKey }));
  }
  await write;
}

export async function generateItemKeyFields(
  accountPublicKey: string,
): Promise<{ publicKey: string; keyEnvelope: string }> {
  const { generateKeyPair, sealItemKey } = await loadCrypto();
  const itemKey = await generateKeyPair();
  return {
    publicKey: itemKey.publicKey,
    keyEnvelope: await sealItemKey(itemKey, accountPublicKey),
  };
}

export async function createAccountKey(context: KeyContext): Promise<void> {
  const { publicKey } = (await preparePendingSecret(context.keyStore)).accountKey;

  await context.api.request(routes.createAccountKey, { body: { publicKey } });
  await applyServerKey(context, publicKey);
}

/**
 * Replaces the account key and every owned item's key. Earlier item locations become unreadable.
 */
export async function resetAccountKey(context: KeyContext, ownedItemIds: string[]): Promise<void> {
  const { publicKey } = (await preparePendingSecret(context.keyStore)).accountKey;
  const items = await Promise.all(
    ownedItemIds.map(async (id) => ({ id, ...(await generateItemKeyFields(publicKey)) })),
  );

  await context.api.request(routes.resetAccountKey, { body: { publicKey, items } });
  await applyServerKey(context, publicKey);
}

/** `recoveryKey` must be the output of `recoveryKeySchema`. */
export async function unlockWithRecoveryKey(
  { cache, keyStore }: KeyContext,
  recoveryKey: string,
): Promise<void> {
  const { deriveAccountKey } = await loadCrypto();
  const accountKey = await deriveAccountKey(recoveryKey);
  if (accountKey.publicKey !== cache.getResource('accountKey')?.publicKey) {
    throw new DisplayableError("That isn't this account's recovery key. Check it and try again.");
  }

  await keyStore.store.saveState({ secret: { recoveryKey, accountKey } });
}
