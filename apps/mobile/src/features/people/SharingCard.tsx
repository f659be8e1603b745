import type { ReactElement } from 'react';

import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { showErrorToast } from '../../components/ui/toasts';
import { ToggleRow } from '../../components/ui/ToggleRow';
import { usePendingSharingValue } from '../../hooks/people/useSharingState';
import { usePermissions, useResolvePermission } from '../../hooks/platform/usePermissions';
import { useEnqueueRequest } from '../../hooks/useOutbox';
import { useResource } from '../../hooks/useResource';
import { describeVisibility } from './sharingStatus';

/** The "Share my location" switch, and what keeps it from working. */
export function SharingCard(): ReactElement | null {
  const user = useResource('user').data;
  const viewerCount = useResource('people').data?.filter(
    ({ outgoingShare }) => outgoingShare,
  ).length;
  const pendingValue = usePendingSharingValue();
  const permissions = usePermissions();
  const enqueueRequest = useEnqueueRequest();
  const resolvePermission = useResolvePermission();
  if (!user || viewerCount === undefined) {
    return null;
  }

  const isLocationAllowed = permissions.location === 'granted';

  function resolveLocationPermission(): void {
    resolvePermission.mutate('location', { onError: showErrorToast });
  }

  return (
    <RowGroup>
      <ToggleRow
        icon="location-outline"
        title="Share my location"
        subtitle={describeVisibility({ ...user, pendingValue, viewerCount })}
        isOn={pendingValue ?? user.isSharingLocation}
        isDisabled={!isLocationAllowed}
        onChange={(isSharingLocation) =>
          enqueueRequest.mutate(
            { type: 'setSharing', isSharingLocation },
            { onError: showErrorToast },
          )
        }
      />
      {!isLocationAllowed && (
        <Row
          icon="warning-outline"
          tone="warning"
          title={permissions.location === 'denied' ? 'Open Settings' : 'Allow location'}
          subtitle="Nearhand needs your location to share it"
          onPress={resolveLocationPermission}
        />
      )}
      {isLocationAllowed && !permissions.isLocationPrecise && (
        <Row
          icon="warning-outline"
          tone="warning"
          title="Your location is approximate"
          subtitle="Turn on precise location in Settings"
          onPress={resolveLocationPermission}
        />
      )}
    </RowGroup>
  );
}
