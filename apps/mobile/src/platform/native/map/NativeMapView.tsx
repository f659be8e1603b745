import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, Polyline, type MapPressEvent } from 'react-native-maps';

import type { MapViewProps } from '../../map';
import { GOOGLE_MAP_STYLES } from './googleMapStyles';
import { convertToCoordinates, convertToLatLng } from './mapGeometry';
import { NativeMarker } from './NativeMarker';
import { useMapCamera } from './useMapCamera';

// The app draws its own controls and pins on a flat, north-up map.
const DISABLED_FEATURES = {
  rotateEnabled: false,
  pitchEnabled: false,
  toolbarEnabled: false,
  moveOnMarkerPress: false,
  poiClickEnabled: false,
  showsPointsOfInterests: false,
  showsCompass: false,
  showsIndoors: false,
  showsMyLocationButton: false,
};

/** Apple Maps on iOS, Google Maps on Android. Fills its parent. */
export function NativeMapView(props: MapViewProps): ReactElement {
  const { colorScheme, markers, circles, polylines, onMarkerPress, onMapPress, onPan } = props;
  const cameraProps = useMapCamera(props);

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // A marker's press event bubbles to the map.
    if (nativeEvent.action !== 'marker-press') {
      onMapPress?.(convertToCoordinates(nativeEvent.coordinate));
    }
  }

  return (
    <MapView
      {...DISABLED_FEATURES}
      {...cameraProps}
      style={StyleSheet.absoluteFill}
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      userInterfaceStyle={colorScheme}
      customMapStyle={GOOGLE_MAP_STYLES[colorScheme]}
      onPress={handlePress}
      onMarkerPress={({ nativeEvent }) => onMarkerPress?.(nativeEvent.id)}
      onPanDrag={() => onPan?.()}
    >
      {circles.map((circle) => (
        <Circle
          key={circle.id}
          center={convertToLatLng(circle.center)}
          radius={circle.radiusM}
          fillColor={circle.fillColor}
          strokeColor={circle.strokeColor}
          strokeWidth={1}
        />
      ))}
      {polylines.map((polyline) => (
        <Polyline
          key={polyline.id}
          coordinates={polyline.points.map(convertToLatLng)}
          strokeColor={polyline.color}
          strokeWidth={polyline.width}
        />
      ))}
      {markers.map((marker) => (
        <NativeMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}
