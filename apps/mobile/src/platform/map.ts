import type { Coordinates } from '@nearhand/core';
import type { ReactElement } from 'react';

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  /** Static content. Android draws it to a bitmap, again whenever `appearanceKey` changes. */
  content: ReactElement;
  appearanceKey: string;
  width: number;
  height: number;
  /** The point of `content` that lies on `coordinates`. */
  anchor: 'center' | 'bottom';
  zIndex: number;
  accessibilityLabel: string;
}

export interface MapCircle {
  id: string;
  center: Coordinates;
  radiusM: number;
  fillColor: string;
  strokeColor: string;
}

export interface MapPolyline {
  id: string;
  points: Coordinates[];
  color: string;
  width: number;
}

export interface MapCamera {
  /** The centre of the part of the map that `padding` leaves visible. */
  center: Coordinates;
  /** Web Mercator zoom: the world is `256 * 2 ** zoom` points wide. */
  zoom: number;
}

export interface MapViewProps {
  /** The map moves whenever this is a new object. Gestures move it freely in between. */
  camera: MapCamera;
  isCameraAnimated: boolean;
  /** Points that other views cover. The map's attribution stays above `bottom`. */
  padding: { top: number; bottom: number };
  colorScheme: 'light' | 'dark';
  /** A marker renders again only when its `coordinates` or its `appearanceKey` differ in value. */
  markers: MapMarker[];
  circles: MapCircle[];
  polylines: MapPolyline[];
  onMarkerPress?: (markerId: string) => void;
  onMapPress?: (coordinates: Coordinates) => void;
  /** Called after each movement ends. */
  onCameraChange?: (camera: MapCamera) => void;
  /** Called when the user drags the map. */
  onPan?: () => void;
}

export function areMarkersEqual(previous: MapMarker, next: MapMarker): boolean {
  return (
    previous.appearanceKey === next.appearanceKey &&
    previous.coordinates.lat === next.coordinates.lat &&
    previous.coordinates.lng === next.coordinates.lng
  );
}
