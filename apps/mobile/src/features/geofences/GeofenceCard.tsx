import type { ReactElement } from 'react';

import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { useResource } from '../../hooks/useResource';
import { formatAddress, formatDistance, joinDetails } from '../../lib/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { GeofenceRow } from './GeofenceRow';

/** The user's arrival and departure alerts for one person. */
export function GeofenceCard({ subjectId }: { subjectId: string }): ReactElement {
  const navigation = useAppNavigation();
  const geofences =
    useResource('geofences').data?.filter((geofence) => geofence.subjectId === subjectId) ?? [];

  return (
    <RowGroup>
      <Row
        icon="notifications-outline"
        title="Notify me"
        subtitle="When they arrive or leave"
        onPress={() => navigation.navigate('NewGeofence', { userId: subjectId })}
      />
      {geofences.map((geofence) => (
        <GeofenceRow
          key={geofence.id}
          geofence={geofence}
          title={geofence.name ?? formatAddress(geofence)}
          subtitle={joinDetails(`When they ${geofence.trigger}`, formatDistance(geofence.radiusM))}
        />
      ))}
    </RowGroup>
  );
}
