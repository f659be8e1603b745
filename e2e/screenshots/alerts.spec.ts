import { MINUTE_MS } from '@nearhand/core';

import { openTab, tapButtons } from '../actions';
import { addItem, createFakeTag, HOME, INTERSECTIONS } from '../support';
import { captureState, test } from './scenes';

test('unknown tag', async ({ createAccount, openPhone }) => {
  const { haightMasonic, fellMasonic, fellBaker } = INTERSECTIONS;
  const phone = await openPhone(await createAccount('Ada'), {
    state: { peripherals: [createFakeTag('PLANTED')] },
    acceleratedWalk: {
      waypoints: [HOME, haightMasonic, fellMasonic, fellBaker],
      durationMs: 22 * MINUTE_MS,
    },
  });
  phone.page.setDefaultTimeout(MINUTE_MS);

  await openTab(phone.page, 'Items');
  await captureState(phone, 'alerts-banner', 'Unknown tag detected');
  await tapButtons(phone.page, 'Unknown tag detected');
  await captureState(phone, 'alerts-unknownTag', 'It travelled with you');
});

test('manual scan', async ({ createAccount, openPhone }) => {
  const phone = await openPhone(await createAccount('Ada'), {
    state: { permissions: { backgroundLocation: 'undetermined' } },
  });

  await tapButtons(phone.page, 'Settings', 'Tags and safety');
  await captureState(phone, 'alerts-missingPermission', 'Alerts need these');
  await tapButtons(phone.page, 'Background location');
  await captureState(phone, 'alerts-permissionExplanation', 'Allow in the background');
  await tapButtons(phone.page, 'Cancel', 'Scan for unknown tags');
  await captureState(phone, 'alerts-scanEmpty', 'No unknown tags found');
  await phone.setState({ peripherals: [createFakeTag('PLANTED')] });
  await captureState(phone, 'alerts-scan', 'Very near');
  await tapButtons(phone.page, 'Tag');
  await captureState(phone, 'alerts-scannedTag', 'What to do next');
});

test('left-behind item', async ({ createAccount, openPhone }) => {
  const ada = await createAccount('Ada');
  await addItem(ada);
  const phone = await openPhone(ada, {
    state: { peripherals: [createFakeTag('TAG-001', { position: HOME })] },
    acceleratedWalk: { waypoints: [HOME, INTERSECTIONS.haightMasonic], durationMs: 6 * MINUTE_MS },
  });

  await phone.tapNotification('Keys left behind');
  await captureState(phone, 'alerts-separation', 'Direct');
  await tapButtons(phone.page, 'Settings', 'Notifications');
  await captureState(phone, 'alerts-separationListed', 'Keys left behind');
});
