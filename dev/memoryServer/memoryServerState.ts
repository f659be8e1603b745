import type {
  Block,
  Command,
  Device,
  FamilyGroup,
  Geofence,
  IncomingFamilyInvitation,
  Item,
  ItemReport,
  KeyRequest,
  LocationShare,
  OutgoingItemShare,
  Person,
  SavedLocation,
  TargetLocation,
  User,
  UserNotification,
} from '@nearhand/core';

import { buildDevice, buildUser, CURRENT_DEVICE_ID } from './builders';

/** What the server holds, as one user sees it. A test reads and assigns the fields directly. */
export interface MemoryServerState {
  user: User;
  devices: Device[];
  /** By device id, newest first. */
  deviceHistories: Record<string, TargetLocation[]>;
  /** Oldest first. */
  commands: Command[];
  items: Item[];
  /** By item id, newest first. Without an entry, an item's history is its `reports`. */
  itemHistories: Record<string, ItemReport[]>;
  itemShares: OutgoingItemShare[];
  accountPublicKey: string | null;
  keyRequests: KeyRequest[];
  /** The public keys of other users' items, by `beaconId`. */
  beaconKeys: Record<string, string>;
  people: Person[];
  locationShares: LocationShare[];
  geofences: Geofence[];
  family: FamilyGroup | null;
  familyInvitations: IncomingFamilyInvitation[];
  savedLocations: SavedLocation[];
  blocks: Block[];
  /** Newest first. */
  notifications: UserNotification[];
}

export function createInitialState(): MemoryServerState {
  return {
    user: buildUser(),
    devices: [buildDevice({ id: CURRENT_DEVICE_ID, kind: 'phone', name: 'Phone' })],
    deviceHistories: {},
    commands: [],
    items: [],
    itemHistories: {},
    itemShares: [],
    accountPublicKey: null,
    keyRequests: [],
    beaconKeys: {},
    people: [],
    locationShares: [],
    geofences: [],
    family: null,
    familyInvitations: [],
    savedLocations: [],
    blocks: [],
    notifications: [],
  };
}
