import type { Coordinates } from '@nearhand/core';
import type { ReactElement } from 'react';

import { showErrorToast } from '../../components/ui/toasts';
import { useOpenDirections } from '../../hooks/platform/useLinks';
import { ActionTile } from './ActionTile';

export function DirectionsTile({ location }: { location: Coordinates | null }): ReactElement {
  const openDirections = useOpenDirections();

  return (
    <ActionTile
      icon="navigate-circle"
      label="Directions"
      hint="Opens Maps"
      disabledReason={location ? null : 'No location'}
      onPress={() => location && openDirections.mutate(location, { onError: showErrorToast })}
    />
  );
}
