import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { areMarkersEqual, type MapMarker, type MapViewProps } from '../src/platform/map';

export const onMarkerRender = jest.fn();
export const onMapRender = jest.fn();

const MarkerContent = memo(
  function MarkerContent({ marker }: { marker: MapMarker }) {
    onMarkerRender(marker.id);
    return marker.content;
  },
  (previous, next) => areMarkersEqual(previous.marker, next.marker),
);

/** Renders markers as buttons, memoised by the same rule as the native map. */
export function TestMapView(props: MapViewProps) {
  onMapRender(props);

  return (
    <View>
      {props.markers.map((marker) => (
        <Pressable
          key={marker.id}
          aria-label={marker.accessibilityLabel}
          onPress={() => props.onMarkerPress?.(marker.id)}
        >
          <MarkerContent marker={marker} />
        </Pressable>
      ))}
    </View>
  );
}

export function getMapProps(): MapViewProps {
  return onMapRender.mock.lastCall[0];
}
