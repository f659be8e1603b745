import type {
  Circle,
  Command,
  Device,
  DeviceCapabilities,
  DeviceKind,
  GeofenceState,
  GeofenceTrigger,
  ItemInput,
  ItemReport,
  LostMode,
  NotificationLink,
  SessionScope,
  TargetLocation,
} from '@nearhand/core';
import type { Generated, GeneratedAlways } from 'kysely';

// Columns are snake_case in PostgreSQL. Every timestamptz is read and written as ISO 8601 text.

interface IdColumn {
  id: Generated<string>;
}

/** Orders rows that have the same timestamp. */
interface SequenceColumn {
  sequenceNumber: GeneratedAlways<string>;
}

interface LostModeColumns {
  lostMode: LostMode | null;
  lostModeChangedAt: string | null;
}

interface TargetColumns {
  deviceId: string | null;
  itemId: string | null;
  targetId: GeneratedAlways<string>;
}

interface InvitationColumns extends IdColumn {
  email: string;
  recipientId: string | null;
}

export interface UsersTable extends IdColumn {
  email: string;
  displayName: string;
  isProfileComplete: Generated<boolean>;
  contactPhone: string | null;
  homePlace: Circle | null;
  isSharingLocation: Generated<boolean>;
  locationDeviceId: string | null;
  familyId: string | null;
  accountPublicKey: string | null;
  lastSatelliteReportId: string | null;
  lastSatelliteReportAt: string | null;
  createdAt: string;
}

export interface SignInCodesTable extends SequenceColumn {
  id: string;
  email: string;
  requesterHash: string;
  codeHash: string;
  isUsable: Generated<boolean>;
  attemptCount: Generated<number>;
  createdAt: string;
}

export interface SessionsTable {
  tokenHash: string;
  userId: string;
  deviceId: string | null;
  scope: SessionScope;
  createdAt: string;
  expiresAt: string | null;
}

export interface NotificationsTable extends IdColumn, SequenceColumn {
  userId: string;
  title: string;
  body: string;
  link: NotificationLink | null;
  linkedId: GeneratedAlways<string | null>;
  createdAt: string;
}

export interface DevicesTable extends IdColumn, LostModeColumns {
  ownerId: string;
  installationId: string | null;
  peripheralId: string | null;
  hostDeviceId: string | null;
  kind: DeviceKind;
  name: string;
  capabilities: DeviceCapabilities;
  isLostModeDelivered: Generated<boolean>;
  eraseState: Generated<Device['eraseState']>;
  createdAt: string;
  battery: number | null;
  lastSeenAt: string | null;
  locatedAt: string | null;
  location: TargetLocation | null;
}

export interface ItemsTable extends IdColumn, ItemInput, LostModeColumns {
  ownerId: string;
  beaconId: string;
  createdAt: string;
}

export interface ItemSharesTable extends InvitationColumns {
  itemId: string;
  keyEnvelope: string | null;
  createdAt: string;
}

export interface ItemReportsTable extends IdColumn, SequenceColumn, Omit<ItemReport, 'id'> {
  itemId: string;
}

export interface KeyRequestsTable extends IdColumn {
  userId: string;
  deviceId: string;
  publicKey: string;
  keyEnvelope: string | null;
  createdAt: string;
}

export interface CommandsTable extends SequenceColumn, TargetColumns, Omit<Command, 'targetId'> {
  ownerId: string;
  senderId: string;
}

export interface FamilyInvitationsTable extends InvitationColumns {
  familyId: string;
}

export interface LocationSharesTable extends InvitationColumns {
  senderId: string;
  state: 'pending' | 'active';
  until: string | null;
}

export interface GeofencesTable extends IdColumn, Circle {
  shareId: string;
  watcherId: string;
  subjectId: string;
  name: string | null;
  trigger: GeofenceTrigger;
  lastState: GeofenceState;
  evaluatedUntil: string | null;
  lastFiredAt: string | null;
  createdAt: string;
}

export interface Tables {
  users: UsersTable;
  signInCodes: SignInCodesTable;
  sessions: SessionsTable;
  notifications: NotificationsTable;
  savedLocations: IdColumn & Circle & { userId: string; name: string };
  blocks: IdColumn & { userId: string; email: string | null; emailHash: string };
  sentInvitations: { userId: string; createdAt: string };
  devices: DevicesTable;
  deviceReports: TargetLocation & { deviceId: string; id: string };
  items: ItemsTable;
  itemShares: ItemSharesTable;
  itemReports: ItemReportsTable;
  keyRequests: KeyRequestsTable;
  commands: CommandsTable;
  foundAlerts: TargetColumns & { userId: string; createdAt: string };
  familyGroups: IdColumn & { organiserId: string };
  familyInvitations: FamilyInvitationsTable;
  locationShares: LocationSharesTable;
  geofences: GeofencesTable;
}
