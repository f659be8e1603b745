import { DAY_MS, MINUTE_MS, SECOND_MS } from '@nearhand/core';
import { decryptLocation, generateKeyPair } from '@nearhand/core/crypto';

import { createFakeTag } from '../../../../../../dev/fakes/fakePeripherals';
import { DEFAULT_POSITION } from '../../../../../../dev/fakes/fakePhoneState';
import { buildItem, buildUser } from '../../../../../../dev/memoryServer/builders';
import { createMemoryServer } from '../../../../../../dev/memoryServer/memoryServer';
import { advanceTime, buildFix, restartPhone, signInPhone } from '../../../../test/servicePhone';

const FOREIGN_TAG = createFakeTag('TAG-999');

async function signInBesideTag(seed = {}) {
  jest.setSystemTime(Date.parse('2026-03-02T12:00:37.250Z'));
  const itemKey = await generateKeyPair();
  const server = createMemoryServer({
    ...seed,
    beaconKeys: { [FOREIGN_TAG.beaconId]: itemKey.publicKey },
  });
  const phone = await signInPhone({ server, state: { peripherals: [FOREIGN_TAG] } });
  return { phone, server, itemKey };
}

function listNetworkReports(server) {
  return server.requests
    .filter(({ routeName }) => routeName === 'createNetworkReports')
    .flatMap(({ body }) => body.reports);
}

it("encrypts the phone's fix to the item's key at the first advertisement", async () => {
  const { server, itemKey } = await signInBesideTag();
  const fix = buildFix();

  await advanceTime(SECOND_MS);

  const [{ encryptedBlob }] = listNetworkReports(server);
  expect(await decryptLocation(encryptedBlob, itemKey, Date.now())).toEqual(fix);
});

it('sends no token', async () => {
  const { server } = await signInBesideTag();

  await advanceTime(SECOND_MS);

  const requests = server.requests.filter(({ path }) => path.startsWith('/network/'));
  expect(requests.map(({ token }) => token)).toEqual([null, null]);
});

it('sends neither a label nor the exact time', async () => {
  const user = buildUser({ homePlace: { ...DEFAULT_POSITION, radiusM: 100 } });
  const { server } = await signInBesideTag({ user });

  await advanceTime(SECOND_MS);

  expect(listNetworkReports(server)).toEqual([
    {
      beaconId: FOREIGN_TAG.beaconId,
      encryptedBlob: expect.any(String),
      observedAt: '2026-03-02T12:00:00.000Z',
    },
  ]);
});

it('reports a tag once in 5 minutes', async () => {
  const { server } = await signInBesideTag();

  await advanceTime(14 * MINUTE_MS);

  expect(listNetworkReports(server)).toHaveLength(3);
});

it('keeps the interval across a restart', async () => {
  const { phone, server } = await signInBesideTag();
  await advanceTime(MINUTE_MS);

  await restartPhone(phone);
  await advanceTime(MINUTE_MS);

  expect(listNetworkReports(server)).toHaveLength(1);
});

it('continues after the clock is set back', async () => {
  const { server } = await signInBesideTag();
  await advanceTime(MINUTE_MS);

  jest.setSystemTime(Date.now() - DAY_MS);
  await advanceTime(MINUTE_MS);

  expect(listNetworkReports(server)[1].observedAt).toMatch(/^2026-03-01/);
});

it('sends nothing about a tag while it is turned off', async () => {
  const { phone, server } = await signInBesideTag();

  await phone.account.preferences.saveState({ isCrowdReportingEnabled: false });
  await advanceTime(MINUTE_MS);

  expect(JSON.stringify(server.requests)).not.toContain(FOREIGN_TAG.beaconId);
});

it("does not report the user's own tag", async () => {
  const { server } = await signInBesideTag({ items: [buildItem({ serial: 'TAG-999' })] });

  await advanceTime(MINUTE_MS);

  expect(listNetworkReports(server)).toEqual([]);
});

it('looks an unregistered beacon up once in 30 minutes', async () => {
  const { server } = await signInPhone({ state: { peripherals: [FOREIGN_TAG] } });

  await advanceTime(29 * MINUTE_MS);

  expect(server.listRequests('getBeaconKey')).toHaveLength(1);
});

it('looks up at most 300 of a flood of beacons', async () => {
  const peripherals = Array.from({ length: 350 }, (_value, index) => createFakeTag(`TAG-${index}`));
  const { server } = await signInPhone({ state: { peripherals } });

  await advanceTime(SECOND_MS);

  expect(server.listRequests('getBeaconKey')).toHaveLength(300);
});
