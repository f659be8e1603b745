import type { User } from '@nearhand/core';
import type { ReactElement } from 'react';

import { NavyScreen } from '../components/NavyScreen';
import type { MessageViewProps } from '../components/ui/MessageView';
import { useAccount } from '../context/serviceContexts';
import { FinderHeader } from '../features/finder/FinderHeader';
import { FinderPrerequisite } from '../features/finder/FinderPrerequisite';
import { usePermissionPrerequisite } from '../features/permissions/usePrerequisite';
import { SatelliteShare } from '../features/satellite/SatelliteShare';
import { usePendingSharingValue } from '../hooks/people/useSharingState';
import { useResource } from '../hooks/useResource';

/** Returns the reason that nobody would see a location sent from this device, or null. */
function getSharingPrerequisite(
  user: User | undefined,
  deviceId: string,
  pendingSharingValue: boolean | null,
): MessageViewProps | null {
  if (user && user.locationDeviceId !== deviceId) {
    return {
      icon: 'phone-portrait-outline',
      title: 'Another device',
      description: 'You share your location from another device, so people would not see this one.',
    };
  }
  if (user && !(pendingSharingValue ?? user.isSharingLocation)) {
    return {
      icon: 'eye-off-outline',
      title: 'Sharing is off',
      description: 'Turn on Share my location in the People tab first.',
    };
  }
  return null;
}

export function SatelliteScreen(): ReactElement {
  const { satelliteSender, deviceId } = useAccount();
  const locationPrerequisite = usePermissionPrerequisite(
    'location',
    'Nearhand needs your location to send it.',
  );
  const sharingPrerequisite = getSharingPrerequisite(
    useResource('user').data,
    deviceId,
    usePendingSharingValue(),
  );
  const prerequisite = locationPrerequisite ?? sharingPrerequisite;

  return (
    <NavyScreen>
      <FinderHeader modeLabel="Satellite" title="Share my location" />
      {prerequisite && <FinderPrerequisite {...prerequisite} />}
      {!prerequisite && satelliteSender && <SatelliteShare sender={satelliteSender} />}
    </NavyScreen>
  );
}
