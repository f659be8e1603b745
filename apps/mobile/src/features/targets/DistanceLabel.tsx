import type { Coordinates } from '@nearhand/core';
import type { ReactElement } from 'react';

import { Typography } from '../../components/ui/Typography';
import { useCurrentFix } from '../../hooks/location/useCurrentFix';
import { describeDistance } from './locationSummary';

/** Subscribes to the phone's position by itself, so that a new fix does not render whole rows. */
export function DistanceLabel({ location }: { location: Coordinates | null }): ReactElement {
  const distance = describeDistance(location, useCurrentFix());

  return (
    <Typography variant="detail" color="muted">
      {distance}
    </Typography>
  );
}
