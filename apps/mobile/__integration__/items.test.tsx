import { offsetCoordinates, SECOND_MS } from '@nearhand/core';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakeTag } from '../../../dev/fakes/fakePeripherals';
import { DEFAULT_POSITION } from '../../../dev/fakes/fakePhoneState';
import { buildItem } from '../../../dev/memoryServer/builders';
import {
  advanceApp,
  fillField,
  pressControls,
  renderSignedInApp,
  runExternalEvent,
} from './renderApp';

async function openNearbyItem(tagOptions = {}) {
  const tag = createFakeTag('TAG-001', {
    position: offsetCoordinates(DEFAULT_POSITION, 3, 90),
    ...tagOptions,
  });
  const phone = await renderSignedInApp(
    { items: [buildItem()] },
    { hasRanging: true, state: { peripherals: [tag] } },
  );
  await advanceApp(2 * SECOND_MS);
  await pressControls('Items', 'Keys');
  return { ...phone, tag };
}

function scanCode(code) {
  return runExternalEvent(() => screen.getByTestId('codeScanner').props.onCodeScanned(code));
}

describe('adding an item', () => {
  it('takes the serial from a scanned code', async () => {
    const { server } = await renderSignedInApp();
    await pressControls('Items', 'Add item', 'Scan its code');

    await scanCode('tag-007');
    await fillField('Name', 'Bike');
    await pressControls('Bicycle', 'Add item');

    expect(server.state.items).toMatchObject([{ serial: 'TAG-007', name: 'Bike', emoji: '🚲' }]);
  });

  it('explains a serial that is already in use', async () => {
    const { server } = await renderSignedInApp();
    server.failRoute('createItem', { status: 409, message: 'That tag belongs to someone else.' });
    await pressControls('Items', 'Add item', 'Type its serial number');

    await fillField('Serial number', 'TAG-001');
    await fillField('Name', 'Keys');
    await pressControls('Add item');

    expect(screen.getByText('That tag belongs to someone else.')).toBeOnTheScreen();
  });

  it.each([
    ['bluetooth', 'Search nearby'],
    ['camera', 'Scan its code'],
  ])('opens system settings when %s is denied', async (permissionName, method) => {
    const { controls } = await renderSignedInApp(
      {},
      { state: { permissions: { [permissionName]: 'denied' } } },
    );

    await pressControls('Items', 'Add item', method, 'Open Settings');

    expect(controls.getRecords().openSettingsCount).toBe(1);
  });
});

describe('a nearby item', () => {
  it('rings over Bluetooth', async () => {
    const { controls, tag } = await openNearbyItem();

    await pressControls('Play sound');

    expect(controls.getRecords().alertedPeripheralIds).toEqual([tag.peripheralId]);
  });

  it('says that a tag without Immediate Alert cannot ring', async () => {
    await openNearbyItem({ hasImmediateAlert: false });

    await pressControls('Play sound');

    expect(screen.getByText(/can't ring/)).toBeOnTheScreen();
  });
});

describe('the finder', () => {
  it('speaks the direction to screen readers', async () => {
    await openNearbyItem();

    await pressControls('Find nearby');
    await advanceApp(SECOND_MS);
    await advanceApp(3 * SECOND_MS);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '3 m. To your right',
    );
  });

  it('keeps the screen awake only while it is open', async () => {
    const { controls } = await openNearbyItem();

    await pressControls('Find nearby');
    expect(controls.getRecords().keepAwakeCount).toBe(1);

    await pressControls('Close');
    expect(controls.getRecords().keepAwakeCount).toBe(0);
  });
});

describe('the recovery key', () => {
  it('must be saved before an owner of items signs out', async () => {
    await renderSignedInApp({ items: [buildItem()] });

    await pressControls('Settings', 'Sign out');

    expect(screen.getByText('Save your recovery key first')).toBeOnTheScreen();
  });

  it.each(['failed', 'cancelled'])(
    'stays hidden when the passcode check is %s',
    async (authenticationResult) => {
      await renderSignedInApp({}, { state: { authenticationResult } });

      await pressControls('Settings', 'Recovery key', 'Show my key');

      expect(screen.getAllByText('••••')).toHaveLength(8);
    },
  );
});
