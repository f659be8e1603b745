import type { TargetLocation } from '@nearhand/core';
import { useState, type ReactElement } from 'react';

import { CenteredMessage } from '../../components/ui/CenteredMessage';
import { SliderCard } from '../../components/ui/SliderCard';
import { formatAddress, formatDayAndTime, joinDetails } from '../../lib/format';
import { MapCard } from '../map/MapCard';
import { createTargetMarker } from '../map/markers';
import { TrailMap } from '../map/TrailMap';
import type { Target } from '../targets/target';

interface HistoryViewerProps {
  target: Target;
  /** Oldest first. Earlier pages are added at the start while `isLoading`. */
  locations: TargetLocation[];
  isLoading: boolean;
}

export function HistoryViewer({ target, locations, isLoading }: HistoryViewerProps): ReactElement {
  // Counted from the newest location, so the selection stays put while earlier pages arrive.
  const [offsetFromEnd, setOffsetFromEnd] = useState(0);
  const lastIndex = locations.length - 1;
  const selectedIndex = Math.max(0, lastIndex - offsetFromEnd);
  const location = locations[selectedIndex];

  if (!location || lastIndex === 0) {
    return (
      <CenteredMessage
        icon="time"
        title="No history yet"
        description={`As ${target.name} moves, its last 7 days appear here. Only you can see them.`}
      />
    );
  }

  const marker = createTargetMarker(
    { ...target, location },
    Date.parse(location.observedAt),
    false,
  );
  return (
    <>
      <MapCard
        renderMap={(viewport) => (
          <TrailMap points={locations} marker={marker} viewport={viewport} />
        )}
      />
      <SliderCard
        label="Time"
        title={formatDayAndTime(location.observedAt)}
        subtitle={joinDetails(
          formatAddress(location),
          isLoading ? 'Loading earlier places' : `${selectedIndex + 1} of ${locations.length}`,
        )}
        value={selectedIndex}
        minimumValue={0}
        maximumValue={lastIndex}
        step={1}
        onValueChange={(index) => setOffsetFromEnd(lastIndex - Math.round(index))}
      />
    </>
  );
}
