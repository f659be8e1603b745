import { deviceSchema, itemSchema, MINUTE_MS, personSchema } from '@nearhand/core';
import { decryptLocation } from '@nearhand/core/crypto';

import { createFakeTag } from '../../../../../../dev/fakes/fakePeripherals';
import { advanceTime, launchPhone, queueCommand } from '../../../../test/servicePhone';
import { getDeviceRegistration } from '../../session/credentials';
import storageV1 from './storageV1.json';

// storageV1.json is what release 1.0 leaves on a phone. Never edit it: a new format adds its own
// file, and a migration that keeps these tests passing.

const STORE_SELECTORS = {
  accountKey: (account) => account.keyStore.store,
  beaconTrails: (account) => account.unknownBeacons.store,
  deviceState: (account) => account.deviceState,
  itemLocations: (account) => account.itemLocator.store,
  notifications: (account) => account.inbox.store,
  outbox: (account) => account.outbox.store,
  preferences: (account) => account.preferences,
};

function getStoredValue(name) {
  return { ...storageV1.storage, ...storageV1.secureStorage }[`nearhand.v1.${name}`];
}

function serializeValues(values) {
  return Object.fromEntries(
    Object.entries(values).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );
}

function launchFromFixture(state = { network: 'airplaneMode', position: null }, overrides = {}) {
  const snapshot = {
    storage: serializeValues({ ...storageV1.storage, ...overrides }),
    secureStorage: serializeValues(storageV1.secureStorage),
  };
  return launchPhone({ snapshot, state, hasSatellite: true });
}

describe('the storage of release 1.0', () => {
  it.each(Object.keys(STORE_SELECTORS))('restores %s', async (name) => {
    const { account } = await launchFromFixture();

    expect(STORE_SELECTORS[name](account).getState()).toMatchObject(getStoredValue(name));
  });

  it('restores credentials', async () => {
    const { server } = await launchFromFixture({});

    expect(server.requests[0].token).toBe(getStoredValue('credentials').token);
  });

  it('restores installationId', async () => {
    const { adapters } = await launchFromFixture();

    const { installationId } = await getDeviceRegistration(adapters);

    expect(installationId).toBe(getStoredValue('installationId'));
  });

  it.each([
    ['devices', deviceSchema],
    ['items', itemSchema],
    ['people', personSchema],
  ])('restores the %s of queryCache in the shape that the screens read', async (name, schema) => {
    const { account } = await launchFromFixture();

    expect(schema.array().parse(account.cache.getResource(name))).toHaveLength(1);
  });

  it('restores itemKeys', async () => {
    const { cache, keyStore } = (await launchFromFixture()).account;
    const [item] = cache.getResource('items');

    const itemKey = await keyStore.getItemKey({ ...item, keyEnvelope: null });

    const fix = await decryptLocation(item.reports[0].encryptedBlob, itemKey, Date.now());
    expect(fix).toMatchObject({ lat: 10, lng: 20 });
  });

  it('restores commandResults', async () => {
    const { controls, server } = await launchFromFixture({});

    await queueCommand(server, { id: getStoredValue('commandResults').entries[0].commandId });

    expect(controls.getRecords().soundCount).toBe(0);
  });

  it('restores crowdReports', async () => {
    const { server } = await launchFromFixture({ peripherals: [createFakeTag('TAG-999')] });

    await advanceTime(MINUTE_MS);

    expect(server.listRequests('getBeaconKey')).toEqual([]);
  });

  it('restores satellite', async () => {
    const { account } = await launchFromFixture();

    expect(account.satelliteSender.getLastSentAtMs()).toBe(
      getStoredValue('satellite').lastSentAtMs,
    );
  });
});

it('reports a corrupt value without quoting it', async () => {
  const { controls } = await launchFromFixture(
    {},
    { 'nearhand.v1.outbox': '{"reports":[{"lat":37.7' },
  );

  expect(controls.getRecords().errors).toEqual([new Error('Stored value "outbox" is corrupt.')]);
});
