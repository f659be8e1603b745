import 'maplibre-gl/dist/maplibre-gl.css';

import { Layer, Map, Source, type MapEvent, type MapMouseEvent } from '@vis.gl/react-maplibre';
import type { StyleSpecification } from 'maplibre-gl';
import { use, type ReactElement } from 'react';

import type { MapViewProps } from '../../../apps/mobile/src/platform/map';
import { FONT_FAMILIES } from '../../../apps/mobile/src/theme/tokens';
import { CameraController } from './CameraController';
import { MapShapes } from './MapShapes';
import { findMarkerId, PreviewMarker } from './PreviewMarker';
import { createStreetLayers, MAP_COLORS, STREET_SOURCE_ID } from './streetLayers';
import { StreetsUrlContext } from './streetsUrlContext';

const BASE_STYLE: StyleSpecification = {
  version: 8,
  sources: {},
  layers: [],
  transition: { duration: 0 },
};

/** Screenshots wait until no element has `data-map-busy`. */
function setMapBusy({ target }: MapEvent, isBusy: boolean): void {
  target.getContainer().parentElement?.toggleAttribute('data-map-busy', isBusy);
}

export function PreviewMapView(props: MapViewProps): ReactElement {
  const { colorScheme, padding, markers, onMarkerPress, onMapPress, onPan } = props;
  const streetsUrl = use(StreetsUrlContext);
  const colors = MAP_COLORS[colorScheme];

  function handleClick({ originalEvent, lngLat }: MapMouseEvent): void {
    const markerId = findMarkerId(originalEvent.target);
    if (markerId === undefined) {
      onMapPress?.({ lat: lngLat.lat, lng: lngLat.lng });
    } else {
      onMarkerPress?.(markerId);
    }
  }

  return (
    <div
      data-map-busy
      style={{ position: 'absolute', inset: 0, isolation: 'isolate', background: colors.land }}
    >
      <Map
        mapStyle={BASE_STYLE}
        attributionControl={false}
        dragRotate={false}
        touchPitch={false}
        fadeDuration={0}
        validateStyle={false}
        onClick={handleClick}
        onDragStart={() => onPan?.()}
        onRender={(event) => setMapBusy(event, true)}
        onIdle={(event) => setMapBusy(event, false)}
      >
        <CameraController {...props} />
        {streetsUrl !== null && (
          <Source id={STREET_SOURCE_ID} type="geojson" data={streetsUrl} maxzoom={16}>
            {createStreetLayers(colorScheme).map((layer) => (
              <Layer key={layer.id} {...layer} />
            ))}
          </Source>
        )}
        <MapShapes circles={props.circles} polylines={props.polylines} />
        {markers.map((marker) => (
          <PreviewMarker key={marker.id} marker={marker} />
        ))}
      </Map>
      <small
        style={{
          position: 'absolute',
          left: 16,
          bottom: padding.bottom + 4,
          font: `9px ${FONT_FAMILIES.regular}`,
          color: colors.label,
          textShadow: `0 0 3px ${colors.labelHalo}`,
        }}
      >
        © OpenStreetMap contributors
      </small>
    </div>
  );
}
