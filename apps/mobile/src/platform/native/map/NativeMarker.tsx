import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import { areMarkersEqual, type MapMarker } from '../../map';
import { convertToLatLng } from './mapGeometry';

export const NativeMarker = memo(
  function NativeMarker({ marker }: { marker: MapMarker }): ReactElement {
    const { width, height } = marker;
    const isBottomAnchored = marker.anchor === 'bottom';

    // On Android, `tracksViewChanges` redraws the bitmap for a few frames after a mount and then
    // stops, missing changes that cause no layout. The key turns each change into a mount.
    return (
      <Marker
        key={marker.appearanceKey}
        tracksViewChanges
        identifier={marker.id}
        coordinate={convertToLatLng(marker.coordinates)}
        zIndex={marker.zIndex}
        // Google Maps reads `anchor`, and Apple Maps `centerOffset`.
        anchor={{ x: 0.5, y: isBottomAnchored ? 1 : 0.5 }}
        centerOffset={{ x: 0, y: isBottomAnchored ? -height / 2 : 0 }}
      >
        <View
          collapsable={false}
          style={{ width, height }}
          accessible
          accessibilityRole="button"
          accessibilityLabel={marker.accessibilityLabel}
        >
          {marker.content}
        </View>
      </Marker>
    );
  },
  (previous, next) => areMarkersEqual(previous.marker, next.marker),
);
