import { routes, type KeyRequest } from '@nearhand/core';

import { unlockWithRecoveryKey, type KeyContext } from './accountKeyActions';
import { loadCrypto } from './loadCrypto';

/** Asks the user's unlocked devices for the account key. */
export async function requestAccountKey({ api, keyStore }: KeyContext): Promise<void> {
  const { generateKeyPair } = await loadCrypto();
  const requestKey = await generateKeyPair();

  await keyStore.store.saveState({ requestKey });
  await api.request(routes.createKeyRequest, { body: { publicKey: requestKey.publicKey } });
}

export async function approveKeyRequest(
  { api, keyStore }: KeyContext,
  keyRequest: KeyRequest,
): Promise<void> {
  const { sealRecoveryKey } = await loadCrypto();
  const keyEnvelope = await sealRecoveryKey(
    keyStore.requireSecret().recoveryKey,
    keyRequest.publicKey,
  );

  await api.request(routes.approveKeyRequest, {
    params: { id: keyRequest.id },
    body: { keyEnvelope },
  });
}

/**
 * Unlocks this device once its request is approved, and deletes a request that it no longer needs.
 */
export async function completeKeyRequest(context: KeyContext): Promise<void> {
  const { api, cache, keyStore } = context;
  const { requestKey } = keyStore.store.getState();
  const keyRequest = cache
    .getResource('keyRequests')
    ?.find(({ publicKey }) => publicKey === requestKey?.publicKey);
  if (!requestKey || !keyRequest) {
    return;
  }

  if (keyRequest.keyEnvelope !== null && keyStore.getStatus() === 'locked') {
    const { openRecoveryKey } = await loadCrypto();
    const recoveryKey = await openRecoveryKey(keyRequest.keyEnvelope, requestKey);
    if (recoveryKey !== null) {
      await keyStore.store.saveState({ isRecoveryKeySaved: false });
      await unlockWithRecoveryKey(context, recoveryKey);
    }
  }

  if (keyStore.getStatus() === 'unlocked') {
    await api.request(routes.deleteKeyRequest, { params: { id: keyRequest.id } });
    await keyStore.store.saveState({ requestKey: null });
  }
}
