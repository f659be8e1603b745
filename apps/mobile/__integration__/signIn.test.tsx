import { SECOND_MS } from '@nearhand/core';
import { screen } from '@testing-library/react-native';

import { createPermissionStatuses } from '../../../dev/fakes/fakePhoneState';
import { buildUser } from '../../../dev/memoryServer/builders';
import { EMAIL, launchPhone, signInPhone } from '../test/servicePhone';
import { advanceApp, fillField, pressControls, renderApp, renderSignedInApp } from './renderApp';

async function openCodeScreen(email = EMAIL) {
  const phone = await renderApp(await launchPhone());
  await fillField('E-mail', email);
  await pressControls('Send code');
  return phone;
}

async function openOnboarding() {
  return renderApp(
    await signInPhone({ state: { permissions: createPermissionStatuses('undetermined') } }),
  );
}

describe('sign-in', () => {
  it('normalises an address typed with capitals and spaces', async () => {
    const { server } = await openCodeScreen(' Ada@Example.com ');

    expect(server.listRequests('requestCode')).toMatchObject([{ body: { email: EMAIL } }]);
  });

  it('signs in as soon as a code with a space is pasted', async () => {
    await openCodeScreen();

    await fillField('Six-digit code', '123 456');

    expect(screen.getByText('No devices yet: sign in on another device')).toBeOnTheScreen();
  });

  it("shows the server's message for an expired code", async () => {
    const { server } = await openCodeScreen();
    server.failRoute('verifyCode', { status: 401, message: 'That code has expired.' });

    await fillField('Six-digit code', '123456');

    expect(screen.getByText('That code has expired.')).toBeOnTheScreen();
  });

  it('sends a new code after 30 seconds', async () => {
    const { server } = await openCodeScreen();
    await advanceApp(30 * SECOND_MS);

    await pressControls('Send a new code');

    expect(server.listRequests('requestCode')).toHaveLength(2);
  });

  it('asks a new user for a display name', async () => {
    await renderSignedInApp({ user: buildUser({ isProfileComplete: false }) });

    expect(screen.getByLabelText('Your name')).toBeOnTheScreen();
  });
});

describe('onboarding', () => {
  it('reaches the map when every step is skipped', async () => {
    await openOnboarding();

    await pressControls('Skip', 'Skip', 'Skip');

    expect(screen.getByLabelText('Settings')).toBeOnTheScreen();
  });

  it('explains background location before its system prompt', async () => {
    const { controls } = await openOnboarding();

    await pressControls('Allow location');

    expect(screen.getByText(/even when the app is closed/)).toBeOnTheScreen();
    expect(controls.getState().permissions.backgroundLocation).toBe('undetermined');
  });
});
