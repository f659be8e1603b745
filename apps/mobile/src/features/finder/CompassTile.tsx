import type { TargetLocation } from '@nearhand/core';
import type { ReactElement } from 'react';

import { useCurrentFix } from '../../hooks/location/useCurrentFix';
import type { StackParams } from '../../navigation/routeParams';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ActionTile } from '../targets/ActionTile';
import { getCompassDisabledReason } from './compassState';

type CompassTileProps = StackParams['Compass'] & { location: TargetLocation | null };

export function CompassTile({ type, id, location }: CompassTileProps): ReactElement {
  const navigation = useAppNavigation();
  const disabledReason = getCompassDisabledReason(location, useCurrentFix());

  return (
    <ActionTile
      icon="arrow-up-circle"
      label="Point the way"
      hint="On foot"
      disabledReason={disabledReason}
      onPress={() => navigation.navigate('Compass', { type, id })}
    />
  );
}
