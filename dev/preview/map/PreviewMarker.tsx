import { Marker } from '@vis.gl/react-maplibre';
import type { Marker as MarkerInstance } from 'maplibre-gl';
import { memo, type ReactElement } from 'react';

import { areMarkersEqual, type MapMarker } from '../../../apps/mobile/src/platform/map';

interface PreviewMarkerProps {
  marker: MapMarker;
}

/** Returns the id of the marker that contains `target`. */
export function findMarkerId(target: EventTarget | null): string | undefined {
  const element = target instanceof Element ? target.closest('[data-marker-id]') : null;
  return element?.getAttribute('data-marker-id') ?? undefined;
}

export const PreviewMarker = memo(
  function PreviewMarker({ marker }: PreviewMarkerProps): ReactElement {
    const { coordinates, width, height, anchor, zIndex } = marker;

    function setAttributes(instance: MarkerInstance | null): void {
      instance?.getElement().setAttribute('aria-label', marker.accessibilityLabel);
      instance?.getElement().setAttribute('data-marker-id', marker.id);
    }

    // MapLibre reads `anchor` only when it creates a marker, hence the key.
    return (
      <Marker
        key={anchor}
        ref={setAttributes}
        latitude={coordinates.lat}
        longitude={coordinates.lng}
        anchor={anchor}
        style={{ width, height, zIndex, display: 'grid', cursor: 'pointer' }}
      >
        {marker.content}
      </Marker>
    );
  },
  (previous, next) => areMarkersEqual(previous.marker, next.marker),
);
