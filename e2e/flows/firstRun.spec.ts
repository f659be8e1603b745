import { fillField, getVisibleText, openTab, tapButtons, waitForText } from '../actions';
import { expect, test } from '../support';

const EMAIL = 'new@example.com';

test('acceptance check 1: a new account has three empty tabs', async ({ backend, openPhone }) => {
  const { page } = await openPhone(null);

  await fillField(page, 'E-mail', EMAIL);
  await tapButtons(page, 'Send code');
  await waitForText(page, 'Check your e-mail');
  await fillField(page, 'Six-digit code', await backend.takeCode(EMAIL));
  await fillField(page, 'Your name', 'Ada');
  await tapButtons(
    page,
    'Continue',
    'Allow location',
    'Allow in the background',
    'Allow notifications',
    'Allow Bluetooth',
  );

  await expect(getVisibleText(page, 'No devices yet: sign in on another device')).toBeInViewport();
  await openTab(page, 'Items');
  await expect(getVisibleText(page, 'Add your first item')).toBeInViewport();
  await openTab(page, 'People');
  await expect(getVisibleText(page, 'Invite someone to share location')).toBeInViewport();
});
