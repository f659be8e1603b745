import { HOUR_MS, MINUTE_MS, offsetCoordinates } from '@nearhand/core';
import { screen } from '@testing-library/react-native';

import { DEFAULT_POSITION } from '../../../dev/fakes/fakePhoneState';
import { buildDevice, buildLocation } from '../../../dev/memoryServer/builders';
import { createMemoryServer } from '../../../dev/memoryServer/memoryServer';
import { createTimestamp } from '../../../dev/timestamp';
import {
  advanceApp,
  changePhoneState,
  fillField,
  pressControls,
  renderSignedInApp,
} from './renderApp';

function renderTablet(overrides = {}, options = {}) {
  return renderSignedInApp({ otherDevices: [buildDevice(overrides)] }, options);
}

function buildAgedLocation(ageMs) {
  return { location: buildLocation({ observedAt: createTimestamp(ageMs) }) };
}

async function confirmErase(deviceName, typedName) {
  await pressControls(deviceName, 'Erase');
  await fillField(/to confirm/, typedName);
  await pressControls('Erase');
}

describe('device list', () => {
  it('shows a skeleton while it loads', async () => {
    const server = createMemoryServer();
    server.suspendRoute('listDevices');

    await renderTablet({}, { server });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('recovers from a failed load with Try again', async () => {
    const server = createMemoryServer();
    server.failRoute('listDevices', { status: 500 });
    await renderTablet({}, { server });
    server.restoreRoute('listDevices');

    await pressControls('Try again');

    expect(screen.getByText('Tablet')).toBeOnTheScreen();
  });

  it('advances ages while offline', async () => {
    const phone = await renderTablet();
    await changePhoneState(phone, { network: 'airplaneMode' });

    await advanceApp(4.5 * MINUTE_MS);

    expect(screen.getByText('4 min ago')).toBeOnTheScreen();
  });

  it.each([
    [23, '23 hr ago', 'Tablet on the map'],
    [25, 'Last seen 1 day ago', 'Tablet on the map, old location'],
  ])(
    'shows a location that is %i hours old as "%s"',
    async (hourCount, expectedAge, expectedPin) => {
      await renderTablet(buildAgedLocation(hourCount * HOUR_MS));

      expect(screen.getByText(expectedAge)).toBeOnTheScreen();
      expect(screen.getByLabelText(expectedPin)).toBeOnTheScreen();
    },
  );

  it('shows an empty battery as 0%', async () => {
    await renderTablet({ battery: 0 });

    expect(screen.getByText('0%')).toBeOnTheScreen();
  });
});

describe('device detail', () => {
  it("hands the device's coordinates to the maps app", async () => {
    const { controls } = await renderTablet();

    await pressControls('Tablet on the map', 'Directions');

    expect(controls.getRecords().openedDirections).toEqual([DEFAULT_POSITION]);
  });

  it.each([
    [
      '300 m away',
      () => ({ location: buildLocation(offsetCoordinates(DEFAULT_POSITION, 300, 0)) }),
    ],
    ['silent for 3 minutes', () => ({ lastSeenAt: createTimestamp(3 * MINUTE_MS) })],
  ])('disables Play sound for a device that is %s', async (_description, buildOverrides) => {
    await renderTablet(buildOverrides());

    await pressControls('Tablet');

    expect(screen.getByText('Not nearby')).toBeDisabled();
  });

  it('renames the device', async () => {
    await renderTablet();
    await pressControls('Tablet', 'Rename');

    await fillField('Name', ' 🔑🎒 ');
    await pressControls('Save');

    expect(screen.getByText('🔑🎒')).toBeOnTheScreen();
  });

  it('keeps the typed name when saving fails', async () => {
    const { server } = await renderTablet();
    server.failRoute('renameDevice', { status: null });
    await pressControls('Tablet', 'Rename');

    await fillField('Name', 'Kitchen');
    await pressControls('Save');

    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kitchen');
  });

  it('keeps the confirmation open while a removal is running', async () => {
    const { server } = await renderTablet();
    server.suspendRoute('deleteDevice');

    await pressControls('Tablet', 'Remove', 'Remove');

    expect(screen.getByLabelText('Cancel')).toBeDisabled();
  });

  it("shows the server's message for a refused command", async () => {
    const { server } = await renderTablet();
    server.failRoute('createCommand', { status: 403, message: 'Only the owner can do that.' });

    await pressControls('Tablet', 'Play sound');

    expect(screen.getByText('Only the owner can do that.')).toBeOnTheScreen();
  });

  it('never sends a command that was cancelled while offline', async () => {
    const phone = await renderTablet();
    await changePhoneState(phone, { network: 'airplaneMode' });
    await pressControls('Tablet', 'Play sound', 'Cancel: Sound');

    await changePhoneState(phone, { network: 'online' });

    expect(phone.server.state.commands).toEqual([]);
  });
});

describe('erase confirmation', () => {
  it('accepts the name in lower case with a curly apostrophe', async () => {
    const { server } = await renderTablet({ name: "Ada's tablet" });

    await confirmErase("Ada's tablet", 'ada’s tablet ');

    expect(server.state.commands).toMatchObject([{ type: 'erase' }]);
  });

  it('sends nothing for a different name', async () => {
    const { server } = await renderTablet();

    await confirmErase('Tablet', 'Table');

    expect(server.state.commands).toEqual([]);
  });

  it.each(['failed', 'cancelled', 'notEnrolled'])(
    'sends nothing when the passcode check is %s',
    async (authenticationResult) => {
      const { server } = await renderTablet({}, { state: { authenticationResult } });

      await confirmErase('Tablet', 'Tablet');

      expect(server.state.commands).toEqual([]);
    },
  );

  it('erases after a second confirmation on a phone without a passcode', async () => {
    const { server } = await renderTablet({}, { state: { authenticationResult: 'notEnrolled' } });
    await confirmErase('Tablet', 'Tablet');

    await pressControls('Erase now');

    expect(server.state.commands).toMatchObject([{ type: 'erase' }]);
  });
});
