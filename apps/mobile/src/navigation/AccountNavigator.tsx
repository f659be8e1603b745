import type { ReactElement } from 'react';

import { AccountDataScreen } from '../screens/AccountDataScreen';
import { AddEarbudsScreen } from '../screens/AddEarbudsScreen';
import { AddItemScreen } from '../screens/AddItemScreen';
import { BlockedAddressesScreen } from '../screens/BlockedAddressesScreen';
import { CompassScreen } from '../screens/CompassScreen';
import { EditSavedLocationScreen } from '../screens/EditSavedLocationScreen';
import { FamilyScreen } from '../screens/FamilyScreen';
import { FinderScreen } from '../screens/FinderScreen';
import { GuestSignInScreen } from '../screens/GuestSignInScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { ItemAlertsScreen } from '../screens/ItemAlertsScreen';
import { ItemLabelScreen } from '../screens/ItemLabelScreen';
import { NewGeofenceScreen } from '../screens/NewGeofenceScreen';
import { NewItemScreen } from '../screens/NewItemScreen';
import { NotificationsScreen } from '../screens/NotificationsScreen';
import { PermissionsScreen } from '../screens/PermissionsScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { RecoveryKeyScreen } from '../screens/RecoveryKeyScreen';
import { SatelliteScreen } from '../screens/SatelliteScreen';
import { SavedLocationsScreen } from '../screens/SavedLocationsScreen';
import { ScanForItemScreen } from '../screens/ScanForItemScreen';
import { ScanForUnknownBeaconsScreen } from '../screens/ScanForUnknownBeaconsScreen';
import { ScanItemCodeScreen } from '../screens/ScanItemCodeScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ShareItemScreen } from '../screens/ShareItemScreen';
import { ThisDeviceScreen } from '../screens/ThisDeviceScreen';
import { UnknownBeaconScreen } from '../screens/UnknownBeaconScreen';
import { UnlockItemsScreen } from '../screens/UnlockItemsScreen';
import { VerifyCodeScreen } from '../screens/VerifyCodeScreen';
import { HomeTabs } from './HomeTabs';
import { Stack, StackNavigator } from './StackNavigator';

export function AccountNavigator(): ReactElement {
  return (
    <StackNavigator>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="ThisDevice" component={ThisDeviceScreen} />
      <Stack.Screen name="Permissions" component={PermissionsScreen} />
      <Stack.Screen name="SavedLocations" component={SavedLocationsScreen} />
      <Stack.Screen name="EditSavedLocation" component={EditSavedLocationScreen} />
      <Stack.Screen name="Family" component={FamilyScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="BlockedAddresses" component={BlockedAddressesScreen} />
      <Stack.Screen name="AccountData" component={AccountDataScreen} />
      <Stack.Screen name="GuestSignIn" component={GuestSignInScreen} />
      <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
      <Stack.Screen name="AddEarbuds" component={AddEarbudsScreen} />
      <Stack.Screen name="AddItem" component={AddItemScreen} />
      <Stack.Screen name="ScanForItem" component={ScanForItemScreen} />
      <Stack.Screen name="ScanItemCode" component={ScanItemCodeScreen} />
      <Stack.Screen name="NewItem" component={NewItemScreen} />
      <Stack.Screen name="ShareItem" component={ShareItemScreen} />
      <Stack.Screen name="ItemLabel" component={ItemLabelScreen} />
      <Stack.Screen name="RecoveryKey" component={RecoveryKeyScreen} />
      <Stack.Screen name="UnlockItems" component={UnlockItemsScreen} />
      <Stack.Screen name="ItemAlerts" component={ItemAlertsScreen} />
      <Stack.Screen name="ScanForUnknownBeacons" component={ScanForUnknownBeaconsScreen} />
      <Stack.Screen name="UnknownBeacon" component={UnknownBeaconScreen} />
      <Stack.Screen name="NewGeofence" component={NewGeofenceScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Finder" component={FinderScreen} />
      <Stack.Screen name="Compass" component={CompassScreen} />
      <Stack.Screen name="Satellite" component={SatelliteScreen} />
    </StackNavigator>
  );
}
