import { routes } from '@nearhand/core';

import { fillField, getButton, openTab, tapButtons, waitForText } from '../actions';
import { addFriend, addItem, expect, shareItem, signInDevice, test } from '../support';

test('Stop all sharing leaves a friend with nothing to see', async ({
  createAccount,
  openPhone,
}) => {
  const [ada, noor] = await Promise.all(['Ada', 'Noor'].map(createAccount));
  await addFriend(ada, noor);
  await shareItem(ada, await addItem(ada), noor);
  const { page } = await openPhone(ada);

  await tapButtons(page, 'Settings', 'Who can see me', 'Stop all sharing', 'Stop all sharing');

  await waitForText(page, 'Nobody can see you');
  expect(await noor.api.request(routes.listPeople, {})).toEqual({ people: [] });
  expect(await noor.api.request(routes.listItems, {})).toEqual({ items: [] });
});

test('an invitation from a blocked address never arrives', async ({ createAccount, openPhone }) => {
  const [ada, noor] = await Promise.all(['Ada', 'Noor'].map(createAccount));
  const { page } = await openPhone(ada);
  await tapButtons(page, 'Settings', 'Who can see me', 'Blocked addresses', 'Block an address');
  await fillField(page, 'E-mail', noor.email);
  await tapButtons(page, 'Block');
  await getButton(page, 'Unblock:').waitFor();

  await noor.api.request(routes.createLocationShare, { body: { email: ada.email } });

  expect(await ada.api.request(routes.listLocationShares, {})).toEqual({ shares: [] });
});

test('a new sign-in is listed in Notifications', async ({ createAccount, openPhone }) => {
  const ada = await createAccount('Ada');
  const { page } = await openPhone(ada);
  await tapButtons(page, 'Settings', 'Notifications');

  await signInDevice(ada, { kind: 'tablet', name: 'Unfamiliar tablet' });

  await expect(getButton(page, 'New sign-in')).toContainText('Unfamiliar tablet');
});

test("Export my data shares a file with the account's data", async ({
  createAccount,
  openPhone,
}) => {
  const ada = await createAccount('Ada');
  const phone = await openPhone(ada);

  await tapButtons(phone.page, 'Settings', 'Your data', 'Export my data');

  await expect
    .poll(phone.getRecords)
    .toMatchObject({ sharedFiles: [{ json: expect.stringContaining(ada.email) }] });
});

test("Delete account removes the user from a friend's open app", async ({
  createAccount,
  openPhone,
}) => {
  const [ada, noor] = await Promise.all(['Ada', 'Noor'].map(createAccount));
  await addFriend(ada, noor);
  const [user, friend] = await Promise.all([openPhone(ada), openPhone(noor)]);
  await openTab(friend.page, 'People');
  await expect(getButton(friend.page, 'Ada')).toBeVisible();

  await tapButtons(user.page, 'Settings', 'Your data', 'Delete account');
  await fillField(user.page, /to confirm/, ada.email);
  await tapButtons(user.page, 'Delete account');

  await expect(user.page.getByText('Your account and its data were deleted.')).toBeVisible();
  await expect(getButton(friend.page, 'Ada')).toHaveCount(0);
});
