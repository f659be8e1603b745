import type { ReactElement } from 'react';

import { QueryFallback } from '../components/QueryFallback';
import { ScreenLinkRow } from '../components/ScreenLinkRow';
import { SheetRow } from '../components/SheetRow';
import { StackScreen } from '../components/StackScreen';
import { RowGroup } from '../components/ui/RowGroup';
import { Typography } from '../components/ui/Typography';
import { usePlatform } from '../context/serviceContexts';
import { LocationDeviceRow } from '../features/settings/LocationDeviceRow';
import { ProfileCard } from '../features/settings/ProfileCard';
import { SignOutSheet } from '../features/settings/SignOutSheet';
import { DEVICE_ICONS } from '../features/targets/target';
import { useThisDevice } from '../hooks/devices/useThisDevice';
import { usePermissions } from '../hooks/platform/usePermissions';
import { useResource } from '../hooks/useResource';

export function SettingsScreen(): ReactElement {
  const { kind, appVersion } = usePlatform().deviceInfo;
  const userQuery = useResource('user');
  const device = useThisDevice();
  const hasBackgroundLocation = usePermissions().backgroundLocation === 'granted';

  return (
    <StackScreen title="Settings">
      {userQuery.data ? (
        <ProfileCard user={userQuery.data} />
      ) : (
        <QueryFallback queries={[userQuery]} />
      )}
      <RowGroup title="Sharing">
        <ScreenLinkRow icon="eye-outline" title="Who can see me" screen="Privacy" />
        <ScreenLinkRow icon="people-outline" title="Family" screen="Family" />
        <ScreenLinkRow icon="home-outline" title="Home and places" screen="SavedLocations" />
        <LocationDeviceRow />
      </RowGroup>
      <RowGroup title="Finding">
        <ScreenLinkRow icon="notifications-outline" title="Notifications" screen="Notifications" />
        <ScreenLinkRow
          icon="shield-checkmark-outline"
          title="Tags and safety"
          screen="ItemAlerts"
        />
        <ScreenLinkRow
          icon={DEVICE_ICONS[kind]}
          title={`This ${kind}`}
          subtitle={device?.name}
          screen="ThisDevice"
        />
        <ScreenLinkRow
          icon="options-outline"
          tone={hasBackgroundLocation ? 'accent' : 'warning'}
          title="Permissions"
          subtitle={
            hasBackgroundLocation
              ? undefined
              : `This ${kind} can't be found while the app is closed`
          }
          screen="Permissions"
        />
        <ScreenLinkRow
          icon="search-outline"
          title="Find my device from this phone"
          subtitle="Lets a friend sign in as a guest"
          screen="GuestSignIn"
        />
      </RowGroup>
      <RowGroup title="Account">
        <ScreenLinkRow icon="key-outline" title="Recovery key" screen="RecoveryKey" />
        <ScreenLinkRow
          icon="document-text-outline"
          title="Your data"
          subtitle="Export it or delete your account"
          screen="AccountData"
        />
        <SheetRow
          icon="log-out-outline"
          tone="danger"
          title="Sign out"
          trailing={null}
          renderSheet={(closeSheet) => <SignOutSheet onClose={closeSheet} />}
        />
      </RowGroup>
      <Typography
        variant="caption"
        color="muted"
        className="text-center"
      >{`Nearhand ${appVersion}`}</Typography>
    </StackScreen>
  );
}
