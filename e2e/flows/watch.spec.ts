import { fillField, getButton, tapButtons, waitForText } from '../actions';
import { addFriend, expect, reportLocation, signInDevice, STUDIO, test } from '../support';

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
