import { randomUUID } from 'node:crypto';

import { GUEST_SESSION_TTL_MS, MINUTE_MS } from '@nearhand/core';

import {
  advanceTime,
  EMAIL,
  launchPhone,
  listStoredKeys,
  LOST_MODE,
  queueCommand,
  SIGN_IN_CODE,
  signInPhone,
} from '../../../../test/servicePhone';
import { sendCommand } from '../../outbox/sendCommand';

const TARGET_ID = randomUUID();

function getGuest(phone) {
  return phone.services.guestSession.store.getState().guest;
}

async function signInGuest(phone) {
  await phone.services.guestSession.signIn(EMAIL, SIGN_IN_CODE);
  await advanceTime();
  return getGuest(phone);
}

it('registers no device', async () => {
  const phone = await launchPhone();

  await signInGuest(phone);

  expect(phone.server.listRequests('verifyCode')[0].body.device).toBeUndefined();
});

it('stores nothing, even for an unsent command', async () => {
  const phone = await launchPhone();
  const guest = await signInGuest(phone);
  phone.controls.setState({ network: 'airplaneMode' });

  await sendCommand(guest.outbox, { targetId: TARGET_ID, type: 'erase' });
  await advanceTime(MINUTE_MS);

  expect(listStoredKeys(phone)).toEqual([]);
});

it('requests only the devices', async () => {
  const phone = await launchPhone();
  await signInGuest(phone);

  await advanceTime(5 * MINUTE_MS);

  const routeNames = new Set(phone.server.requests.map(({ routeName }) => routeName));
  expect([...routeNames]).toEqual(['verifyCode', 'listDevices']);
});

it('ends after 15 minutes', async () => {
  const phone = await launchPhone();
  await signInGuest(phone);

  await advanceTime(GUEST_SESSION_TTL_MS);

  expect(getGuest(phone)).toBeNull();
});

it("leaves the phone's own session untouched by its 401", async () => {
  const phone = await signInPhone();
  const { account } = phone;
  const guest = await signInGuest(phone);
  phone.server.failRoute('listDevices', { status: 401, requestCount: 1 });

  await guest.cache.refreshResources(['devices']);

  expect(getGuest(phone)).toBeNull();
  expect(phone.account).toBe(account);
});

it('sends a waiting command before it revokes its token', async () => {
  const phone = await launchPhone();
  const guest = await signInGuest(phone);
  phone.server.failRoute('createCommand', { status: 503, requestCount: 1 });
  await sendCommand(guest.outbox, { targetId: TARGET_ID, type: 'erase' });
  await advanceTime();

  phone.services.guestSession.signOut();
  await advanceTime();

  expect(phone.server.state.commands).toHaveLength(1);
  expect(phone.server.listRequests('signOut')).toHaveLength(1);
});

it('ends when the borrowed phone enters lost mode', async () => {
  const phone = await signInPhone();
  await signInGuest(phone);

  await queueCommand(phone.server, { type: 'lost', lostMode: LOST_MODE });

  expect(getGuest(phone)).toBeNull();
});

it('does not open on a phone that is in lost mode', async () => {
  const phone = await signInPhone();
  await queueCommand(phone.server, { type: 'lost', lostMode: LOST_MODE });

  expect(await signInGuest(phone)).toBeNull();
});
