import { routes } from '@nearhand/core';

import { DisplayableError } from '../../lib/errors';
import type { AccountContext } from '../serviceContext';
import type { AccountSecret } from './accountKeyState';
import type { KeyStore } from './keyStore';
import { loadCrypto } from './loadCrypto';

export interface KeyContext extends AccountContext {
  keyStore: KeyStore;
}

/** Stores the secret before the server learns of it, so a lost reply never loses the key. */
async function generateAccountSecret(keyStore: KeyStore): Promise<AccountSecret> {
  const { deriveAccountKey, generateRecoveryKey } = await loadCrypto();
  const recoveryKey = generateRecoveryKey();
  const secret = { recoveryKey, accountKey: await deriveAccountKey(recoveryKey) };

  await keyStore.store.saveState({ secret, isRecoveryKeySaved: false });
  return secret;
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

export async function createAccountKey({ api, cache, keyStore }: KeyContext): Promise<void> {
  const { publicKey } = (await generateAccountSecret(keyStore)).accountKey;

  await api.request(routes.createAccountKey, { body: { publicKey } });
  cache.updateResource('accountKey', () => ({ publicKey }));
}

/** Replaces the account key and every owned item's key. Earlier item locations become unreadable. */
export async function resetAccountKey(
  { api, cache, keyStore }: KeyContext,
  ownedItemIds: string[],
): Promise<void> {
  const { publicKey } = (await generateAccountSecret(keyStore)).accountKey;
  const items = await Promise.all(
    ownedItemIds.map(async (id) => ({ id, ...(await generateItemKeyFields(publicKey)) })),
  );

  await api.request(routes.resetAccountKey, { body: { publicKey, items } });
  cache.updateResource('accountKey', () => ({ publicKey }));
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
