import { MINUTE_MS } from '@nearhand/core';

import { openTab, tapButtons } from '../actions';
import {
  addItem,
  createFakeTag,
  expect,
  HOME,
  INTERSECTIONS,
  reportItemLocation,
  test,
} from '../support';

const WAYPOINTS = [HOME, INTERSECTIONS.haightDivisadero];

test('an unknown tag that travels along raises an alert that opens its trail', async ({
  createAccount,
  openPhone,
}) => {
  const phone = await openPhone(await createAccount('Ada'), {
    state: { peripherals: [createFakeTag('PLANTED')] },
    acceleratedWalk: { waypoints: WAYPOINTS, durationMs: 22 * MINUTE_MS },
  });

  phone.page.setDefaultTimeout(MINUTE_MS);
  await phone.tapNotification('Unknown tag');

  await expect(phone.page.getByText('It travelled with you')).toBeVisible();
});

test('walking away from an item raises an alert that opens the item', async ({
  createAccount,
  openPhone,
}) => {
  const ada = await createAccount('Ada');
  await addItem(ada);
  const phone = await openPhone(ada, {
    state: { peripherals: [createFakeTag('TAG-001', { position: HOME })] },
    acceleratedWalk: { waypoints: WAYPOINTS, durationMs: 6 * MINUTE_MS },
  });

  phone.page.setDefaultTimeout(MINUTE_MS);
  await phone.tapNotification('Keys left behind');

  await expect(phone.page.getByRole('heading', { name: 'Keys' })).toBeVisible();
});

test("Notify when found alerts the owner to an item's next report", async ({
  createAccount,
  openPhone,
}) => {
  const ada = await createAccount('Ada');
  const item = await addItem(ada);
  const phone = await openPhone(ada);
  await openTab(phone.page, 'Items');
  await tapButtons(phone.page, 'Keys');
  const response = phone.page.waitForResponse(/found-alerts/);
  await phone.page.getByRole('switch', { name: 'Notify when found' }).click();
  await response;

  await reportItemLocation(ada, item, HOME);

  await expect
    .poll(phone.getRecords)
    .toMatchObject({ notifications: [{ link: { type: 'item', id: item.id } }] });
});
