import { DAY_MS, HOUR_MS, MINUTE_MS, routes } from '@nearhand/core';

import {
  addEarbuds,
  enableLostMode,
  listHistorySteps,
  reportHistory,
  reportLocation,
} from '../accounts/deviceActions';
import {
  initializeAccount,
  type DeviceSession,
  type ServerAccess,
} from '../accounts/deviceSession';
import { addItem, reportItemLocation, shareItem } from '../accounts/itemActions';
import { addFamilyMember, addFriend } from '../accounts/peopleActions';
import { INTERSECTIONS } from '../map/intersections';
import { SAMPLE_DEVICES } from './sampleDevices';
import { SAMPLE_ITEMS } from './sampleItems';
import { HOME, JONAS_HOME, SAMPLE_PEOPLE, SCHOOL, STUDIO } from './samplePeople';
import { signInSampleDevice } from './sampleSession';

type SampleSessions = Record<keyof typeof SAMPLE_PEOPLE, DeviceSession>;

const RADIUS_M = 100;

async function signInPeople(server: ServerAccess): Promise<SampleSessions> {
  const [ada, noor, jonas, mika] = await Promise.all([
    signInSampleDevice(server, SAMPLE_DEVICES.adaTablet),
    signInSampleDevice(server, SAMPLE_DEVICES.noorPhone),
    signInSampleDevice(server, SAMPLE_DEVICES.jonasPhone),
    signInSampleDevice(server, SAMPLE_DEVICES.mikaPhone),
  ]);
  return { ada, noor, jonas, mika };
}

async function seedPeople({ ada, noor, jonas, mika }: SampleSessions): Promise<void> {
  await initializeAccount(ada, SAMPLE_PEOPLE.ada.displayName);
  await initializeAccount(noor, SAMPLE_PEOPLE.noor.displayName);
  await initializeAccount(jonas, SAMPLE_PEOPLE.jonas.displayName);
  await initializeAccount(mika, SAMPLE_PEOPLE.mika.displayName);

  await addFamilyMember(ada, noor);
  await addFriend(ada, jonas);
  await addFriend(ada, mika);
  await reportLocation(mika, INTERSECTIONS.fellBaker, {
    source: 'satellite',
    ageMs: 18 * MINUTE_MS,
  });
}

async function seedSavedLocations({ ada, noor, jonas }: SampleSessions): Promise<void> {
  const homePlace = { ...HOME, radiusM: RADIUS_M };

  await ada.api.request(routes.updateUser, { body: { homePlace } });
  await noor.api.request(routes.updateUser, { body: { homePlace } });
  await jonas.api.request(routes.updateUser, {
    body: { homePlace: { ...JONAS_HOME, radiusM: RADIUS_M } },
  });
  await ada.api.request(routes.createSavedLocation, {
    body: { ...STUDIO, radiusM: RADIUS_M, name: 'Studio' },
  });
  await noor.api.request(routes.createSavedLocation, {
    body: { ...SCHOOL, radiusM: RADIUS_M, name: 'School' },
  });
  await ada.api.request(routes.createGeofence, {
    body: { ...homePlace, subjectId: noor.userId, trigger: 'arrive', name: 'Home' },
  });
}

async function seedDevices({ ada }: SampleSessions): Promise<void> {
  const { haightDivisadero, haightStanyan, pageMasonic } = INTERSECTIONS;

  const laptop = await signInSampleDevice(ada.server, SAMPLE_DEVICES.adaLaptop);
  await reportHistory(laptop, [haightDivisadero, haightStanyan, STUDIO], 3 * HOUR_MS);

  const earbuds = { name: 'Earbuds', peripheralId: '02:00:00:00:00:03' };
  await addEarbuds(ada, earbuds, pageMasonic, { ageMs: 2 * DAY_MS });

  const lostTablet = await signInSampleDevice(ada.server, SAMPLE_DEVICES.noorTablet);
  await enableLostMode(ada, lostTablet.deviceId);
}

async function seedItems({ ada, noor, jonas }: SampleSessions): Promise<void> {
  const keys = await addItem(ada, SAMPLE_ITEMS.keys);
  await shareItem(ada, keys, noor);
  await shareItem(ada, keys, jonas);
  await reportItemLocation(ada, keys, SAMPLE_ITEMS.keys.position, { source: 'self' });

  const backpack = await addItem(ada, SAMPLE_ITEMS.backpack);
  const waypoints = [HOME, INTERSECTIONS.haightCentral, SAMPLE_ITEMS.backpack.position];
  for (const { position, ageMs } of listHistorySteps(waypoints, HOUR_MS)) {
    await reportItemLocation(ada, backpack, position, { ageMs });
  }

  const bike = await addItem(noor, SAMPLE_ITEMS.bike);
  await shareItem(noor, bike, ada);
  await reportItemLocation(noor, bike, SAMPLE_ITEMS.bike.position, { ageMs: 25 * MINUTE_MS });
}

/** Changes nothing while every sample account exists. Otherwise it creates them all afresh. */
export async function seedSampleData(server: ServerAccess): Promise<void> {
  const existingSessions = Object.values(await signInPeople(server));
  const users = await Promise.all(
    existingSessions.map(({ api }) => api.request(routes.getUser, {})),
  );
  if (users.every((user) => user.isProfileComplete)) {
    return;
  }

  for (const { api } of existingSessions) {
    await api.request(routes.deleteUser, {});
  }

  const sessions = await signInPeople(server);
  await seedPeople(sessions);
  await seedSavedLocations(sessions);
  await seedDevices(sessions);
  await seedItems(sessions);
}
