import type { Geofence, GeofenceInput, LocationShare, Person } from '@nearhand/core';

import { getBody } from './httpClient';
import { createUser, type ApiServer, type TestUser } from './users';

export const CIRCLE = { lat: 10, lng: 20, radiusM: 200 };
export const INSIDE_LAT = 10.0005;
export const OUTSIDE_LAT = 10.009;

export function offerLocation(
  sender: TestUser,
  email: string,
  until?: string,
): Promise<LocationShare> {
  return getBody(sender.post('/location-shares', { email, until }));
}

export async function shareLocation(subject: TestUser, viewer: TestUser, until?: string) {
  const share = await offerLocation(subject, viewer.email, until);
  await getBody(viewer.post(`/location-shares/${share.id}/accept`));
}

/** Returns two new users, of whom `viewer` may see `subject`. */
export async function createSubjectAndViewer(server: ApiServer, until?: string) {
  const [subject, viewer] = await Promise.all([createUser(server), createUser(server)]);
  await shareLocation(subject, viewer, until);
  return { subject, viewer };
}

export function setSharing(user: TestUser, isSharingLocation: boolean) {
  return getBody(user.patch('/me', { isSharingLocation }));
}

export async function listPeople(viewer: TestUser): Promise<Person[]> {
  return (await getBody(viewer.get('/people'))).people;
}

export async function listLocationShares(user: TestUser): Promise<LocationShare[]> {
  return (await getBody(user.get('/location-shares'))).shares;
}

export function buildGeofence(subjectId: string, overrides: Partial<GeofenceInput> = {}) {
  return { ...CIRCLE, subjectId, trigger: 'arrive', ...overrides };
}

export function createGeofence(
  watcher: TestUser,
  subject: TestUser,
  overrides?: Partial<GeofenceInput>,
): Promise<Geofence> {
  return getBody(watcher.post('/geofences', buildGeofence(subject.id, overrides)));
}

export async function listGeofences(user: TestUser): Promise<Geofence[]> {
  return (await getBody(user.get('/geofences'))).geofences;
}

/** Returns the path at which the recipient accepts. */
export async function inviteToFamily(organiser: TestUser, email: string) {
  const invitation = await getBody(organiser.post('/family/invitations', { email }));
  return `/family/invitations/${invitation.id}/accept`;
}

export async function addFamilyMember(organiser: TestUser) {
  const member = await createUser(organiser.server);
  await getBody(member.post(await inviteToFamily(organiser, member.email)));
  return member;
}
