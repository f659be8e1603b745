import { routes } from '@nearhand/core';

import { tapButtons } from '../actions';
import { failRoute, signInDevice, suspendRoute } from '../support';
import { captureState, test } from './scenes';

for (const modelName of ['roundWatch', 'squareWatch'] as const) {
  test(`${modelName} sign-in`, async ({ openPhone }) => {
    await captureState(await openPhone(null, { modelName }), 'watch-signIn', 'Send code');
  });

  test(`${modelName} lists`, async ({ household, openPhone }) => {
    const session = await signInDevice(household.ada, { kind: 'watch', name: 'Watch' });
    const watch = await openPhone(session, { modelName });

    await captureState(watch, 'watch-menu', 'Devices');
    for (const [list, entry] of [
      ['Devices', 'Kitchen tablet'],
      ['Items', 'Keys'],
      ['People', 'Noor'],
    ]) {
      await tapButtons(watch.page, list);
      await captureState(watch, `watch-list${list}`, entry);
      await tapButtons(watch.page, entry);
      await watch.captureScreen(`watch-detail${list}`);
      await tapButtons(watch.page, 'Back', 'Back');
    }
    await watch.setState({ network: 'airplaneMode' });
    await tapButtons(watch.page, 'People');
    await captureState(watch, 'watch-offline', 'Noor');
  });

  test(`${modelName} locked item`, async ({ household, openPhone }) => {
    const session = await signInDevice(household.ada, { kind: 'watch', name: 'Watch' });
    const watch = await openPhone(session, { modelName, accountKeyState: { secret: null } });

    await tapButtons(watch.page, 'Items', 'Keys');
    await captureState(watch, 'watch-itemLocked', 'Tap to unlock');
    await tapButtons(watch.page, 'Directions');
    await captureState(watch, 'watch-approval', 'Approve this code');
  });

  test(`${modelName} list states`, async ({ context, createAccount, openPhone }) => {
    await failRoute(context, routes.listWatchDevices);
    const resumeRoute = await suspendRoute(context, routes.listWatchDevices);
    const session = await signInDevice(await createAccount('Ada'), {
      kind: 'watch',
      name: 'Watch',
    });
    const watch = await openPhone(session, { modelName });

    await tapButtons(watch.page, 'Items');
    await captureState(watch, 'watch-empty', 'Add your first item');
    await tapButtons(watch.page, 'Back', 'Devices');
    await watch.captureScreen('watch-loading');
    resumeRoute();
    await captureState(watch, 'watch-failed', 'Try again');
  });
}
