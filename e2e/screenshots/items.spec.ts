import { dragSheet, fillField, openTab, tapButtons } from '../actions';
import { createFakeAccessory, createFakeTag } from '../support';
import { captureState, test } from './scenes';

test('item list', async ({ household, openPhone }) => {
  const phone = await openPhone(household.ada, { hasRanging: true });
  const { page } = phone;

  await openTab(page, 'Items');
  await captureState(phone, 'items', 'Last seen');
  await tapButtons(page, 'Keys');
  await captureState(phone, 'item', 'Find nearby');
  await tapButtons(page, 'Share');
  await captureState(phone, 'item-share', 'jonas@example.com');
  await tapButtons(page, 'Back');
  await dragSheet(page, 'Keys', 20);
  await phone.captureScreen('item-expanded');
  await tapButtons(page, 'QR label');
  await captureState(phone, 'item-label', 'Found this?');
  await tapButtons(page, 'Back', 'Rename');
  await captureState(phone, 'item-rename', 'Emoji');
});

test('shared item', async ({ household, openPhone }) => {
  const phone = await openPhone(household.jonas);

  await openTab(phone.page, 'Items');
  await tapButtons(phone.page, 'Keys');
  await captureState(phone, 'item-sharee', 'Network');
});

test('adding an item', async ({ createAccount, openPhone }) => {
  const phone = await openPhone(await createAccount('Ada'), {
    state: { permissions: { camera: 'denied' }, isBluetoothOn: false },
  });
  const { page } = phone;

  await openTab(page, 'Items');
  await tapButtons(page, 'Add item');
  await captureState(phone, 'addItem', 'Search nearby');
  await tapButtons(page, 'Scan its code');
  await captureState(phone, 'addItem-cameraDenied', 'Open Settings');
  await phone.changeSystemSettings({
    permissions: { camera: 'granted' },
    codeInView: 'https://example.com',
  });
  await captureState(phone, 'addItem-camera', 'no serial number');
  await tapButtons(page, 'Back', 'Search nearby');
  await captureState(phone, 'addItem-bluetoothOff', 'Turn it on');
  await phone.setState({ isBluetoothOn: true });
  await captureState(phone, 'addItem-nothingFound', 'No tags found yet');
  await phone.setState({ peripherals: [createFakeTag('TAG-001'), createFakeAccessory('FINDER')] });
  await captureState(phone, 'addItem-search', 'Very near');
  await tapButtons(page, 'Back', 'Type its serial number');
  await fillField(page, 'Serial number', 'TAG-001');
  await fillField(page, 'Name', 'Keys');
  await phone.captureScreen('addItem-details');
  await tapButtons(page, 'Back');
  await captureState(phone, 'addItem-discard', 'Keep editing');
});

test('keys', async ({ household, openPhone }) => {
  const phone = await openPhone(household.ada);
  const newDevice = await openPhone(household.tablet, { accountKeyState: { secret: null } });

  await openTab(newDevice.page, 'Items');
  await captureState(newDevice, 'keys-locked', 'Locked on this device');
  await tapButtons(newDevice.page, 'Unlock your items');
  await captureState(newDevice, 'keys-unlock', 'Start over');
  await tapButtons(newDevice.page, 'Approve from another device');
  await captureState(newDevice, 'keys-waiting', 'Approval code');

  await openTab(phone.page, 'Items');
  await tapButtons(phone.page, 'Approve');
  await captureState(phone, 'keys-approve', 'Approval code');
  await tapButtons(phone.page, 'Not now', 'Settings', 'Recovery key');
  await captureState(phone, 'keys-recoveryHidden', 'Tap to reveal');
  await tapButtons(phone.page, 'Show my key');
  await captureState(phone, 'keys-recovery', 'Tap to hide');
});
