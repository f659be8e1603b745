import type { ItemKind } from '@nearhand/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { RangingTarget } from '../platform/ranging';

export type TabName = 'People' | 'Devices' | 'Items';

/** With a `targetId`, a tab shows that target's detail in place of its list. */
export type TabParams = Record<TabName, { targetId?: string } | undefined>;

export type TargetType = 'device' | 'item' | 'person';

export type StackParams = {
  SignIn: undefined;
  VerifyCode: { email: string; isGuest: boolean };
  GuestSignIn: undefined;
  GuestHome: undefined;

  Home: NavigatorScreenParams<TabParams> | undefined;
  Notifications: undefined;
  Settings: undefined;
  ThisDevice: undefined;
  Permissions: undefined;
  SavedLocations: undefined;
  EditSavedLocation: { savedLocationId?: string };
  Family: undefined;
  Privacy: undefined;
  BlockedAddresses: undefined;
  AccountData: undefined;

  AddEarbuds: undefined;
  AddItem: undefined;
  ScanForItem: undefined;
  ScanItemCode: undefined;
  /** Without a `serial`, the user types it. */
  NewItem: { kind: ItemKind; serial?: string };
  ShareItem: { itemId: string };
  ItemLabel: { itemId: string };
  RecoveryKey: undefined;
  UnlockItems: undefined;
  ItemAlerts: undefined;
  ScanForUnknownBeacons: undefined;
  UnknownBeacon: { beaconId: string };

  NewGeofence: { userId: string };
  History: { type: 'device' | 'item'; id: string };
  Finder: { target: RangingTarget; name: string; emoji?: string; isRangingEnabled: boolean };
  Compass: { type: TargetType; id: string };
  Satellite: undefined;

  WatchMenu: undefined;
  WatchSignOut: undefined;
  WatchList: { type: TargetType };
  WatchDetail: { type: TargetType; id: string };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
