import { routes } from '@nearhand/core';

import { tapButtons } from '../actions';
import { HOME } from '../support';
import { captureState, test } from './scenes';

const SCREENS = [
  { name: 'settings', path: [], expectedText: 'ada@example.com' },
  { name: 'settings-profile', path: ['Edit profile'], expectedText: 'Phone (optional)' },
  { name: 'settings-privacy', path: ['Who can see me'], expectedText: 'Alerts about you' },
  {
    name: 'settings-blocked',
    path: ['Who can see me', 'Blocked addresses'],
    expectedText: 'Nobody is blocked',
  },
  { name: 'settings-family', path: ['Family'], expectedText: 'Organiser' },
  { name: 'settings-savedLocations', path: ['Home and places'], expectedText: 'Within 150 m' },
  {
    name: 'settings-savedLocation',
    path: ['Home and places', 'Studio'],
    expectedText: 'Delete place',
  },
  {
    name: 'settings-locationDevice',
    path: ['Share location from'],
    expectedText: 'wherever this device is',
  },
  { name: 'settings-notifications', path: ['Notifications'], expectedText: 'Bike' },
  { name: 'settings-alerts', path: ['Tags and safety'], expectedText: 'Left-behind alerts' },
  { name: 'settings-thisDevice', path: ['This phone'], expectedText: 'If it goes missing' },
  { name: 'settings-permissions', path: ['Permissions'], expectedText: 'Camera' },
  { name: 'settings-signOut', path: ['Sign out'], expectedText: 'Sign out?' },
  {
    name: 'settings-stopAllSharing',
    path: ['Who can see me', 'Stop all sharing'],
    expectedText: 'Stop all sharing?',
  },
  { name: 'settings-data', path: ['Your data'], expectedText: 'Export my data' },
  {
    name: 'settings-deleteAccount',
    path: ['Your data', 'Delete account'],
    expectedText: 'to confirm',
  },
];

for (const { name, path, expectedText } of SCREENS) {
  test(name, async ({ household: { ada, noor }, openPhone }) => {
    await noor.api.request(routes.createGeofence, {
      body: { ...HOME, radiusM: 200, subjectId: ada.userId, trigger: 'arrive', name: 'Home' },
    });
    const phone = await openPhone(ada);

    await tapButtons(phone.page, 'Settings', ...path);
    await captureState(phone, name, expectedText);
  });
}
