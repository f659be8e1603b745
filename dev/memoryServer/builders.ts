import { randomUUID } from 'node:crypto';

import {
  DEFAULT_DEVICE_CAPABILITIES,
  getBeaconId,
  type Command,
  type Device,
  type FamilyGroup,
  type Geofence,
  type Item,
  type LocationShare,
  type OutgoingItemShare,
  type Person,
  type TargetLocation,
  type User,
  type UserNotification,
} from '@nearhand/core';

import { DEFAULT_POSITION } from '../fakes/fakePhoneState';
import { createTimestamp } from '../timestamp';

export const CURRENT_USER_ID = '00000000-0000-4000-8000-000000000001';
export const CURRENT_DEVICE_ID = '00000000-0000-4000-8000-000000000002';
const CURRENT_USER_NAME = 'Ada';
const CURRENT_USER_EMAIL = 'ada@example.com';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: CURRENT_USER_ID,
    email: CURRENT_USER_EMAIL,
    displayName: CURRENT_USER_NAME,
    isProfileComplete: true,
    contactPhone: null,
    homePlace: null,
    isSharingLocation: true,
    locationDeviceId: CURRENT_DEVICE_ID,
    lastSatelliteReportAt: null,
    createdAt: createTimestamp(),
    ...overrides,
  };
}

export function buildLocation(overrides: Partial<TargetLocation> = {}): TargetLocation {
  return {
    ...DEFAULT_POSITION,
    accuracyM: 10,
    label: null,
    source: 'self',
    observedAt: createTimestamp(),
    ...overrides,
  };
}

export function buildDevice(overrides: Partial<Device> = {}): Device {
  return {
    id: randomUUID(),
    ownerId: CURRENT_USER_ID,
    ownerName: CURRENT_USER_NAME,
    kind: 'tablet',
    name: 'Tablet',
    battery: 54,
    online: true,
    lastSeenAt: createTimestamp(),
    isSignedIn: true,
    lostMode: null,
    eraseState: 'none',
    capabilities: DEFAULT_DEVICE_CAPABILITIES,
    pairing: null,
    notifyWhenFound: false,
    location: buildLocation(),
    ...overrides,
  };
}

export function buildCommand(overrides: Partial<Command> = {}): Command {
  return {
    id: randomUUID(),
    targetId: CURRENT_DEVICE_ID,
    type: 'sound',
    state: 'queued',
    reason: null,
    lostMode: null,
    createdAt: createTimestamp(),
    updatedAt: createTimestamp(),
    ...overrides,
  };
}

/** Without a `publicKey` and a `keyEnvelope`, the item cannot be located. */
export function buildItem(overrides: Partial<Item> = {}): Item {
  const serial = overrides.serial ?? 'TAG-001';

  return {
    id: randomUUID(),
    ownerId: CURRENT_USER_ID,
    ownerName: CURRENT_USER_NAME,
    kind: 'tag',
    serial,
    beaconId: getBeaconId(serial),
    name: 'Keys',
    emoji: '🔑',
    // The X25519 base point.
    publicKey: 'CQAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA=',
    keyEnvelope: null,
    shareId: null,
    shareCount: 0,
    lostMode: null,
    notifyWhenFound: false,
    reports: [],
    ...overrides,
  };
}

export function buildItemShare(itemId: string, email: string): OutgoingItemShare {
  return {
    id: randomUUID(),
    itemId,
    email,
    createdAt: createTimestamp(),
    hasKeyEnvelope: false,
    recipientPublicKey: null,
  };
}

export function buildPerson(overrides: Partial<Person> = {}): Person {
  return {
    userId: randomUUID(),
    displayName: 'Noor',
    email: 'noor@example.com',
    isFamilyMember: false,
    homePlace: null,
    incomingShare: { until: null },
    outgoingShare: { until: null },
    location: buildLocation(),
    ...overrides,
  };
}

export function buildLocationShare(overrides: Partial<LocationShare> = {}): LocationShare {
  return {
    id: randomUUID(),
    fromUserId: CURRENT_USER_ID,
    fromName: CURRENT_USER_NAME,
    fromEmail: CURRENT_USER_EMAIL,
    toEmail: 'noor@example.com',
    state: 'pending',
    until: null,
    ...overrides,
  };
}

export function buildGeofence(overrides: Partial<Geofence> = {}): Geofence {
  return {
    ...DEFAULT_POSITION,
    radiusM: 200,
    id: randomUUID(),
    watcherId: CURRENT_USER_ID,
    watcherName: CURRENT_USER_NAME,
    subjectId: randomUUID(),
    trigger: 'arrive',
    name: null,
    lastState: 'unknown',
    ...overrides,
  };
}

export function buildFamily(overrides: Partial<FamilyGroup> = {}): FamilyGroup {
  return {
    id: randomUUID(),
    organiserId: CURRENT_USER_ID,
    members: [
      { userId: CURRENT_USER_ID, displayName: CURRENT_USER_NAME, email: CURRENT_USER_EMAIL },
    ],
    invitations: [],
    ...overrides,
  };
}

export function buildNotification(overrides: Partial<UserNotification> = {}): UserNotification {
  return {
    id: randomUUID(),
    title: 'Noor arrived',
    body: 'Noor arrived at Home.',
    link: null,
    createdAt: createTimestamp(),
    ...overrides,
  };
}
