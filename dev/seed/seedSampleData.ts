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
import { SAMPLE_ITEMS } from './sampleItems';
import { HOME, JONAS_HOME, SAMPLE_PEOPLE, SCHOOL, STUDIO } from './samplePeople';
import { signInSampleDevices, type SampleSessions } from './sampleSession';

type PersonSessions = Record<keyof typeof SAMPLE_PEOPLE, DeviceSession>;

const RADIUS_M = 100;

function getPersonSessions(sessions: SampleSessions): PersonSessions {
  const { adaTablet, noorPhone, jonasPhone, mikaPhone } = sessions;
  return { ada: adaTablet, noor: noorPhone, jonas: jonasPhone, mika: mikaPhone };
}

async function seedPeople({ ada, noor, jonas, mika }: PersonSessions): Promise<void> {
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

async function seedSavedLocations({ ada, noor, jonas }: PersonSessions): Promise<void> {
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

async function seedDevices({ adaTablet, adaLaptop, noorTablet }: SampleSessions): Promise<void> {
  const { haightDivisadero, haightStanyan, pageMasonic } = INTERSECTIONS;
  const earbuds = { name: 'Earbuds', peripheralId: '02:00:00:00:00:03' };

  await reportHistory(adaLaptop, [haightDivisadero, haightStanyan, STUDIO], 3 * HOUR_MS);
  await addEarbuds(adaTablet, earbuds, pageMasonic, { ageMs: 2 * DAY_MS });
  await enableLostMode(adaTablet, noorTablet.deviceId);
}

async function seedItems({ ada, noor, jonas }: PersonSessions): Promise<void> {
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

/** Signs in every sample device. When a sample account is incomplete, recreates them all first. */
export async function seedSampleData(server: ServerAccess): Promise<SampleSessions> {
  const existingSessions = await signInSampleDevices(server);
  const accountSessions = [
    existingSessions.strangerPhone,
    ...Object.values(getPersonSessions(existingSessions)),
  ];
  const apis = accountSessions.map(({ api }) => api);
  const users = await Promise.all(apis.map((api) => api.request(routes.getUser, {})));
  if (users.every((user) => user.isProfileComplete)) {
    return existingSessions;
  }

  for (const api of apis) {
    await api.request(routes.deleteUser, {});
  }

  const sessions = await signInSampleDevices(server);
  const personSessions = getPersonSessions(sessions);
  await seedPeople(personSessions);
  await seedSavedLocations(personSessions);
  await seedItems(personSessions);
  await seedDevices(sessions);
  // One profile is completed last, so that the next start repeats an interrupted run.
  await sessions.strangerPhone.api.request(routes.updateUser, {
    body: { displayName: 'Stranger' },
  });
  return sessions;
}
