import type { Coordinates } from '@nearhand/core';
import type { ReactElement } from 'react';

import { useOpenDirections } from '../../hooks/platform/useLinks';
import { WatchButton } from './WatchButton';

export function WatchDirectionsButton({ location }: { location: Coordinates }): ReactElement {
  const openDirections = useOpenDirections();

  return (
    <WatchButton
      icon="navigate-circle"
      label="Directions"
      hint={openDirections.error ? 'No maps app' : undefined}
      onPress={() => openDirections.mutate(location)}
    />
  );
}
