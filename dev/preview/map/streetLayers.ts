import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';

import type { MapViewProps } from '../../../apps/mobile/src/platform/map';
import { FONT_FAMILIES } from '../../../apps/mobile/src/theme/tokens';
import type { StreetFeatureKind } from '../../map/streetFeatureKind';

export const STREET_SOURCE_ID = 'streets';

export const MAP_COLORS = {
  light: {
    land: '#EDF0F5',
    park: '#CFE8D2',
    water: '#BBD7F5',
    building: '#E2E6EE',
    path: '#F3FAF4',
    street: '#FFFFFF',
    mainRoad: '#FFFFFF',
    label: '#636E82',
    labelHalo: '#FFFFFF',
  },
  dark: {
    land: '#141C2E',
    park: '#15302F',
    water: '#12284A',
    building: '#1A2439',
    path: '#203A42',
    street: '#2A3754',
    mainRoad: '#38486B',
    label: '#8C99B5',
    labelHalo: '#141C2E',
  },
};

function createLayerBase(kind: StreetFeatureKind): {
  id: string;
  source: string;
  filter: ExpressionSpecification;
} {
  return { id: kind, source: STREET_SOURCE_ID, filter: ['==', ['get', 'kind'], kind] };
}

function createFillLayer(kind: StreetFeatureKind, color: string): LayerSpecification {
  return {
    ...createLayerBase(kind),
    type: 'fill',
    paint: { 'fill-color': color, 'fill-antialias': false },
  };
}

/** `width` applies at MapLibre's zoom 15. */
function createRoadLayer(
  kind: StreetFeatureKind,
  color: string,
  width: number,
): LayerSpecification {
  return {
    ...createLayerBase(kind),
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['exponential', 1.7], ['zoom'], 11, width / 8, 19, width * 8],
    },
  };
}

export function createStreetLayers(colorScheme: MapViewProps['colorScheme']): LayerSpecification[] {
  const colors = MAP_COLORS[colorScheme];

  return [
    createFillLayer('park', colors.park),
    createFillLayer('water', colors.water),
    { ...createFillLayer('building', colors.building), minzoom: 13 },
    createRoadLayer('path', colors.path, 1),
    createRoadLayer('street', colors.street, 4.5),
    createRoadLayer('mainRoad', colors.mainRoad, 9),
    {
      ...createLayerBase('label'),
      type: 'symbol',
      layout: {
        'symbol-placement': 'line',
        'text-field': ['get', 'name'],
        'text-font': [FONT_FAMILIES.regular],
        'text-size': 11,
        'text-padding': 12,
      },
      paint: {
        'text-color': colors.label,
        'text-halo-color': colors.labelHalo,
        'text-halo-width': 1,
      },
    },
  ];
}
