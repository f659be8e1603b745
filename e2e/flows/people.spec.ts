import { routes } from '@nearhand/core';

import { fillField, getButton, openTab, tapButtons, waitForText } from '../actions';
import {
  addFamilyMember,
  addFriend,
  expect,
  HOME,
  INTERSECTIONS,
  reportLocation,
  STUDIO,
  test,
} from '../support';

test('an invitation with Share back puts each person on the map of the other', async ({
  createAccount,
  openPhone,
}) => {
  const [ada, noor] = await Promise.all(['Ada', 'Noor'].map(createAccount));
  const [sender, recipient] = await Promise.all([
    openPhone(ada),
    openPhone(noor, { state: { position: STUDIO } }),
  ]);
  await openTab(sender.page, 'People');
  await tapButtons(sender.page, 'Add person');
  await fillField(sender.page, 'E-mail', noor.email);
  await tapButtons(sender.page, 'Send invitation');

  await recipient.tapNotification('New invitation');
  await tapButtons(recipient.page, 'Ada', 'Accept', 'Share back');
  await tapButtons(sender.page, 'Noor Wants to share', 'Accept');

  await expect(recipient.page.getByLabel('Ada on the map')).toBeVisible();
  await expect(sender.page.getByLabel('Noor on the map')).toBeVisible();
});

test('acceptance check 9: two arrivals within 10 minutes send one push', async ({
  backend,
  createAccount,
  openPhone,
}) => {
  const [ada, noor] = await Promise.all(['Ada', 'Noor'].map(createAccount));
  await addFamilyMember(ada, noor);
  await noor.api.request(routes.updateUser, { body: { homePlace: { ...HOME, radiusM: 200 } } });
  await reportLocation(noor, INTERSECTIONS.haightDivisadero);
  const { page } = await openPhone(ada);
  await openTab(page, 'People');
  await tapButtons(page, 'Noor', 'Notify me', 'Add alert');
  await waitForText(page, 'When they arrive · 200 m');

  await reportLocation(noor, HOME);
  await reportLocation(noor, INTERSECTIONS.haightDivisadero);
  await reportLocation(noor, HOME, { label: 'At Home' });

  await waitForText(page, 'At Home');
  const pushes = backend.fakePush.listPushes(ada.userId);
  expect(pushes.filter(({ title }) => title.includes('arrived'))).toHaveLength(1);
});

test('acceptance check 11: Stop sharing removes the friend from the other open app', async ({
  createAccount,
  openPhone,
}) => {
  const [ada, noor] = await Promise.all(['Ada', 'Noor'].map(createAccount));
  await addFriend(ada, noor);
  const [user, friend] = await Promise.all([openPhone(ada), openPhone(noor)]);
  await openTab(user.page, 'People');
  await expect(getButton(user.page, 'Noor')).toBeVisible();

  await openTab(friend.page, 'People');
  await tapButtons(friend.page, 'Ada', 'Stop sharing', 'Stop sharing');

  await expect(getButton(user.page, 'Noor')).toHaveCount(0);
});

test("joining a family shows its members' devices", async ({ createAccount, openPhone }) => {
  const [ada, noor] = await Promise.all(['Ada', 'Noor'].map(createAccount));
  await reportLocation(noor, STUDIO);
  await noor.api.request(routes.createFamilyInvitation, { body: { email: ada.email } });
  const { page } = await openPhone(ada);

  await tapButtons(page, 'Settings', 'Family', 'Join and share location');
  await waitForText(page, '2 of 6 people');
  await tapButtons(page, 'Back', 'Back');

  await expect(page.getByText("Noor's devices")).toBeVisible();
  await expect(page.getByLabel("Noor's phone on the map")).toBeVisible();
});
