import { GUEST_SESSION_TTL_MS, SECOND_MS } from '@nearhand/core';
import { screen } from '@testing-library/react-native';

import { buildDevice } from '../../../dev/memoryServer/builders';
import { EMAIL, queueCommand, SIGN_IN_CODE } from '../test/servicePhone';
import {
  advanceApp,
  changePhoneState,
  fillField,
  pressControls,
  renderSignedInApp,
  runExternalEvent,
} from './renderApp';

async function openGuestSession() {
  const phone = await renderSignedInApp({ otherDevices: [buildDevice()] });
  await pressControls('Settings', 'Find my device from this phone');
  await fillField('E-mail', EMAIL);
  await pressControls('Send code');
  await fillField('Six-digit code', SIGN_IN_CODE);
  return phone;
}

async function queueOfflineSound() {
  await changePhoneState(await openGuestSession(), { network: 'airplaneMode' });
  await pressControls('Tablet', 'Play sound');
}

it('warns a guest before a sign-out that would drop a command', async () => {
  await queueOfflineSound();

  await pressControls('Close', 'Sign out');

  expect(screen.getByText('A request is not sent yet')).toBeOnTheScreen();
});

it('tells a guest when the session ends with a command unsent', async () => {
  await queueOfflineSound();

  await advanceApp(GUEST_SESSION_TTL_MS + 5 * SECOND_MS);

  expect(
    screen.getByText(/Your request wasn't sent/, { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it("offers Stop when the friend's own phone rings during a guest session", async () => {
  const { controls, server } = await openGuestSession();
  await runExternalEvent(() => queueCommand(server));

  await pressControls('Stop');

  expect(controls.getRecords()).toMatchObject({ soundCount: 1, isSoundPlaying: false });
});
