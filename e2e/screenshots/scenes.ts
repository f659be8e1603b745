import { DAY_MS, HOUR_MS, MINUTE_MS, offsetCoordinates, routes } from '@nearhand/core';

import { waitForText } from '../actions';
import {
  addEarbuds,
  addFamilyMember,
  addFriend,
  addItem,
  enableLostMode,
  HOME,
  INTERSECTIONS,
  reportHistory,
  reportItemLocation,
  reportLocation,
  SCHOOL,
  shareItem,
  signInDevice,
  STUDIO,
  test as baseTest,
  type DeviceSession,
  type Phone,
} from '../support';

type CreateAccount = (displayName: string) => Promise<DeviceSession>;

const COMPUTER_CAPABILITIES = {
  platform: 'macos',
  canPlaySound: true,
  lock: 'screen',
  erase: 'appData',
} as const;

async function seedPeople(createAccount: CreateAccount, ada: DeviceSession) {
  const [noor, jonas, mika] = await Promise.all(['Noor', 'Jonas', 'Mika'].map(createAccount));
  await addFamilyMember(ada, noor);
  await addFriend(ada, jonas);
  await addFriend(ada, mika);
  await reportLocation(noor, SCHOOL, { label: 'At School', battery: 67 });
  await reportLocation(jonas, INTERSECTIONS.oakCole, {
    label: 'Near Home',
    ageMs: 2.2 * MINUTE_MS,
  });
  await reportLocation(mika, INTERSECTIONS.frederickClayton, {
    source: 'satellite',
    ageMs: 18 * MINUTE_MS,
  });

  const homePlace = { ...HOME, radiusM: 100 };
  await ada.api.request(routes.updateUser, { body: { homePlace } });
  await noor.api.request(routes.updateUser, { body: { homePlace } });
  await ada.api.request(routes.createSavedLocation, {
    body: { ...STUDIO, radiusM: 150, name: 'Studio' },
  });
  return { noor, jonas, mika };
}

async function seedDevices(ada: DeviceSession, noor: DeviceSession) {
  const laptop = await signInDevice(ada, {
    kind: 'computer',
    name: 'Work laptop',
    capabilities: COMPUTER_CAPABILITIES,
  });
  await reportHistory(
    laptop,
    [INTERSECTIONS.haightMasonic, INTERSECTIONS.haightStanyan, STUDIO],
    3 * HOUR_MS,
  );
  await reportLocation(laptop, STUDIO, { label: 'At Studio', battery: 54, accuracyM: 45 });

  const tablet = await signInDevice(ada, { kind: 'tablet', name: 'Kitchen tablet' });
  await reportLocation(tablet, offsetCoordinates(HOME, 80, 350), { label: 'At Home', battery: 12 });
  await addEarbuds(
    ada,
    { name: 'Earbuds', peripheralId: 'EARBUDS' },
    INTERSECTIONS.frederickClayton,
    { ageMs: 2.1 * DAY_MS },
  );

  const schoolTablet = await signInDevice(noor, { kind: 'tablet', name: 'School tablet' });
  await reportLocation(schoolTablet, INTERSECTIONS.wallerMasonic, {
    label: 'Near Home',
    ageMs: 4.2 * MINUTE_MS,
  });
  await enableLostMode(noor, schoolTablet.deviceId);
  return { laptop, tablet };
}

async function seedItems(ada: DeviceSession, noor: DeviceSession, jonas: DeviceSession) {
  const keys = await addItem(ada);
  await shareItem(ada, keys, noor);
  await shareItem(ada, keys, jonas);
  await reportItemLocation(ada, keys, INTERSECTIONS.fellCole, {
    ageMs: 3.2 * MINUTE_MS,
    accuracyM: 80,
  });

  const backpack = await addItem(ada, { serial: 'TAG-002', name: 'Backpack', emoji: '🎒' });
  await reportItemLocation(ada, backpack, STUDIO, { source: 'self', ageMs: 3.1 * HOUR_MS });

  const bike = await addItem(noor, { serial: 'TAG-003', name: 'Bike', emoji: '🚲' });
  await shareItem(noor, bike, ada);
  await reportItemLocation(noor, bike, INTERSECTIONS.wallerMasonic, { ageMs: 26 * HOUR_MS });
  return { keys, backpack };
}

async function seedHousehold(createAccount: CreateAccount) {
  const ada = await createAccount('Ada');
  const people = await seedPeople(createAccount, ada);
  return {
    ada,
    ...people,
    ...(await seedDevices(ada, people.noor)),
    ...(await seedItems(ada, people.noor, people.jonas)),
  };
}

/** Adds `household`: a sample account with devices, items, family and friends. */
export const test = baseTest.extend<{ household: Awaited<ReturnType<typeof seedHousehold>> }>({
  household: async ({ createAccount }, use) => use(await seedHousehold(createAccount)),
});

/** Captures the screen as `name` once it shows `expectedText`. */
export async function captureState(phone: Phone, name: string, expectedText: string | RegExp) {
  await waitForText(phone.page, expectedText);
  // To reach a row below the screen, Playwright scrolls clipping views that no finger can scroll.
  await phone.page.evaluate(() => {
    for (const element of document.querySelectorAll('*')) {
      if (getComputedStyle(element).overflowY === 'hidden') {
        element.scrollTop = 0;
      }
    }
  });
  await phone.captureScreen(name);
}
