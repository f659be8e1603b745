import type { ReactElement } from 'react';

import { QueryFallback } from '../components/QueryFallback';
import { SheetRow } from '../components/SheetRow';
import { StackScreen } from '../components/StackScreen';
import { Row } from '../components/ui/Row';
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
import type { ScreenProps } from '../navigation/routeParams';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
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
        <Row
          icon="eye-outline"
          title="Who can see me"
          onPress={() => navigation.navigate('Privacy')}
        />
        <Row icon="people-outline" title="Family" onPress={() => navigation.navigate('Family')} />
        <Row
          icon="home-outline"
          title="Home and places"
          onPress={() => navigation.navigate('SavedLocations')}
        />
        <LocationDeviceRow />
      </RowGroup>
      <RowGroup title="Finding">
        <Row
          icon="notifications-outline"
          title="Notifications"
          onPress={() => navigation.navigate('Notifications')}
        />
        <Row
          icon="shield-checkmark-outline"
          title="Tags and safety"
          onPress={() => navigation.navigate('ItemAlerts')}
        />
        <Row
          icon={DEVICE_ICONS[kind]}
          title={`This ${kind}`}
          subtitle={device?.name}
          onPress={() => navigation.navigate('ThisDevice')}
        />
        <Row
          icon="options-outline"
          tone={hasBackgroundLocation ? 'accent' : 'warning'}
          title="Permissions"
          subtitle={
            hasBackgroundLocation
              ? undefined
              : `This ${kind} can't be found while the app is closed`
          }
          onPress={() => navigation.navigate('Permissions')}
        />
        <Row
          icon="search-outline"
          title="Find my device from this phone"
          subtitle="Lets a friend sign in as a guest"
          onPress={() => navigation.navigate('GuestSignIn')}
        />
      </RowGroup>
      <RowGroup title="Account">
        <Row
          icon="key-outline"
          title="Recovery key"
          onPress={() => navigation.navigate('RecoveryKey')}
        />
        <Row
          icon="document-text-outline"
          title="Your data"
          subtitle="Export it or delete your account"
          onPress={() => navigation.navigate('AccountData')}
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
