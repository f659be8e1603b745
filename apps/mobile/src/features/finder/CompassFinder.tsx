import type { ReactElement } from 'react';

import { useNowMs } from '../../context/ClockProvider';
import { useCurrentFix } from '../../hooks/location/useCurrentFix';
import { useHeadingDeg } from '../../hooks/location/useHeading';
import { formatAge, formatDistance, joinDetails } from '../../lib/format';
import type { Target } from '../targets/target';
import { getCompassState } from './compassState';
import { FinderDisplay } from './FinderDisplay';
import { FinderFootnote } from './FinderFootnote';

export function CompassFinder({ location }: Pick<Target, 'location'>): ReactElement {
  const nowMs = useNowMs();
  const state = getCompassState(location, useCurrentFix(), useHeadingDeg());

  return (
    <>
      <FinderDisplay state={state} icon="compass" />
      {location && (
        <FinderFootnote
          text={joinDetails(
            `Seen ${formatAge(location.observedAt, nowMs).toLowerCase()}`,
            `Accurate to ${formatDistance(location.accuracyM)}`,
          )}
        />
      )}
    </>
  );
}
