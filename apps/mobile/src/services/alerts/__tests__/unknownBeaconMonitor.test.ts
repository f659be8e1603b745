import { randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS, offsetCoordinates, SECOND_MS } from '@nearhand/core';

import { createFakeTag } from '../../../../../../dev/fakes/fakePeripherals';
import { DEFAULT_POSITION } from '../../../../../../dev/fakes/fakePhoneState';
import { buildItem } from '../../../../../../dev/memoryServer/builders';
import { createMemoryServer } from '../../../../../../dev/memoryServer/memoryServer';
import {
  advanceTime,
  buildFix,
  movePhone,
  restartPhone,
  signInPhone,
} from '../../../../test/servicePhone';

const UNKNOWN_TAG = createFakeTag('TAG-999');
const UNKNOWN_TAG_LINK = { type: 'unknownBeacon', id: UNKNOWN_TAG.beaconId };

function signInWithUnknownTag() {
  return signInPhone({ state: { peripherals: [UNKNOWN_TAG] } });
}

function listAlertLinks({ account }) {
  return account.inbox.store.getState().localAlerts.map(({ link }) => link);
}

it('alerts only for the unknown tag when a shared one travels the same 3 km in an hour', async () => {
  const sharedItem = buildItem({ ownerId: randomUUID(), shareId: randomUUID() });
  const phone = await signInPhone({
    server: createMemoryServer({ items: [sharedItem] }),
    state: { isInForeground: false, peripherals: [createFakeTag(sharedItem.serial), UNKNOWN_TAG] },
  });

  await movePhone(phone, 3000, HOUR_MS);

  expect(phone.controls.getRecords().notifications).toMatchObject([{ link: UNKNOWN_TAG_LINK }]);
});

it.each([
  [{ isCrowdReportingEnabled: false }, [UNKNOWN_TAG_LINK]],
  [{ areUnknownBeaconAlertsEnabled: false }, []],
])('follows only its own switch with %j', async (preferences, expectedLinks) => {
  const phone = await signInWithUnknownTag();
  await phone.account.preferences.saveState(preferences);

  await movePhone(phone, 1000, 16 * MINUTE_MS);

  expect(listAlertLinks(phone)).toEqual(expectedLinks);
});

it('continues a trail after a restart', async () => {
  const phone = await signInWithUnknownTag();
  await movePhone(phone, 1000, 9 * MINUTE_MS);

  const restartedPhone = await restartPhone(phone);
  await movePhone(restartedPhone, 1000, 9 * MINUTE_MS);

  expect(listAlertLinks(restartedPhone)).toEqual([UNKNOWN_TAG_LINK]);
});

it('continues a trail through a crowd of 400 beacons', async () => {
  const phone = await signInWithUnknownTag();
  await phone.account.preferences.saveState({ isCrowdReportingEnabled: false });
  await movePhone(phone, 1000, 9 * MINUTE_MS);
  const crowd = Array.from({ length: 400 }, (_value, index) => createFakeTag(`CROWD-${index}`));

  phone.controls.setState({ peripherals: crowd });
  await advanceTime(SECOND_MS);
  phone.controls.setState({ peripherals: [UNKNOWN_TAG] });
  await movePhone(phone, 1000, 9 * MINUTE_MS);

  expect(listAlertLinks(phone)).toEqual([UNKNOWN_TAG_LINK]);
});

it('ignores a tag that is marked as known', async () => {
  const phone = await signInWithUnknownTag();
  await phone.account.unknownBeacons.markAsKnown(UNKNOWN_TAG.beaconId);

  await movePhone(phone, 1000, 18 * MINUTE_MS);

  expect(listAlertLinks(phone)).toEqual([]);
});

it('ignores a roadside beacon that a car passes 20 s after each of three fixes', async () => {
  const phone = await signInPhone({ fixIntervalMs: null });

  for (const bearingDeg of [0, 120, 240]) {
    await phone.controls.emitFix(buildFix(offsetCoordinates(DEFAULT_POSITION, 400, bearingDeg)));
    await advanceTime(20 * SECOND_MS);
    phone.controls.setState({ peripherals: [UNKNOWN_TAG] });
    await advanceTime(2 * SECOND_MS);
    phone.controls.setState({ peripherals: [] });
    await advanceTime(8 * MINUTE_MS);
  }

  expect(listAlertLinks(phone)).toEqual([]);
});
