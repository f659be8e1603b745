import type { Geofence } from '@nearhand/core';
import type { ReactElement } from 'react';

import { RevocableRow } from '../../components/RevocableRow';
import { useAccount } from '../../context/serviceContexts';
import { useDeleteGeofence } from '../../hooks/people/usePeopleMutations';

interface GeofenceRowProps {
  geofence: Geofence;
  title: string;
  subtitle: string;
}

export function GeofenceRow({ geofence, title, subtitle }: GeofenceRowProps): ReactElement {
  const deleteGeofence = useDeleteGeofence();
  const recipient = useAccount().userId === geofence.watcherId ? 'You' : geofence.watcherName;

  return (
    <RevocableRow
      icon={geofence.trigger === 'arrive' ? 'enter-outline' : 'exit-outline'}
      title={title}
      subtitle={subtitle}
      actionLabel="Delete"
      confirmation={{
        title: 'Delete this alert?',
        description: `${recipient} will no longer be notified.`,
        confirmLabel: 'Delete alert',
        mutation: deleteGeofence,
        variables: { params: { id: geofence.id } },
      }}
    />
  );
}
