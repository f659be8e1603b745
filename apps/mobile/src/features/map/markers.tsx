import { isLocationStale, type Coordinates } from '@nearhand/core';
import { View } from 'react-native';

import { Glyph } from '../../components/ui/Glyph';
import type { MapCircle, MapMarker } from '../../platform/map';
import { FIXED_COLORS } from '../../theme/tokens';
import type { LocatedTarget } from '../targets/target';
import type { PinCluster } from './pinClusters';
import { getPinSize, PIN_DIAMETER, PinShape, SELECTED_PIN_DIAMETER } from './PinShape';
import { TargetPin } from './TargetPin';

const DOT_MARKER_SIZE = 56;

export function createTargetMarker(
  target: LocatedTarget,
  nowMs: number,
  isSelected: boolean,
): MapMarker {
  const isStale = isLocationStale(target.location.observedAt, nowMs);
  const diameter = isSelected ? SELECTED_PIN_DIAMETER : PIN_DIAMETER;

  return {
    ...getPinSize(diameter),
    id: target.id,
    coordinates: target.location,
    anchor: 'bottom',
    zIndex: isSelected ? 3 : 2,
    accessibilityLabel: `${target.name} on the map${isStale ? ', old location' : ''}`,
    appearanceKey: JSON.stringify([target.name, target.symbol, diameter, isStale]),
    content: <TargetPin symbol={target.symbol} diameter={diameter} isStale={isStale} />,
  };
}

export function createClusterMarker({ id, center, targets }: PinCluster, nowMs: number): MapMarker {
  const [firstTarget] = targets;
  if (firstTarget && targets.length === 1) {
    return createTargetMarker(firstTarget, nowMs, false);
  }

  const count = String(targets.length);
  return {
    ...getPinSize(PIN_DIAMETER),
    id,
    coordinates: center,
    anchor: 'bottom',
    zIndex: 2,
    accessibilityLabel: `Group of ${count} on the map`,
    appearanceKey: count,
    content: (
      <PinShape diameter={PIN_DIAMETER}>
        <View className="h-10 w-10 items-center justify-center rounded-full bg-navy">
          <Glyph text={count} size={16} />
        </View>
      </PinShape>
    ),
  };
}

export function createDotMarker(coordinates: Coordinates, accessibilityLabel: string): MapMarker {
  return {
    id: 'dot',
    coordinates,
    accessibilityLabel,
    width: DOT_MARKER_SIZE,
    height: DOT_MARKER_SIZE,
    anchor: 'center',
    zIndex: 1,
    appearanceKey: 'dot',
    content: (
      <View className="h-14 w-14 items-center justify-center">
        <View className="absolute inset-0 rounded-full bg-primary opacity-20" />
        <View className="h-5 w-5 rounded-full border-[3px] border-white bg-primary" />
      </View>
    ),
  };
}

export function createMapCircle(center: Coordinates, radiusM: number): MapCircle {
  return {
    id: 'circle',
    center,
    radiusM,
    fillColor: `${FIXED_COLORS.primary}26`,
    strokeColor: `${FIXED_COLORS.primary}80`,
  };
}
