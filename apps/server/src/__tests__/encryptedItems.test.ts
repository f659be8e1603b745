import { SECOND_MS, type Item } from '@nearhand/core';
import {
  decryptLocation,
  deriveAccountKey,
  encryptLocation,
  generateKeyPair,
  generateRecoveryKey,
  openItemKey,
  sealItemKey,
  type KeyPair,
} from '@nearhand/core/crypto';
import { assert, expect, it } from 'vitest';

import {
  addDevice,
  createHttpClient,
  createItem,
  createUser,
  dumpTables,
  findItem,
  getBody,
  postDirectReport,
  setUpTestServer,
  shareItem,
  type TestUser,
} from '../../test';
import { getTimestamp } from '../clock';

const ITEM_POSITION = { lat: 48.137154, lng: 11.576124, accuracyM: 12 };
const REPORTER_HEADERS = { 'x-forwarded-for': '127.0.0.77', 'user-agent': 'reporter-phone' };

const server = setUpTestServer();

/** Adds an item, shares it, and reports it directly and through the crowd network. */
async function runItemFlow() {
  const [owner, sharee] = await Promise.all([createUser(server), createUser(server)]);
  const recoveryKey = generateRecoveryKey();
  const ownerKey = await deriveAccountKey(recoveryKey);
  const [shareeKey, itemKey] = await Promise.all([generateKeyPair(), generateKeyPair()]);
  await getBody(owner.post('/account-key', { publicKey: ownerKey.publicKey }));
  await getBody(sharee.post('/account-key', { publicKey: shareeKey.publicKey }));

  const item = await createItem(owner, {
    publicKey: itemKey.publicKey,
    keyEnvelope: await sealItemKey(itemKey, ownerKey.publicKey),
  });
  const share = await shareItem(owner, item, sharee.email);
  await getBody(
    owner.put(`/items/${item.id}/shares/${share.id}/envelope`, {
      keyEnvelope: await sealItemKey(itemKey, shareeKey.publicKey),
      itemPublicKey: itemKey.publicKey,
      recipientPublicKey: shareeKey.publicKey,
    }),
  );

  const directFix = { ...ITEM_POSITION, observedAt: getTimestamp(server.clock, -600 * SECOND_MS) };
  await postDirectReport(owner, item, {
    encryptedBlob: await encryptLocation(directFix, itemKey.publicKey),
    observedAt: directFix.observedAt,
  });

  const reporter = createHttpClient(server.url, REPORTER_HEADERS);
  const fix = { ...ITEM_POSITION, observedAt: getTimestamp(server.clock, -17 * SECOND_MS) };
  const { publicKey } = await getBody(reporter.get(`/network/keys/${item.beaconId}`));
  // The plain fix is included, as a faulty client might, to show that the server drops it.
  const report = {
    ...fix,
    beaconId: item.beaconId,
    encryptedBlob: await encryptLocation(fix, publicKey),
  };
  await getBody(reporter.post('/network/reports', { reports: [report] }));
  await reporter.post('/network/reports', { reports: [fix] });

  return { owner, sharee, item, fix, recoveryKey, ownerKey, shareeKey, itemKey };
}

async function locateItem(viewer: TestUser, item: Item, accountKey: KeyPair) {
  const listedItem = await findItem(viewer, item);
  assert(listedItem?.keyEnvelope && listedItem.reports[0]);
  const itemKey = await openItemKey(listedItem.keyEnvelope, listedItem.publicKey, accountKey);
  assert(itemKey);
  return decryptLocation(listedItem.reports[0].encryptedBlob, itemKey, server.clock.getNowMs());
}

it('lets a sharee decrypt a network report', async () => {
  const { sharee, shareeKey, item, fix } = await runItemFlow();

  expect(await locateItem(sharee, item, shareeKey)).toEqual(fix);
});

it('locates an item on a new phone with only the recovery key', async () => {
  const { owner, recoveryKey, item, fix } = await runItemFlow();
  await getBody(owner.delete(`/devices/${owner.deviceId}`));

  const newPhone = await addDevice(owner, { kind: 'phone' });

  expect(await locateItem(newPhone, item, await deriveAccountKey(recoveryKey))).toEqual(fix);
});

it('leaves no secret of the item flow in the database or the log', async () => {
  const { item, fix, recoveryKey, ownerKey, shareeKey, itemKey } = await runItemFlow();
  const secrets = [
    String(fix.lat).slice(0, 6),
    String(fix.lng).slice(0, 6),
    fix.observedAt,
    recoveryKey,
    ...[ownerKey, shareeKey, itemKey].map((key) => key.privateKey),
    ...Object.values(REPORTER_HEADERS),
  ];

  const storedText = [...Object.values(await dumpTables(server)), ...server.logLines].join();

  expect(storedText).toContain(item.beaconId);
  expect(secrets.filter((secret) => storedText.includes(secret))).toEqual([]);
});

it('has no column that could take the coordinates of an item', async () => {
  await expect(server.runSql('update item_reports set lat = 48.1')).rejects.toThrow(
    'does not exist',
  );
});

it('refuses readable text as the blob of an item report', async () => {
  await runItemFlow();

  const update = server.runSql("update item_reports set encrypted_blob = '48.1,11.5'");

  await expect(update).rejects.toThrow('violates check constraint');
});

it('logs a refused request without its token, address or coordinates', async () => {
  const user = await createUser(server);

  await user.post(`/reports?email=${user.email}`, { reports: [ITEM_POSITION] });

  expect(server.logLines.at(-1)).toContain('"route":"/reports"');
  expect(server.logLines.join()).not.toMatch(
    new RegExp(`${user.token}|${user.email}|${ITEM_POSITION.lat}`),
  );
});
