import { useMap } from '@vis.gl/react-maplibre';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { MapCamera, MapViewProps } from '../../../apps/mobile/src/platform/map';
import { convertToLngLat, ZOOM_OFFSET } from './mapConversion';

const CAMERA_DURATION_MS = 500;

type CameraControllerProps = Pick<
  MapViewProps,
  'camera' | 'isCameraAnimated' | 'padding' | 'onCameraChange'
>;

/** Keeps `camera` centred in the visible part of the map until the user moves the map. */
export function CameraController(props: CameraControllerProps): null {
  const { camera, isCameraAnimated, padding, onCameraChange } = props;
  const map = useMap().current;
  const hasMovedRef = useRef(false);
  const cameraAtLastGestureRef = useRef<MapCamera | null>(null);
  const centerOffsetY = (padding.top - padding.bottom) / 2;

  const reportCamera = useEffectEvent(() => {
    if (map !== undefined) {
      const { x, y } = map.project(map.getCenter());
      const { lat, lng } = map.unproject([x, y + centerOffsetY]);
      onCameraChange?.({ center: { lat, lng }, zoom: map.getZoom() + ZOOM_OFFSET });
    }
  });

  const recordGesture = useEffectEvent(() => {
    cameraAtLastGestureRef.current = camera;
  });

  const moveCamera = useEffectEvent(() => {
    if (cameraAtLastGestureRef.current === camera) {
      return;
    }

    map?.easeTo({
      center: convertToLngLat(camera.center),
      zoom: camera.zoom - ZOOM_OFFSET,
      offset: [0, centerOffsetY],
      duration: isCameraAnimated && hasMovedRef.current ? CAMERA_DURATION_MS : 0,
    });
    hasMovedRef.current = true;
  });

  useEffect(() => {
    const subscriptions = [
      map?.on('moveend', () => reportCamera()),
      map?.on('dragstart', () => recordGesture()),
      map?.on('wheel', () => recordGesture()),
    ];
    return () => subscriptions.forEach((subscription) => subscription?.unsubscribe());
  }, [map]);

  useEffect(() => moveCamera(), [camera, centerOffsetY]);

  return null;
}
