import type { ReactElement } from 'react';

import { useNowMs } from '../../context/ClockProvider';
import { countSeparateLocations, getTrailDurationMs } from '../../lib/beaconTrail';
import { formatAge, formatDuration } from '../../lib/format';
import type { UnknownBeacon } from '../../services/alerts/unknownBeaconMonitor';
import { formatTagName } from '../bluetooth/ObservationRow';
import { MapCard } from '../map/MapCard';
import { createDotMarker } from '../map/markers';
import { TrailMap } from '../map/TrailMap';
import { SummaryPanel } from '../targets/SummaryPanel';

export function BeaconTrailSummary({
  beacon: { beaconId, trail, lastObservedAt },
}: {
  beacon: UnknownBeacon;
}): ReactElement {
  const nowMs = useNowMs();
  const lastFix = trail.at(-1);

  return (
    <>
      <SummaryPanel
        title="It travelled with you"
        subtitle={`Whoever owns ${formatTagName(beaconId)} may be able to see where you are.`}
        statistics={[
          { label: 'Places', value: String(countSeparateLocations(trail)) },
          { label: 'For', value: formatDuration(getTrailDurationMs(trail)) },
          { label: 'Seen', value: formatAge(lastObservedAt, nowMs) },
        ]}
      />
      {lastFix && (
        <MapCard
          renderMap={(viewport) => (
            <TrailMap
              points={trail}
              marker={createDotMarker(lastFix, 'Where the tag was last seen')}
              viewport={viewport}
            />
          )}
        />
      )}
    </>
  );
}
