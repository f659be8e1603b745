import { useEffect, useRef, useState, type ComponentPropsWithRef } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import type MapView from 'react-native-maps';
import type { EdgePadding, Region } from 'react-native-maps';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapCamera, MapViewProps } from '../../map';
import {
  convertToCoordinates,
  convertToGoogleCamera,
  convertToRegion,
  getRegionZoom,
} from './mapGeometry';

const CAMERA_ANIMATION_MS = 450;

function moveCamera(map: MapView, camera: MapCamera, mapWidth: number, isAnimated: boolean): void {
  if (Platform.OS === 'ios') {
    map.animateToRegion(convertToRegion(camera, mapWidth), isAnimated ? CAMERA_ANIMATION_MS : 0);
  } else if (isAnimated) {
    map.animateCamera(convertToGoogleCamera(camera), { duration: CAMERA_ANIMATION_MS });
  } else {
    map.setCamera(convertToGoogleCamera(camera));
  }
}

function useMapPadding(padding: MapViewProps['padding']): EdgePadding {
  const safeAreaInsets = useSafeAreaInsets();
  // Apple Maps adds the safe area to its padding.
  const implicitPadding = Platform.OS === 'ios' ? safeAreaInsets : { top: 0, bottom: 0 };

  return {
    top: Math.max(padding.top - implicitPadding.top, 0),
    bottom: Math.max(padding.bottom - implicitPadding.bottom, 0),
    left: 0,
    right: 0,
  };
}

/** Returns the `MapView` props that make it follow `camera` and `padding`. */
export function useMapCamera(props: MapViewProps): ComponentPropsWithRef<typeof MapView> {
  const { camera, padding, isCameraAnimated, onCameraChange } = props;
  const mapRef = useRef<MapView>(null);
  const cameraAtLastTouchRef = useRef<MapCamera | null>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const [mapWidth, setMapWidth] = useState(useWindowDimensions().width);
  const [initialProps] = useState(() =>
    Platform.OS === 'ios'
      ? { initialRegion: convertToRegion(camera, mapWidth) }
      : { initialCamera: convertToGoogleCamera(camera) },
  );
  const mapPadding = useMapPadding(padding);

  // A padding change cancels a running animation on Android. So the move waits one frame for the
  // padding of the same render, and repeats after a later change unless the user touched the map.
  useEffect(() => {
    const frameId = requestAnimationFrame(() => {
      if (isMapReady && mapRef.current !== null && cameraAtLastTouchRef.current !== camera) {
        moveCamera(mapRef.current, camera, mapWidth, isCameraAnimated);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [camera, isCameraAnimated, isMapReady, mapWidth, padding.top, padding.bottom]);

  async function reportCamera(region: Region): Promise<void> {
    // Android derives `region` from its corners, which is inexact at a low zoom.
    const googleCamera = Platform.OS === 'android' ? await mapRef.current?.getCamera() : undefined;
    onCameraChange?.({
      center: convertToCoordinates(googleCamera?.center ?? region),
      zoom: googleCamera?.zoom ?? getRegionZoom(region, mapWidth),
    });
  }

  return {
    ...initialProps,
    ref: mapRef,
    // Android applies the padding to a null map before `onMapReady`.
    mapPadding: isMapReady ? mapPadding : undefined,
    onMapReady: () => setIsMapReady(true),
    onLayout: ({ nativeEvent }) => setMapWidth(nativeEvent.layout.width),
    onTouchStart: () => {
      cameraAtLastTouchRef.current = camera;
    },
    onRegionChangeComplete: (region) => void reportCamera(region),
  };
}
