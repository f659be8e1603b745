import { randomBytes, randomUUID } from 'node:crypto';

import type { DirectReport, Item, ItemInput, ItemShare, NetworkReport } from '@nearhand/core';

import { getTimestamp } from '../src/clock';
import { createHttpClient, getBody } from './httpClient';
import { createUser, type ApiServer, type TestUser } from './users';

/** Serves as a key, an envelope or a blob, all of which are opaque to the server. */
export function createRandomBase64(byteCount = 32) {
  return randomBytes(byteCount).toString('base64');
}

export function buildItem(overrides: Partial<ItemInput> = {}) {
  return {
    kind: 'tag',
    serial: `TAG-${randomUUID()}`,
    name: 'Keys',
    emoji: '🔑',
    publicKey: createRandomBase64(),
    keyEnvelope: createRandomBase64(),
    ...overrides,
  };
}

export function createItem(owner: TestUser, overrides: Partial<ItemInput> = {}): Promise<Item> {
  return getBody(owner.post('/items', buildItem(overrides)));
}

export async function listItems(viewer: TestUser): Promise<Item[]> {
  return (await getBody(viewer.get('/items'))).items;
}

export async function findItem(viewer: TestUser, item: Item) {
  return (await listItems(viewer)).find(({ id }) => id === item.id);
}

export function shareItem(owner: TestUser, item: Item, email: string): Promise<ItemShare> {
  return getBody(owner.post(`/items/${item.id}/shares`, { email }));
}

export async function createOwnerAndItem(server: ApiServer) {
  const owner = await createUser(server);
  return { owner, item: await createItem(owner) };
}

export async function createSharedItem(server: ApiServer) {
  const { owner, item } = await createOwnerAndItem(server);
  const sharee = await createUser(server);
  const share = await shareItem(owner, item, sharee.email);
  return { owner, item, sharee, sharePath: `/items/${item.id}/shares/${share.id}` };
}

export function buildDirectReport({ clock }: ApiServer, overrides: Partial<DirectReport> = {}) {
  const observedAt = getTimestamp(clock);
  return { id: randomUUID(), encryptedBlob: createRandomBase64(), observedAt, ...overrides };
}

export async function postDirectReport(
  user: TestUser,
  item: Item,
  overrides?: Partial<DirectReport>,
) {
  const report = buildDirectReport(user.server, overrides);
  await getBody(user.post(`/items/${item.id}/reports`, report));
  return report;
}

export async function postNetworkReport(
  server: ApiServer,
  { beaconId }: Pick<Item, 'beaconId'>,
  overrides?: Partial<NetworkReport>,
) {
  const { encryptedBlob, observedAt } = buildDirectReport(server, overrides);
  const reports = [{ beaconId, encryptedBlob, observedAt }];
  await getBody(createHttpClient(server.url).post('/network/reports', { reports }));
  return { encryptedBlob, observedAt };
}
