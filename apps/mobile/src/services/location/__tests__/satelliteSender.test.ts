import { randomUUID } from 'node:crypto';

import { MINUTE_MS, SECOND_MS } from '@nearhand/core';

import { buildUser } from '../../../../../../dev/memoryServer/builders';
import { createMemoryServer } from '../../../../../../dev/memoryServer/memoryServer';
import {
  advanceTime,
  listUploadedReports,
  restartPhone,
  signInPhone,
  START_TIME,
} from '../../../../test/servicePhone';

const CONNECTED_LINK = { status: 'connected' };

async function signInWithoutNetwork(
  state = { satelliteLink: CONNECTED_LINK },
  server = createMemoryServer(),
) {
  const phone = await signInPhone({ hasSatellite: true, server });
  phone.controls.setState({ network: 'airplaneMode', ...state });
  phone.server.requests.length = 0;
  return phone;
}

async function sendLocation({ account }) {
  account.satelliteSender.queueSend();
  await advanceTime();
  return account.satelliteSender.store.getState();
}

it('is absent on a phone without the hardware', async () => {
  expect((await signInPhone()).account.satelliteSender).toBeNull();
});

it('sends a queued location once the link connects', async () => {
  const phone = await signInWithoutNetwork({});
  expect((await sendLocation(phone)).status).toBe('queued');

  phone.controls.setState({ satelliteLink: CONNECTED_LINK });
  await advanceTime();

  expect(listUploadedReports(phone.server)).toMatchObject([{ source: 'satellite' }]);
});

it('sends a newer fix than the one that the server has', async () => {
  const phone = await signInWithoutNetwork();
  await advanceTime(SECOND_MS);

  await sendLocation(phone);

  expect(listUploadedReports(phone.server)[0].observedAt).toBe(new Date().toISOString());
});

it('sends nothing after a cancellation', async () => {
  const phone = await signInWithoutNetwork({});
  await sendLocation(phone);

  phone.account.satelliteSender.cancelSend();
  phone.controls.setState({ satelliteLink: CONNECTED_LINK });
  await advanceTime();

  expect(phone.server.requests).toEqual([]);
});

it.each([
  [14, 'failed'],
  [15, 'sent'],
  [-60, 'sent'],
])('ends a second send, after a restart and %i minutes, as %s', async (minuteCount, status) => {
  const phone = await signInWithoutNetwork();
  await sendLocation(phone);
  jest.setSystemTime(Date.now() + minuteCount * MINUTE_MS);

  expect(await sendLocation(await restartPhone(phone))).toMatchObject({ status });
});

it("counts a send from the user's other device", async () => {
  const server = createMemoryServer({ user: buildUser({ lastSatelliteReportAt: START_TIME }) });
  const phone = await signInWithoutNetwork({}, server);

  const { failureMessage } = await sendLocation(phone);

  expect(failureMessage).toBe('You can send your location once every 15 minutes.');
});

it('does not count a send whose link dropped', async () => {
  const phone = await signInWithoutNetwork();
  phone.server.failRoute('createReports', { status: null, requestCount: 1 });
  expect((await sendLocation(phone)).status).toBe('failed');

  expect((await sendLocation(phone)).status).toBe('sent');
});

it('sends a pending Stop sharing first', async () => {
  const phone = await signInWithoutNetwork();
  await phone.account.outbox.enqueueRequest({ type: 'stopSharing', userId: randomUUID() });

  await sendLocation(phone);

  expect(phone.server.requests.map(({ routeName }) => routeName)).toEqual([
    'stopSharing',
    'createReports',
  ]);
});
