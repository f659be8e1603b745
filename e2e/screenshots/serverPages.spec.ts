import { addItem, captureScreen, enableLostMode, test } from '../support';

test('sign-in e-mail', async ({ backend, createAccount, page }) => {
  await createAccount('Ada');

  await page.goto(backend.inbox.getLatestMessageUrl());
  await captureScreen(page, 'server-email');
});

test('finder page', async ({ createAccount, page }) => {
  const ada = await createAccount('Ada');
  const item = await addItem(ada);

  await page.goto(`/finder/${item.serial}`);
  await captureScreen(page, 'server-finderNotLost');
  await enableLostMode(ada, item.id, { message: "Please call. I'm nearby." });
  await page.reload();
  await captureScreen(page, 'server-finder');
});
