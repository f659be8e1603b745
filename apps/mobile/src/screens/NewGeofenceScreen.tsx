import type { ReactElement } from 'react';

import { UnavailableScreen } from '../components/UnavailableScreen';
import { GeofenceEditor } from '../features/geofences/GeofenceEditor';
import { useResource } from '../hooks/useResource';
import type { ScreenProps } from '../navigation/routeParams';

export function NewGeofenceScreen({ route }: ScreenProps<'NewGeofence'>): ReactElement {
  const person = useResource('people').data?.find(({ userId }) => userId === route.params.userId);
  return person ? <GeofenceEditor person={person} /> : <UnavailableScreen title="Notify me" />;
}
