import { offsetCoordinates } from '@nearhand/core';
import { Layer, Source } from '@vis.gl/react-maplibre';
import type { Feature } from 'geojson';
import type { ReactElement } from 'react';

import type { MapCircle, MapPolyline, MapViewProps } from '../../../apps/mobile/src/platform/map';
import { convertToLngLat } from './mapConversion';

const CIRCLE_SEGMENT_COUNT = 90;

function convertCircle({ center, radiusM, fillColor, strokeColor }: MapCircle): Feature {
  const ring = Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_value, index) =>
    convertToLngLat(offsetCoordinates(center, radiusM, (360 * index) / CIRCLE_SEGMENT_COUNT)),
  );

  return {
    type: 'Feature',
    geometry: { type: 'Polygon', coordinates: [ring] },
    properties: { fillColor, strokeColor, strokeWidth: 1 },
  };
}

function convertPolyline({ points, color, width }: MapPolyline): Feature {
  return {
    type: 'Feature',
    geometry: { type: 'LineString', coordinates: points.map(convertToLngLat) },
    properties: { strokeColor: color, strokeWidth: width },
  };
}

export function MapShapes({
  circles,
  polylines,
}: Pick<MapViewProps, 'circles' | 'polylines'>): ReactElement {
  const features = [...circles.map(convertCircle), ...polylines.map(convertPolyline)];

  return (
    <Source id="shapes" type="geojson" data={{ type: 'FeatureCollection', features }}>
      <Layer
        type="fill"
        filter={['has', 'fillColor']}
        paint={{ 'fill-color': ['get', 'fillColor'], 'fill-antialias': false }}
      />
      <Layer
        type="line"
        layout={{ 'line-cap': 'round', 'line-join': 'round' }}
        paint={{ 'line-color': ['get', 'strokeColor'], 'line-width': ['get', 'strokeWidth'] }}
      />
    </Source>
  );
}
