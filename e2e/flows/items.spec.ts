import { HOUR_MS, offsetCoordinates, routes } from '@nearhand/core';

import { fillField, getButton, getVisibleText, markAsLost, openTab, tapButtons } from '../actions';
import {
  addItem,
  createFakeTag,
  expect,
  HOME,
  listHistorySteps,
  reportItemLocation,
  shareItem,
  STUDIO,
  test,
} from '../support';

test('acceptance check 2: an item added by serial appears in the Items tab', async ({
  createAccount,
  openPhone,
}) => {
  const { page } = await openPhone(await createAccount('Ada'));
  await openTab(page, 'Items');

  await tapButtons(page, 'Add item', 'Type its serial number');
  await fillField(page, 'Serial number', 'TAG-001');
  await fillField(page, 'Name', 'Keys');
  await tapButtons(page, 'Add item');

  await expect(getButton(page, 'Keys')).toBeInViewport();
});

test('a tag added over Bluetooth is located directly', async ({ createAccount, openPhone }) => {
  const { page } = await openPhone(await createAccount('Ada'), {
    state: { peripherals: [createFakeTag('TAG-001')] },
  });
  await openTab(page, 'Items');

  await tapButtons(page, 'Add item', 'Search nearby', 'Tag');
  await fillField(page, 'Name', 'Keys');
  await tapButtons(page, 'Add item');

  await expect(getButton(page, 'Keys')).toContainText('Direct');
});

test('acceptance check 3: a sixth sharee is refused', async ({ createAccount, openPhone }) => {
  const ada = await createAccount('Ada');
  const params = { id: (await addItem(ada)).id };
  for (const index of [1, 2, 3, 4, 5]) {
    await ada.api.request(routes.createItemShare, {
      params,
      body: { email: `sharee${index}@example.com` },
    });
  }
  const { page } = await openPhone(ada);
  await openTab(page, 'Items');
  await tapButtons(page, 'Keys', 'Share');

  await fillField(page, 'E-mail', 'sixth@example.com');
  await tapButtons(page, 'Add person');

  await expect(page.getByText('Items can be shared with up to 5 people.')).toBeVisible();
  expect((await ada.api.request(routes.listItemShares, { params })).shares).toHaveLength(5);
});

test('acceptance check 4: a sharee can find the item but not manage it', async ({
  createAccount,
  openPhone,
}) => {
  const [ada, noor] = await Promise.all(['Ada', 'Noor'].map(createAccount));
  await shareItem(ada, await addItem(ada), noor);
  const { page } = await openPhone(noor, { hasRanging: true });

  await openTab(page, 'Items');
  await tapButtons(page, 'Keys');

  await expect(getButton(page, 'Play sound')).toBeVisible();
  await expect(getButton(page, 'Find nearby')).toBeVisible();
  await expect(getButton(page, 'Remove')).toHaveCount(0);
  await expect(getButton(page, 'Share')).toHaveCount(0);
});

test("the owner's phone gives a new sharee the key", async ({ createAccount, openPhone }) => {
  const [ada, noor] = await Promise.all(['Ada', 'Noor'].map(createAccount));
  await reportItemLocation(ada, await addItem(ada), STUDIO);
  const [owner, sharee] = await Promise.all([openPhone(ada), openPhone(noor)]);
  await openTab(sharee.page, 'Items');
  await openTab(owner.page, 'Items');

  await tapButtons(owner.page, 'Keys', 'Share');
  await fillField(owner.page, 'E-mail', ' Noor@Example.com ');
  await tapButtons(owner.page, 'Add person');

  await expect(sharee.page.getByLabel('Keys on the map')).toBeVisible();
});

test('acceptance check 6: the finder page shows the message only during lost mode', async ({
  context,
  createAccount,
  openPhone,
}) => {
  const ada = await createAccount('Ada');
  await addItem(ada);
  const finderPage = await context.newPage();
  const { page } = await openPhone(ada);
  await openTab(page, 'Items');
  await tapButtons(page, 'Keys');

  await markAsLost(page, 'Please call');
  await getButton(page, 'Lost mode On').waitFor();
  await finderPage.goto('/finder/TAG-001');
  await expect(finderPage.getByText('Please call')).toBeVisible();
  await expect(finderPage.locator('a[href="tel:+14155550142"]')).toBeVisible();

  await tapButtons(page, 'Lost mode', 'Turn off lost mode');
  await getButton(page, 'Lost mode Off').waitFor();
  await finderPage.reload();
  await expect(finderPage.getByText('Not in lost mode.')).toBeVisible();
});

test('acceptance check 8: a passing phone moves the pin of a distant item', async ({
  createAccount,
  openPhone,
  simulateDevice,
}) => {
  const [ada, stranger] = await Promise.all(['Ada', 'Stranger'].map(createAccount));
  await reportItemLocation(ada, await addItem(ada), STUDIO, { source: 'self', ageMs: HOUR_MS });
  const { page } = await openPhone(ada);
  await openTab(page, 'Items');
  await expect(getButton(page, 'Keys')).toContainText('Direct');
  const position = offsetCoordinates(HOME, 1200, 90);

  await simulateDevice(stranger, {
    position,
    peripherals: [createFakeTag('TAG-001', { position })],
  });

  await expect(getButton(page, 'Keys')).toContainText(/1\.2 km.*Network/);
});

test("an item's history is decrypted across pages", async ({ createAccount, openPhone }) => {
  const ada = await createAccount('Ada');
  const item = await addItem(ada);
  const steps = listHistorySteps([HOME, offsetCoordinates(HOME, 1200, 90)], HOUR_MS);
  await Promise.all(
    steps.map(({ position, ageMs }) => reportItemLocation(ada, item, position, { ageMs })),
  );
  const { page } = await openPhone(ada);

  await openTab(page, 'Items');
  await tapButtons(page, 'Keys', 'History');

  await expect(getVisibleText(page, `${steps.length} of ${steps.length}`)).toBeVisible();
});
