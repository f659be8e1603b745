import { DAY_MS, HOUR_MS, offsetCoordinates } from '@nearhand/core';

import { getButton, getVisibleText, tapButtons } from '../actions';
import {
  createFakeEarbuds,
  expect,
  HOME,
  reportHistory,
  reportLocation,
  signInDevice,
  STUDIO,
  test,
} from '../support';

const TABLET = { kind: 'tablet', name: 'Tablet' } as const;

test('a report moves the device in the open app', async ({ createAccount, openPhone }) => {
  const ada = await createAccount('Ada');
  const tablet = await signInDevice(ada, TABLET);
  await reportLocation(tablet, HOME, { ageMs: 2 * DAY_MS });
  const { page } = await openPhone(ada);
  await expect(getButton(page, 'Tablet')).toContainText('Last seen');

  await reportLocation(tablet, STUDIO, { label: 'At Studio' });

  await expect(getButton(page, 'Tablet')).toContainText('At Studio');
  await expect(page.getByLabel('Tablet on the map', { exact: true })).toBeVisible();
});

test('Play sound rings the other device until its user stops it', async ({
  createAccount,
  openPhone,
}) => {
  const ada = await createAccount('Ada');
  const tablet = await openPhone(await signInDevice(ada, TABLET));
  const { page } = await openPhone(ada);

  await tapButtons(page, 'Tablet', 'Play sound');

  await expect(page.getByText('Sound · Done')).toBeVisible();
  expect(await tablet.getRecords()).toMatchObject({ isSoundPlaying: true });
  await tapButtons(tablet.page, 'Stop');
  await expect.poll(tablet.getRecords).toMatchObject({ isSoundPlaying: false });
});

test('Remove signs the other device out', async ({ createAccount, openPhone }) => {
  const ada = await createAccount('Ada');
  const tablet = await openPhone(await signInDevice(ada, TABLET));
  const { page } = await openPhone(ada);

  await tapButtons(page, 'Tablet', 'Remove', 'Remove');

  await expect(tablet.page.getByText('This device was signed out.')).toBeVisible();
});

test('added earbuds get the position of the phone', async ({ createAccount, openPhone }) => {
  const peripherals = [
    createFakeEarbuds('SPORT', { name: 'Sport earbuds', position: offsetCoordinates(HOME, 1, 0) }),
  ];
  const { page } = await openPhone(await createAccount('Ada'), { state: { peripherals } });

  await tapButtons(page, 'Add earbuds', 'Sport earbuds', 'Add earbuds');

  await expect(page.getByLabel('Sport earbuds on the map')).toBeVisible();
});

test('Delete history removes the trail', async ({ createAccount, openPhone }) => {
  const ada = await createAccount('Ada');
  await reportHistory(await signInDevice(ada, TABLET), [HOME, STUDIO], HOUR_MS);
  const { page } = await openPhone(ada);
  await tapButtons(page, 'Tablet', 'History');
  await expect(page.getByRole('slider', { name: 'Time' })).toBeVisible();

  await tapButtons(page, 'Delete history', 'Delete history');

  await expect(getVisibleText(page, 'No history yet')).toBeVisible();
});

test("a tap on the sheet's handle brings a detail's last row into view", async ({
  createAccount,
  openPhone,
}) => {
  const ada = await createAccount('Ada');
  await signInDevice(ada, TABLET);
  const { page } = await openPhone(ada);
  await tapButtons(page, 'Tablet');
  await expect(getButton(page, 'Remove')).not.toBeInViewport();

  await tapButtons(page, 'Expand or collapse the sheet');

  await expect(getButton(page, 'Remove')).toBeInViewport();
});
