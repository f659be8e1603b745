import { fillField, getButton, openTab, tapButtons, waitForText } from '../actions';
import {
  addFriend,
  addItem,
  expect,
  reportItemLocation,
  reportLocation,
  signInDevice,
  STUDIO,
  test,
} from '../support';

test('a newly signed-in watch rings the phone', async ({
  backend,
  createAccount,
  openPhone,
  simulateDevice,
}) => {
  const ada = await createAccount('Ada');
  await simulateDevice(ada);
  const { page } = await openPhone(null, { modelName: 'roundWatch' });
  await fillField(page, 'E-mail', ada.email);
  await tapButtons(page, 'Send code');
  await waitForText(page, 'Enter code');
  await fillField(page, 'Six-digit code', await backend.takeCode(ada.email));

  await tapButtons(page, 'Sign in', 'Devices', "Ada's phone", 'Play sound');

  await expect(getButton(page, 'Play sound')).toContainText('Done');
});

test("a watch hands a friend's coordinates to its maps app", async ({
  createAccount,
  openPhone,
}) => {
  const [ada, noor] = await Promise.all(['Ada', 'Noor'].map(createAccount));
  await addFriend(ada, noor);
  await reportLocation(noor, STUDIO);
  const watch = await openPhone(await signInDevice(ada, { kind: 'watch', name: 'Watch' }), {
    modelName: 'squareWatch',
  });

  await tapButtons(watch.page, 'People', 'Noor', 'Directions');

  await expect.poll(watch.getRecords).toMatchObject({ openedDirections: [STUDIO] });
});

test('an approval on the phone gives a watch directions to an item', async ({
  createAccount,
  openPhone,
}) => {
  const ada = await createAccount('Ada');
  await reportItemLocation(ada, await addItem(ada), STUDIO);
  const phone = await openPhone(ada);
  const watch = await openPhone(await signInDevice(ada, { kind: 'watch', name: 'Watch' }), {
    modelName: 'roundWatch',
    accountKeyState: { secret: null },
  });
  await tapButtons(watch.page, 'Items', 'Keys', 'Directions');

  await openTab(phone.page, 'Items');
  await tapButtons(phone.page, 'Approve Watch?', 'Approve');
  await tapButtons(watch.page, 'Directions');

  await expect.poll(watch.getRecords).toMatchObject({ openedDirections: [STUDIO] });
});
