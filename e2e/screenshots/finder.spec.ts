import { offsetCoordinates } from '@nearhand/core';

import { openTab, tapButtons } from '../actions';
import { createFakeTag, HOME, INTERSECTIONS } from '../support';
import { captureState, test } from './scenes';

function createTagState(serial: string, distanceM: number) {
  return {
    peripherals: [createFakeTag(serial, { position: offsetCoordinates(HOME, distanceM, 38) })],
  };
}

test('fine-range finder', async ({ household, openPhone }) => {
  const phone = await openPhone(household.ada, { hasRanging: true });

  await openTab(phone.page, 'Items');
  await tapButtons(phone.page, 'Keys', 'Find nearby');
  await captureState(phone, 'finder-searching', 'Searching');
  await phone.setState(createTagState('TAG-001', 3.2));
  await captureState(phone, 'finder', /^Play sound$/);
  await phone.setState({ canReadDirection: false });
  await captureState(phone, 'finder-noDirection', 'Move around');
  await phone.setState(createTagState('TAG-001', 0.3));
  await captureState(phone, 'finder-here', "Within arm's reach");
  await phone.setState({ peripherals: [] });
  await captureState(phone, 'finder-signalLost', 'Signal lost');
  await phone.setState({ isBluetoothOn: false });
  await captureState(phone, 'finder-bluetoothOff', 'Bluetooth is off');
  await phone.changeSystemSettings({ permissions: { bluetooth: 'denied' } });
  await captureState(phone, 'finder-bluetoothDenied', 'Open Settings');
});

test('signal strength', async ({ household, openPhone }) => {
  const phone = await openPhone(household.ada, { state: createTagState('TAG-002', 25) });

  await openTab(phone.page, 'Items');
  await tapButtons(phone.page, 'Backpack', 'Find by signal');
  await captureState(phone, 'finder-signalFar', /^Far$/);
  await phone.setState(createTagState('TAG-002', 0.5));
  await captureState(phone, 'finder-signal', 'Very near');
});

test('finding a person', async ({ household: { ada, jonas }, openPhone }) => {
  const personPositions = { [jonas.userId]: offsetCoordinates(HOME, 8, 290) };
  const phone = await openPhone(ada, { hasRanging: true, state: { personPositions } });

  await openTab(phone.page, 'People');
  await tapButtons(phone.page, 'Jonas', 'Find in person');
  await captureState(phone, 'finder-person', 'To your left');
  await tapButtons(phone.page, 'Close', 'Point the way');
  await captureState(phone, 'finder-compass', 'Straight ahead');
  await phone.setState({ position: INTERSECTIONS.pageCole, accuracyM: 300 });
  await captureState(phone, 'finder-compassInaccurate', "Can't point");
});

test('satellite', async ({ household, openPhone }) => {
  const phone = await openPhone(household.ada, { hasSatellite: true });

  await openTab(phone.page, 'People');
  await phone.page.getByText('3 people can see you').waitFor();
  await phone.setState({ network: 'airplaneMode' });
  await captureState(phone, 'satellite-offer', 'Send location by satellite');
  await tapButtons(phone.page, 'Send location by satellite');
  await captureState(phone, 'satellite-searching', 'Find open sky');
  await phone.setState({ satelliteLink: { status: 'aligning', azimuthDeg: -50 } });
  await tapButtons(phone.page, 'Send my location');
  await captureState(phone, 'satellite-queued', 'Queued');
  await phone.setState({ satelliteLink: { status: 'connected' } });
  await captureState(phone, 'satellite-sent', 'Location sent');
});
