import { randomUUID } from 'node:crypto';

import { MINUTE_MS, SECOND_MS } from '@nearhand/core';
import { decryptLocation } from '@nearhand/core/crypto';

import { createFakeEarbuds, createFakeTag } from '../../../../../../dev/fakes/fakePeripherals';
import { DEFAULT_POSITION } from '../../../../../../dev/fakes/fakePhoneState';
import { buildDevice, CURRENT_DEVICE_ID } from '../../../../../../dev/memoryServer/builders';
import { createMemoryServer } from '../../../../../../dev/memoryServer/memoryServer';
import { addItem } from '../../../../test/serviceItems';
import { advanceTime, movePhone, signInPhone } from '../../../../test/servicePhone';
import { playTargetSound } from '../peripheralSound';

const EARBUDS_ADDRESS = 'AA:BB:CC:DD:EE:01';

describe("the user's own tag", () => {
  async function signInWithTag(tagOptions = {}) {
    const phone = await signInPhone();
    const item = await addItem(phone);
    const tag = createFakeTag(item.serial, tagOptions);
    phone.controls.setState({ peripherals: [tag] });
    await advanceTime(SECOND_MS);
    return { phone, item, tag };
  }

  it("is reported with the phone's position, encrypted", async () => {
    const { phone, item } = await signInWithTag();
    const itemKey = await phone.account.keyStore.getItemKey(item);

    const fix = await decryptLocation(item.reports[0].encryptedBlob, itemKey, Date.now());

    expect(fix).toMatchObject(DEFAULT_POSITION);
  });

  it('queues only its newest report while offline', async () => {
    const { phone } = await signInWithTag();
    phone.controls.setState({ network: 'airplaneMode' });

    await movePhone(phone, 300, MINUTE_MS);

    expect(phone.account.outbox.store.getState().requests).toHaveLength(1);
  });

  it.each([
    [{}, { state: 'done' }],
    [{ hasImmediateAlert: false }, { state: 'failed', reason: 'unsupported' }],
    [{ position: { lat: 10, lng: 20 } }, { state: 'failed', reason: 'unreachable' }],
  ])('with %j records its sound as %j', async (tagOptions, expectedResult) => {
    const { phone, item, tag } = await signInWithTag(tagOptions);

    await playTargetSound(phone.account, item.id, tag.peripheralId);
    await advanceTime();

    expect(phone.server.state.commands).toMatchObject([expectedResult]);
  });
});

describe('earbuds', () => {
  async function signInWithEarbuds(overrides = {}) {
    const pairing = { hostDeviceId: CURRENT_DEVICE_ID, peripheralId: EARBUDS_ADDRESS };
    const server = createMemoryServer({
      devices: [buildDevice({ kind: 'earbuds', pairing, ...overrides })],
    });
    const phone = await signInPhone({
      server,
      state: { peripherals: [createFakeEarbuds(EARBUDS_ADDRESS)] },
    });
    await advanceTime(5 * SECOND_MS);
    return phone;
  }

  function listEarbudsReports({ server }) {
    return server.listRequests('createEarbudsReports').flatMap(({ body }) => body.reports);
  }

  it("are reported with the phone's position while connected", async () => {
    expect(listEarbudsReports(await signInWithEarbuds())).toMatchObject([DEFAULT_POSITION]);
  });

  it('stay pinned where contact was lost', async () => {
    const phone = await signInWithEarbuds();
    await movePhone(phone, 15, 10 * SECOND_MS);
    await advanceTime(5 * SECOND_MS);
    const { position } = phone.controls.getState();

    phone.controls.setState({ peripherals: [] });
    await movePhone(phone, 500, 3 * MINUTE_MS);

    expect(listEarbudsReports(phone).at(-1)).toMatchObject(position);
  });

  it('of a family member are not reported', async () => {
    expect(listEarbudsReports(await signInWithEarbuds({ ownerId: randomUUID() }))).toEqual([]);
  });
});

describe('the scan', () => {
  it('returns to low power 15 s after the last low-latency request ends', async () => {
    const { account, controls } = await signInPhone();
    const releaseRequest = account.scanner.requestLowLatency();
    await advanceTime();
    expect(controls.getRecords().scanMode).toBe('lowLatency');

    releaseRequest();
    await advanceTime(15 * SECOND_MS);

    expect(controls.getRecords().scanMode).toBe('lowPower');
  });

  it.each([{ permissions: { bluetooth: 'denied' } }, { isBluetoothOn: false }])(
    'stops after the system settings change to %j',
    async (changes) => {
      const { controls } = await signInPhone();

      controls.changeSystemSettings(changes);
      await advanceTime();

      expect(controls.getRecords().scanMode).toBeNull();
    },
  );
});
