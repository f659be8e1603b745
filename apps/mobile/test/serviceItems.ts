import { randomBytes, randomUUID } from 'node:crypto';

import { floorToMinute, type Item, type ItemReport, type LocationFix } from '@nearhand/core';
import { encryptLocation } from '@nearhand/core/crypto';

import { createItem } from '../src/services/items/createItem';
import { advanceTime, runToCompletion, type ServicePhone } from './servicePhone';

const BLOB_BYTES = 81;

/** Adds an item with real keys. Returns the server's record of it. */
export async function addItem(
  { account, server }: ServicePhone,
  serial = 'TAG-001',
): Promise<Item> {
  const { id } = await createItem(account, { kind: 'tag', serial, name: 'Keys', emoji: '🔑' });
  await account.cache.refreshResources(['items']);
  await advanceTime();
  return server.state.items.find((item) => item.id === id);
}

export async function buildNetworkReport(
  item: Item,
  fix: LocationFix,
  observedAt = floorToMinute(fix.observedAt),
): Promise<ItemReport> {
  const encryptedBlob = await encryptLocation(fix, item.publicKey);
  return { id: randomUUID(), source: 'network', encryptedBlob, observedAt };
}

export function buildInvalidReport(observedAt: string): ItemReport {
  const encryptedBlob = randomBytes(BLOB_BYTES).toString('base64');
  return { id: randomUUID(), source: 'network', encryptedBlob, observedAt };
}

/** Does what opening the Items tab does, and returns the location that it shows for `item`. */
export async function locateItem({ account }: ServicePhone, item: Item) {
  await account.cache.refreshResources(['items']);
  await runToCompletion(account.itemLocator.decryptNewReports());
  return account.itemLocator.store.getState().searchByItemId[item.id]?.location ?? null;
}
