import { fillField, openTab, tapButtons } from '../actions';
import { captureState, test } from './scenes';

test('first run', async ({ backend, openPhone }) => {
  const phone = await openPhone(null);
  const { page } = phone;

  await fillField(page, 'E-mail', 'ada@');
  await tapButtons(page, 'Send code');
  await captureState(phone, 'signIn-invalid', 'Enter a valid e-mail address.');
  await fillField(page, 'E-mail', 'ada@example.com');
  await phone.captureScreen('signIn');
  await tapButtons(page, 'Send code');
  await captureState(phone, 'signIn-code', 'Check your e-mail');

  const code = await backend.takeCode('ada@example.com');
  await fillField(page, 'Six-digit code', code === '000000' ? '111111' : '000000');
  await page.getByRole('alert').waitFor();
  await phone.captureScreen('signIn-wrongCode');
  await fillField(page, 'Six-digit code', code);
  await fillField(page, 'Your name', 'Ada');
  await phone.captureScreen('signIn-name');
  await tapButtons(page, 'Continue');

  for (const step of [1, 2, 3, 4]) {
    await captureState(phone, `signIn-onboarding${step}`, `Step ${step} of 4`);
    await tapButtons(page, 'Allow');
  }

  await captureState(phone, 'devices-empty', 'No devices yet');
  await openTab(page, 'Items');
  await captureState(phone, 'items-empty', 'Add your first item');
  await openTab(page, 'People');
  await captureState(phone, 'people-empty', 'Invite someone');
});

test('guest', async ({ backend, household, openPhone }) => {
  const phone = await openPhone(null);
  const { page } = phone;

  await tapButtons(page, 'Find my device from this phone');
  await captureState(phone, 'signIn-guest', 'Sign in as a guest');
  await fillField(page, 'E-mail', household.ada.email);
  await tapButtons(page, 'Send code');
  await fillField(page, 'Six-digit code', '');
  await fillField(page, 'Six-digit code', await backend.takeCode(household.ada.email));
  await captureState(phone, 'signIn-guestDevices', 'Work laptop');
  await tapButtons(page, 'Work laptop');
  await captureState(phone, 'signIn-guestDetail', 'Directions');
});

test('unreadable storage', async ({ createAccount, openPhone }) => {
  const phone = await openPhone(await createAccount('Ada'));
  await phone.page.addInitScript(() => {
    // The fixture fails a test on any crash report, and this failure causes one.
    window.reportError = () => undefined;
    Storage.prototype.getItem = () => {
      throw new Error('Storage is unavailable.');
    };
  });

  await phone.restartApp();

  await captureState(phone, 'signIn-storageFailure', 'Something went wrong');
});
