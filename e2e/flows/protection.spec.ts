import { MINUTE_MS, routes } from '@nearhand/core';
import type { Page } from '@playwright/test';

import { fillField, getButton, markAsLost, tapButtons, waitForText } from '../actions';
import { enableLostMode, expect, reportLocation, signInDevice, STUDIO, test } from '../support';

const TABLET = { kind: 'tablet', name: 'Tablet' } as const;

async function eraseTablet(page: Page) {
  await tapButtons(page, 'Tablet', 'Erase');
  await fillField(page, /to confirm/, 'Tablet');
  await tapButtons(page, 'Erase');
}

function waitForStoredText(page: Page, text: string) {
  return page.waitForFunction(
    (expectedText) => Object.values(localStorage).some((value) => value.includes(expectedText)),
    text,
  );
}

test('acceptance check 5: lost mode shows the message on the device', async ({
  createAccount,
  openPhone,
}) => {
  const ada = await createAccount('Ada');
  const tablet = await openPhone(await signInDevice(ada, TABLET));
  const { page } = await openPhone(ada);

  await tapButtons(page, 'Tablet');
  await markAsLost(page, 'Please call');

  await expect(tablet.page.getByRole('heading', { name: 'Please call' })).toBeVisible();
  await expect(page.getByText('Mark as lost · Done')).toBeVisible();
  expect((await tablet.getRecords()).notifications).toMatchObject([
    { channel: 'lostMode', body: 'Please call\n+1 415 555 0142' },
  ]);
});

test('the owner ends lost mode on the device with a new code', async ({
  backend,
  createAccount,
  openPhone,
}) => {
  const ada = await createAccount('Ada');
  const tablet = await signInDevice(ada, TABLET);
  const { page } = await openPhone(ada);
  await enableLostMode(tablet, ada.deviceId);

  await tapButtons(page, "I'm the owner");
  await waitForText(page, 'Six-digit code');
  await fillField(page, 'Six-digit code', await backend.takeCode(ada.email));

  await expect(getButton(page, 'Tablet')).toBeVisible();
});

test('acceptance check 7: an erase stays queued until the device comes online', async ({
  createAccount,
  openPhone,
}) => {
  const ada = await createAccount('Ada');
  const tablet = await openPhone(await signInDevice(ada, TABLET), {
    state: { network: 'airplaneMode' },
  });
  const { page } = await openPhone(ada);
  await eraseTablet(page);
  await expect(page.getByText('Erase · Queued')).toBeVisible();

  await tablet.setState({ network: 'online' });

  await expect(page.getByText('Erase · Done')).toBeVisible();
  await expect(tablet.page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('a queued erase can be cancelled', async ({ createAccount, openPhone }) => {
  const ada = await createAccount('Ada');
  await signInDevice(ada, TABLET);
  const { page } = await openPhone(ada);
  await eraseTablet(page);
  await waitForText(page, 'Erase · Queued');

  await tapButtons(page, 'Cancel: Erase');

  await expect(page.getByText('Erase · Cancelled')).toBeVisible();
});

test('acceptance check 10: pins keep their ages after a cold start in airplane mode', async ({
  createAccount,
  openPhone,
}) => {
  const ada = await createAccount('Ada');
  await reportLocation(await signInDevice(ada, TABLET), STUDIO, {
    ageMs: 4 * MINUTE_MS,
    label: 'At Studio',
  });
  const phone = await openPhone(ada);
  await waitForStoredText(phone.page, 'At Studio');

  await phone.setState({ network: 'airplaneMode' });
  await expect(phone.page.getByText("You're offline")).toBeVisible();
  await expect(phone.page.getByLabel('Tablet on the map')).toBeVisible();
  await phone.restartApp();

  await expect(phone.page.getByLabel('Tablet on the map')).toBeVisible();
  await expect(getButton(phone.page, 'Tablet')).toContainText('4 min ago');
});

test('a command made offline is sent when the connection returns', async ({
  createAccount,
  openPhone,
  simulateDevice,
}) => {
  const ada = await createAccount('Ada');
  await simulateDevice(await signInDevice(ada, TABLET));
  const phone = await openPhone(ada);
  await tapButtons(phone.page, 'Tablet');
  await phone.setState({ network: 'airplaneMode' });
  await markAsLost(phone.page, 'Please call');
  await expect(phone.page.getByText('Not sent yet')).toBeVisible();

  await phone.setState({ network: 'online' });

  await expect(phone.page.getByText('Mark as lost · Done')).toBeVisible();
});

test("a guest locks a device from a friend's phone, which stays the friend's", async ({
  backend,
  createAccount,
  openPhone,
  simulateDevice,
}) => {
  const [ada, noor] = await Promise.all(['Ada', 'Noor'].map(createAccount));
  await simulateDevice(ada);
  const { page } = await openPhone(noor);
  await tapButtons(page, 'Settings', 'Find my device from this phone');
  await fillField(page, 'E-mail', ada.email);
  await tapButtons(page, 'Send code');
  await waitForText(page, 'Check your e-mail');
  await fillField(page, 'Six-digit code', await backend.takeCode(ada.email));

  await tapButtons(page, "Ada's phone");
  await markAsLost(page, 'Please call');
  await expect(page.getByText('Mark as lost · Done')).toBeVisible();
  await tapButtons(page, 'Close', 'Sign out', 'Settings');

  await expect(page.getByText(noor.email)).toBeVisible();
  expect((await noor.api.request(routes.listDevices, {})).devices).toHaveLength(1);
});
