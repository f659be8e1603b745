import { offsetCoordinates, routes } from '@nearhand/core';

import { getButton, getVisibleText, openTab, tapButtons, waitForText } from '../actions';
import { addFriend, addItem, createFakeTag, expect, HOME, reportLocation, test } from '../support';

const NEARBY_TAG = createFakeTag('TAG-001', { position: offsetCoordinates(HOME, 3.2, 40) });

test('a supported phone points to a nearby item', async ({ createAccount, openPhone }) => {
  const ada = await createAccount('Ada');
  await addItem(ada);
  const { page } = await openPhone(ada, { hasRanging: true, state: { peripherals: [NEARBY_TAG] } });

  await openTab(page, 'Items');
  await tapButtons(page, 'Keys', 'Find nearby');

  await expect(page.getByRole('heading', { name: '3.2 m' })).toBeVisible();
  await expect(page.getByText('Ahead, to your right')).toBeVisible();
});

test('an unsupported phone offers signal strength in place of Find nearby', async ({
  createAccount,
  openPhone,
}) => {
  const ada = await createAccount('Ada');
  await addItem(ada);
  const { page } = await openPhone(ada, { state: { peripherals: [NEARBY_TAG] } });

  await openTab(page, 'Items');
  await tapButtons(page, 'Keys');
  await getButton(page, 'Find by signal').waitFor();
  await expect(getButton(page, 'Find nearby')).toHaveCount(0);
  await tapButtons(page, 'Find by signal');

  await expect(page.getByRole('heading', { name: 'Near', exact: true })).toBeVisible();
});

test('a supported phone points to a friend', async ({ createAccount, openPhone }) => {
  const [ada, noor] = await Promise.all(['Ada', 'Noor'].map(createAccount));
  const position = offsetCoordinates(HOME, 8, 270);
  await addFriend(ada, noor);
  await reportLocation(noor, position);
  const { page } = await openPhone(ada, {
    hasRanging: true,
    state: { personPositions: { [noor.userId]: position } },
  });

  await openTab(page, 'People');
  await tapButtons(page, 'Noor', 'Find in person');

  await expect(page.getByText('To your left')).toBeVisible();
});

test('an unsupported phone points to a friend by its compass', async ({
  createAccount,
  openPhone,
}) => {
  const [ada, noor] = await Promise.all(['Ada', 'Noor'].map(createAccount));
  await addFriend(ada, noor);
  await reportLocation(noor, offsetCoordinates(HOME, 240, 90));
  const { page } = await openPhone(ada, { state: { headingDeg: 90 } });

  await openTab(page, 'People');
  await tapButtons(page, 'Noor', 'Point the way');

  await expect(page.getByRole('heading', { name: '240 m' })).toBeVisible();
  await expect(page.getByText('Straight ahead')).toBeVisible();
});

test('a satellite send reaches a friend with its source', async ({ createAccount, openPhone }) => {
  const [ada, noor] = await Promise.all(['Ada', 'Noor'].map(createAccount));
  await addFriend(ada, noor);
  const phone = await openPhone(ada, { hasSatellite: true });
  await expect
    .poll(async () => (await noor.api.request(routes.listPeople, {})).people[0].location?.source)
    .toBe('self');
  await phone.setState({ network: 'airplaneMode' });
  await tapButtons(phone.page, 'Send location by satellite', 'Send my location');
  await waitForText(phone.page, 'Queued');

  await phone.setState({ satelliteLink: { status: 'connected' } });

  await waitForText(phone.page, 'Location sent');
  expect((await noor.api.request(routes.listPeople, {})).people).toMatchObject([
    { location: { source: 'satellite' } },
  ]);
});

test('an unsupported phone offers no satellite send', async ({ createAccount, openPhone }) => {
  const { page } = await openPhone(await createAccount('Ada'), {
    state: { network: 'airplaneMode' },
  });

  await getButton(page, 'Try again').waitFor();

  await expect(getVisibleText(page, /satellite/i)).toHaveCount(0);
});
