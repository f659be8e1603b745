import { routes } from '@nearhand/core';

import { fillField, getButton, openTab, tapButtons, waitForText } from '../actions';
import {
  addItem,
  expect,
  reportItemLocation,
  signInDevice,
  STUDIO,
  test as baseTest,
  type DeviceSession,
  type Phone,
} from '../support';

const test = baseTest.extend<{ owner: DeviceSession; lockedPhone: Phone }>({
  owner: async ({ createAccount }, use) => {
    const owner = await createAccount('Ada');
    await reportItemLocation(owner, await addItem(owner), STUDIO);
    await use(owner);
  },
  lockedPhone: async ({ owner, openPhone }, use) => {
    const session = await signInDevice(owner, { kind: 'phone', name: 'New phone' });
    const phone = await openPhone(session, { accountKeyState: { secret: null } });
    await openTab(phone.page, 'Items');
    await tapButtons(phone.page, 'Unlock your items');
    await use(phone);
  },
});

test('the recovery key alone locates an item after the first phone is gone', async ({
  owner,
  lockedPhone: { page },
}) => {
  await owner.api.request(routes.deleteDevice, { params: { id: owner.deviceId } });
  const typedKey = owner.secret.recoveryKey.toLowerCase().replace(/..../g, '$& ');

  await tapButtons(page, 'Use your recovery key');
  await fillField(page, 'Recovery key', typedKey);
  await tapButtons(page, 'Unlock');

  await expect(page.getByLabel('Keys on the map')).toBeVisible();
});

test('an approval on the first phone unlocks the new one', async ({
  owner,
  lockedPhone: { page },
  openPhone,
}) => {
  const firstPhone = await openPhone(owner);
  await tapButtons(page, 'Approve from another device');

  await openTab(firstPhone.page, 'Items');
  await tapButtons(firstPhone.page, 'Approve New phone?', 'Approve');

  await expect(page.getByLabel('Keys on the map')).toBeVisible();
});

test('after Start over the item is located by its next report', async ({
  owner,
  lockedPhone: { page },
}) => {
  await tapButtons(page, 'Start over', 'Start over');
  await waitForText(page, 'No location yet');
  const { items } = await owner.api.request(routes.listItems, {});

  await reportItemLocation(owner, items[0], STUDIO);

  await expect(getButton(page, 'Keys')).toContainText('Network');
});
