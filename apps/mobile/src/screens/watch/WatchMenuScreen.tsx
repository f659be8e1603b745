import type { ReactElement } from 'react';

import { TABS } from '../../features/home/tabs';
import { WatchButton } from '../../features/watch/WatchButton';
import { WatchPage } from '../../features/watch/WatchPage';
import { WatchText } from '../../features/watch/WatchText';
import { usePermissions, useResolvePermission } from '../../hooks/platform/usePermissions';
import type { ScreenProps } from '../../navigation/routeParams';

export function WatchMenuScreen({ navigation }: ScreenProps<'WatchMenu'>): ReactElement {
  const permissions = usePermissions();
  const resolvePermission = useResolvePermission();
  const missingPermission = (['location', 'backgroundLocation'] as const).find(
    (name) => permissions[name] !== 'granted',
  );

  return (
    <WatchPage title="Nearhand">
      {TABS.map(({ name, icon, targetType }) => (
        <WatchButton
          key={name}
          icon={icon}
          label={name}
          onPress={() => navigation.navigate('WatchList', { type: targetType })}
        />
      ))}
      {missingPermission && (
        <>
          <WatchText text="To find this watch, Nearhand needs its location, even when the app is closed." />
          <WatchButton
            icon="location"
            label="Allow location"
            onPress={() => resolvePermission.mutate(missingPermission)}
          />
        </>
      )}
      <WatchButton
        icon="log-out-outline"
        label="Sign out"
        onPress={() => navigation.navigate('WatchSignOut')}
      />
    </WatchPage>
  );
}
