import { SECOND_MS, type GeofenceTrigger } from '@nearhand/core';

import { postReport } from './devices';
import { getBody } from './httpClient';
import { createGeofence, createSubjectAndViewer } from './people';
import type { TestServer } from './testServer';
import type { TestUser } from './users';

/** Reports each latitude one second after the one before. */
export async function moveSubject(
  { clock }: TestServer,
  subject: TestUser,
  ...latitudes: number[]
) {
  for (const lat of latitudes) {
    clock.advanceTime(SECOND_MS);
    await postReport(subject, { lat });
  }
}

/** Sets a geofence named Home on a new user. `listAlerts` returns the pushes that it has sent. */
export async function watchSubject(
  server: TestServer,
  startLat: number,
  trigger: GeofenceTrigger = 'arrive',
) {
  const { subject, viewer: watcher } = await createSubjectAndViewer(server);
  await subject.patch('/me', { displayName: 'Noor' });
  await moveSubject(server, subject, startLat);
  const geofence = await createGeofence(watcher, subject, { trigger, name: 'Home' });

  async function listAlerts(): Promise<string[]> {
    const { notifications } = await getBody(watcher.get('/notifications'));
    return notifications.flatMap(({ body }: { body: string }) =>
      body.includes('Home') ? body : [],
    );
  }
  return { subject, watcher, geofence, listAlerts };
}
