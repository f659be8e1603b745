import { MAX_RADIUS_M, MIN_RADIUS_M, type Circle, type Coordinates } from '@nearhand/core';
import type { ReactElement } from 'react';

import { SliderCard } from '../../components/ui/SliderCard';
import { formatDistance } from '../../lib/format';
import { CircleMap } from './CircleMap';
import { MapCard } from './MapCard';

const DEFAULT_RADIUS_M = 200;
const RADIUS_STEP_M = 50;

export function createCircle({ lat, lng }: Coordinates, radiusM = DEFAULT_RADIUS_M): Circle {
  return { lat, lng, radiusM };
}

interface CirclePickerProps {
  circle: Circle | null;
  onCenterChange: (circle: Circle) => void;
  onRadiusChange: (circle: Circle) => void;
}

export function CirclePicker({
  circle,
  onCenterChange,
  onRadiusChange,
}: CirclePickerProps): ReactElement {
  const radiusM = circle?.radiusM ?? DEFAULT_RADIUS_M;

  return (
    <>
      <MapCard
        renderMap={(viewport) => (
          <CircleMap
            circle={circle}
            viewport={viewport}
            onCenterChange={(center) => onCenterChange(createCircle(center, radiusM))}
          />
        )}
      />
      <SliderCard
        label="Radius"
        title={`Within ${formatDistance(radiusM)}`}
        subtitle={circle ? 'Tap the map to move the circle' : 'Tap the map to choose a spot'}
        value={radiusM}
        minimumValue={MIN_RADIUS_M}
        maximumValue={MAX_RADIUS_M}
        step={RADIUS_STEP_M}
        disabled={circle === null}
        onValueChange={(newRadiusM) =>
          circle && onRadiusChange({ ...circle, radiusM: Math.round(newRadiusM) })
        }
      />
    </>
  );
}
