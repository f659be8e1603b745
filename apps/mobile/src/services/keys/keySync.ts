import { coalesceCalls } from '@nearhand/client';
import { routes, type Device, type ResourceName } from '@nearhand/core';

import { createAccountKey, resetAccountKey, type KeyContext } from './accountKeyActions';
import { completeKeyRequest } from './keyRequests';
import { loadCrypto } from './loadCrypto';

const KEY_RESOURCES: ResourceName[] = ['accountKey', 'keyRequests', 'items', 'itemShares'];

function canHoldKeys({ kind }: Pick<Device, 'kind'>): boolean {
  return kind === 'phone' || kind === 'tablet';
}

/** A key that protects no item and that no other device holds can be replaced without loss. */
async function isAccountKeyAbandoned({
  api,
  cache,
  deviceId,
  userId,
}: KeyContext): Promise<boolean> {
  if (cache.getResource('items')?.length !== 0) {
    return false;
  }

  const [{ items }, { devices }] = await Promise.all([
    api.request(routes.listItems, {}),
    api.request(routes.listDevices, {}),
  ]);
  const otherDevices = devices.filter(({ id, ownerId }) => ownerId === userId && id !== deviceId);
  return (
    items.length === 0 && !otherDevices.some((device) => device.isSignedIn && canHoldKeys(device))
  );
}

async function ensureAccountKey(context: KeyContext): Promise<void> {
  const { api, cache, keyStore } = context;

  if (keyStore.getStatus() === 'missing') {
    // The cached answer can predate an earlier attempt whose reply was lost.
    const serverKey = await api.request(routes.getAccountKey, {});
    if (serverKey.publicKey === null) {
      await createAccountKey(context);
    } else {
      cache.updateResource('accountKey', () => serverKey);
    }
  } else if (keyStore.getStatus() === 'locked' && (await isAccountKeyAbandoned(context))) {
    await resetAccountKey(context, []);
  }
}

async function supplyShareEnvelopes({ api, cache, keyStore }: KeyContext): Promise<void> {
  const waitingShares = cache.getResource('itemShares')?.filter((share) => !share.hasKeyEnvelope);

  for (const { id: shareId, itemId, recipientPublicKey } of waitingShares ?? []) {
    const item = cache.getResource('items')?.find(({ id }) => id === itemId);
    const itemKey = item && recipientPublicKey && (await keyStore.getItemKey(item));
    if (!itemKey || !recipientPublicKey) {
      continue;
    }

    const { sealItemKey } = await loadCrypto();
    const keyEnvelope = await sealItemKey(itemKey, recipientPublicKey);
    await api.request(routes.setShareEnvelope, {
      params: { id: itemId, shareId },
      body: { keyEnvelope, itemPublicKey: itemKey.publicKey, recipientPublicKey },
    });
  }
}

/**
 * Does the key exchanges that need no user input, whenever the server's data changes.
 * Returns the function that runs them.
 */
export function startKeySync(context: KeyContext): () => Promise<void> {
  const { adapters, cache, scope } = context;

  const syncKeys = coalesceCalls(async () => {
    if (canHoldKeys(adapters.deviceInfo)) {
      await completeKeyRequest(context);
      await ensureAccountKey(context);
      await supplyShareEnvelopes(context);
    }
  });

  for (const name of KEY_RESOURCES) {
    scope.addCleanup(cache.watchResource(name, () => scope.trackTask(syncKeys())));
  }

  return syncKeys;
}
