import { MAX_MESSAGE_LENGTH, MAX_NAME_LENGTH, MINUTE_MS, offsetCoordinates } from '@nearhand/core';

import { dragSheet, fillField, openTab, tapButtons } from '../actions';
import {
  addEarbuds,
  addFamilyMember,
  addItem,
  enableLostMode,
  HOME,
  reportItemLocation,
  reportLocation,
  signInDevice,
  STUDIO,
} from '../support';
import { captureState, test } from './scenes';

const ROW_COUNT = 50;
const LONG_MESSAGE = 'Sample message that fills the whole field. '
  .repeat(4)
  .slice(0, MAX_MESSAGE_LENGTH);

function padName(prefix: string) {
  return `${prefix} with a Very Long Sample Name Indeed Woohoo`.slice(0, MAX_NAME_LENGTH).trim();
}

function getSpiralPosition(index: number) {
  return offsetCoordinates(HOME, 60 + index * 10, index * 137);
}

test('40-character names', async ({ createAccount, openPhone }) => {
  const [ada, noor] = await Promise.all([padName('Ada'), padName('Noor')].map(createAccount));
  const tablet = await signInDevice(ada, { kind: 'tablet', name: padName('Tablet') });
  const report = { label: `Near ${padName('Place')}`, ageMs: 45 * MINUTE_MS, battery: 100 };
  await addFamilyMember(ada, noor);
  await reportLocation(noor, STUDIO, report);
  await reportLocation(tablet, STUDIO, report);
  await reportItemLocation(ada, await addItem(ada, { name: padName('Keys') }), STUDIO);
  const phone = await openPhone(ada, { hasRanging: true });
  const { page } = phone;

  await captureState(phone, 'long-devices', '100%');
  await page.getByLabel('Group of 2 on the map').click();
  await captureState(phone, 'long-cluster', '2 in this spot');
  await tapButtons(page, 'Tablet');
  await captureState(phone, 'long-device', 'Directions');
  await tapButtons(page, 'Lost mode');
  await fillField(page, 'Message', `${LONG_MESSAGE}!!`);
  await tapButtons(page, 'Continue');
  await captureState(phone, 'long-lostMode', 'or fewer');
  await tapButtons(page, 'Cancel', 'Close');

  await openTab(page, 'People');
  await captureState(phone, 'long-people', '45 min ago');
  await tapButtons(page, 'Noor');
  await captureState(phone, 'long-person', 'Directions');
  await tapButtons(page, 'Close');
  await openTab(page, 'Items');
  await tapButtons(page, 'Keys', 'Find nearby');
  await captureState(phone, 'long-finder', 'Searching');
  await tapButtons(page, 'Close', 'Settings');
  await captureState(phone, 'long-settings', 'Sharing');

  await enableLostMode(tablet, ada.deviceId, { message: LONG_MESSAGE, contact: ada.email });
  await captureState(phone, 'long-lost', 'E-mail the owner');
});

test('50 rows', async ({ createAccount, openPhone }) => {
  const ada = await createAccount('Ada');
  for (let index = 1; index <= ROW_COUNT; index += 1) {
    const options = { ageMs: index * 37 * MINUTE_MS };
    const item = await addItem(ada, { serial: `TAG-${index}`, name: `Box ${index}`, emoji: '📦' });
    await reportItemLocation(ada, item, getSpiralPosition(index), options);
    await addEarbuds(
      ada,
      { name: `Earbuds ${index}`, peripheralId: `EARBUDS-${index}` },
      getSpiralPosition(index),
      options,
    );
  }
  const phone = await openPhone(ada);

  await captureState(phone, 'long-deviceRows', 'Earbuds 1');
  await openTab(phone.page, 'Items');
  await captureState(phone, 'long-itemRows', '3 hr ago');
  await dragSheet(phone.page, 'Items', 20);
  await phone.captureScreen('long-itemRowsExpanded');
});
