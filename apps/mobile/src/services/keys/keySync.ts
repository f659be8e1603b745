import { coalesceCalls, ignoreRefusal } from '@nearhand/client';
import {
  MINUTE_MS,
  routes,
  type Device,
  type OutgoingItemShare,
  type ResourceName,
} from '@nearhand/core';

import { throttleTask } from '../taskScope';
import {
  applyServerKey,
  createAccountKey,
  resetAccountKey,
  type KeyContext,
} from './accountKeyActions';
import { completeKeyRequest } from './keyRequests';
import { loadCrypto } from './loadCrypto';

const KEY_RESOURCES: ResourceName[] = ['accountKey', 'keyRequests', 'items', 'itemShares'];
const RETRY_INTERVAL_MS = MINUTE_MS;

/** A watch only receives the account key. It has no screen for the recovery key or an approval. */
function canManageKeys({ kind }: Pick<Device, 'kind'>): boolean {
  return kind === 'phone' || kind === 'tablet';
}

/** A key that protects no item and that no other device holds can be replaced without loss. */
async function isAccountKeyAbandoned({ api, deviceId, userId }: KeyContext): Promise<boolean> {
  const [{ items }, { devices }] = await Promise.all([
    api.request(routes.listItems, {}),
    api.request(routes.listDevices, {}),
  ]);
  const otherDevices = devices.filter(({ id, ownerId }) => ownerId === userId && id !== deviceId);
  return (
    items.length === 0 && !otherDevices.some((device) => device.isSignedIn && canManageKeys(device))
  );
}

async function ensureAccountKey(context: KeyContext): Promise<void> {
  const { api, cache, keyStore } = context;
  const cachedKey = cache.getResource('accountKey');
  if (cachedKey === undefined) {
    return;
  }

  await applyServerKey(context, cachedKey.publicKey);
  const mayBeAbandoned =
    keyStore.getStatus() === 'locked' && cache.getResource('items')?.length === 0;
  if (keyStore.getStatus() !== 'missing' && !mayBeAbandoned) {
    return;
  }

  // The cached key can predate another device's, or an earlier attempt whose reply was lost.
  await applyServerKey(context, (await api.request(routes.getAccountKey, {})).publicKey);
  if (keyStore.getStatus() === 'missing') {
    await createAccountKey(context);
  } else if (keyStore.getStatus() === 'locked' && (await isAccountKeyAbandoned(context))) {
    await resetAccountKey(context, []);
  }
}

async function supplyShareEnvelope(
  { api, cache, keyStore }: KeyContext,
  { id: shareId, itemId, recipientPublicKey }: OutgoingItemShare,
): Promise<void> {
  const item = cache.getResource('items')?.find(({ id }) => id === itemId);
  const itemKey = item && recipientPublicKey && (await keyStore.getItemKey(item));
  if (!itemKey || !recipientPublicKey) {
    return;
  }

  const { sealItemKey } = await loadCrypto();
  const keyEnvelope = await sealItemKey(itemKey, recipientPublicKey);
  await api.request(routes.setShareEnvelope, {
    params: { id: itemId, shareId },
    body: { keyEnvelope, itemPublicKey: itemKey.publicKey, recipientPublicKey },
  });
}

async function supplyShareEnvelopes(context: KeyContext): Promise<void> {
  for (const share of context.cache.getResource('itemShares') ?? []) {
    if (!share.hasKeyEnvelope) {
      // A share that was just removed, or whose keys just changed, does not hold back the others.
      await supplyShareEnvelope(context, share).catch(ignoreRefusal);
    }
  }
}

/**
 * Does the key exchanges that need no user input, whenever the server's data changes.
 * Returns the function that runs them.
 */
export function startKeySync(context: KeyContext): () => Promise<void> {
  const { adapters, cache, scope } = context;
  let isSyncComplete = true;

  const syncKeys = coalesceCalls(async () => {
    isSyncComplete = false;
    await completeKeyRequest(context);
    if (canManageKeys(adapters.deviceInfo)) {
      await ensureAccountKey(context);
      await supplyShareEnvelopes(context);
    }
    isSyncComplete = true;
  });

  for (const name of KEY_RESOURCES) {
    scope.addCleanup(cache.watchResource(name, () => scope.trackTask(syncKeys())));
  }
  scope.addPeriodicTask(
    throttleTask(RETRY_INTERVAL_MS, () => (isSyncComplete ? undefined : syncKeys())),
  );

  return syncKeys;
}
