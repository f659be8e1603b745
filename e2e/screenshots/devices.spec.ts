import { routes } from '@nearhand/core';

import { dragSheet, fillField, tapButtons } from '../actions';
import {
  createFakeEarbuds,
  enableLostMode,
  failRoute,
  sendCommand,
  suspendRoute,
} from '../support';
import { captureState, test } from './scenes';

test('device list', async ({ household, openPhone }) => {
  const phone = await openPhone(household.ada);

  await captureState(phone, 'devices', '82%');
  await dragSheet(phone.page, 'Devices', 830);
  await phone.captureScreen('devices-collapsed');
  await dragSheet(phone.page, 'Devices', 20);
  await phone.captureScreen('devices-expanded');
});

test('device list states', async ({ context, household, openPhone }) => {
  const restoreRoute = await failRoute(context, routes.listDevices);
  const resumeRoute = await suspendRoute(context, routes.listDevices);
  const phone = await openPhone(household.ada);

  await phone.page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await phone.captureScreen('devices-loading');
  resumeRoute();
  await captureState(phone, 'devices-failed', 'Try again');
  restoreRoute();
  await tapButtons(phone.page, 'Try again');
  await phone.page.getByText('Work laptop').waitFor();
  await phone.setState({ network: 'airplaneMode' });
  await captureState(phone, 'devices-offline', "You're offline");
  await phone.setState({ network: 'serverUnreachable' });
  await captureState(phone, 'devices-unreachable', "Can't reach Nearhand");
});

test('device detail', async ({ household, openPhone }) => {
  const phone = await openPhone(household.ada, { state: { authenticationResult: 'notEnrolled' } });
  const { page } = phone;

  await tapButtons(page, 'Work laptop');
  await captureState(phone, 'device', 'Directions');
  await tapButtons(page, 'Lost mode');
  await fillField(page, 'Message', "Please call. I'm nearby.");
  await fillField(page, 'Phone or e-mail', '(415) 555-0142');
  await phone.captureScreen('device-lostMode');
  await tapButtons(page, 'Continue');
  await captureState(phone, 'device-lostModeConfirmation', 'Turn on lost mode?');
  await tapButtons(page, 'Turn on lost mode');
  await captureState(phone, 'device-commandQueued', 'Queued');

  await dragSheet(page, 'Work laptop', 20);
  await phone.captureScreen('device-expanded');
  await tapButtons(page, 'Rename');
  await captureState(phone, 'device-rename', 'Rename computer');
  await tapButtons(page, 'Cancel', 'Remove');
  await captureState(phone, 'device-remove', 'Remove Work laptop?');
  await tapButtons(page, 'Cancel', 'Erase');
  await captureState(phone, 'device-erase', 'Erase Work laptop?');
  await fillField(page, /to confirm/, 'work laptop');
  await tapButtons(page, 'Erase');
  await captureState(phone, 'device-eraseWithoutPasscode', 'last confirmation');
  await phone.setState({ network: 'airplaneMode' });
  await tapButtons(page, 'Erase now');
  await captureState(phone, 'device-commandUnsent', 'Not sent yet');
});

test('device history', async ({ household, openPhone }) => {
  const phone = await openPhone(household.ada);

  await tapButtons(phone.page, 'Work laptop', 'History');
  await captureState(phone, 'device-history', 'Delete history');
  await tapButtons(phone.page, 'Delete history', 'Delete history');
  await captureState(phone, 'device-historyEmpty', 'No history yet');
});

test('target device', async ({ context, household: { ada, tablet }, openPhone }) => {
  const phone = await openPhone(ada);

  await sendCommand(tablet, { targetId: ada.deviceId, type: 'sound' });
  await captureState(phone, 'target-ringing', 'Here it is');
  await tapButtons(phone.page, 'Stop');
  await enableLostMode(tablet, ada.deviceId, { message: "Please call. I'm nearby." });
  await captureState(phone, 'target-lost', 'Call the owner');
  await tapButtons(phone.page, "I'm the owner");
  await captureState(phone, 'target-unlock', 'Turn off lost mode');
  const resumeRoute = await suspendRoute(context, routes.acknowledgeCommand);
  await sendCommand(tablet, { targetId: ada.deviceId, type: 'erase' });
  await captureState(phone, 'target-erasing', 'erased from this device');
  resumeRoute();
  await captureState(phone, 'target-erased', 'Send code');
});

test('earbuds', async ({ household, openPhone }) => {
  const phone = await openPhone(household.ada);

  await tapButtons(phone.page, 'Earbuds');
  await captureState(phone, 'target-earbuds', 'Directions');
  await tapButtons(phone.page, 'Close', 'Add earbuds');
  await phone.setState({ peripherals: [createFakeEarbuds('SPORT', { name: 'Sport earbuds' })] });
  await captureState(phone, 'target-earbudsSearch', 'Sport earbuds');
});
