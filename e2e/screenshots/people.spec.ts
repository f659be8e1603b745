import { routes } from '@nearhand/core';

import { openTab, tapButtons } from '../actions';
import { captureState, test } from './scenes';

test('people', async ({ household, openPhone }) => {
  const phone = await openPhone(household.ada, { hasRanging: true });
  const { page } = phone;

  await openTab(page, 'People');
  await captureState(phone, 'people', 'Satellite');
  await tapButtons(page, 'Add person');
  await captureState(phone, 'people-add', 'Send invitation');
  await tapButtons(page, 'Cancel', 'Noor', 'Notify me');
  await captureState(phone, 'people-geofence', 'Their home');
  await tapButtons(page, 'Add alert');
  await captureState(phone, 'people-detail', 'Delete');
  await tapButtons(page, 'Close');
  await phone.changeSystemSettings({
    permissions: { location: 'denied', backgroundLocation: 'denied' },
  });
  await captureState(phone, 'people-locationDenied', 'Open Settings');
});

test('invitations', async ({ createAccount, openPhone }) => {
  const [ada, noor, jonas] = await Promise.all(['Ada', 'Noor', 'Jonas'].map(createAccount));
  await jonas.api.request(routes.createLocationShare, { body: { email: ada.email } });
  await noor.api.request(routes.createFamilyInvitation, { body: { email: ada.email } });
  await ada.api.request(routes.createLocationShare, { body: { email: 'mika@example.com' } });
  const phone = await openPhone(ada);

  await openTab(phone.page, 'People');
  await captureState(phone, 'people-invitations', 'mika@example.com');
  await tapButtons(phone.page, 'Jonas');
  await captureState(phone, 'people-invitation', 'Decline');
  await tapButtons(phone.page, 'Accept');
  await captureState(phone, 'people-shareBack', 'Share back');
  await tapButtons(phone.page, 'Not now', 'Noor');
  await captureState(phone, 'people-familyInvitation', 'Join and share location');
  await tapButtons(phone.page, 'Decline');
  await captureState(phone, 'people-familyEmpty', 'Start your family');
});
