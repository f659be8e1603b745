/** The `kind` property of each feature in the street GeoJSON. */
export type StreetFeatureKind =
  'park' | 'water' | 'building' | 'path' | 'street' | 'mainRoad' | 'label';

/** By tile layer and feature class. */
const FEATURE_KINDS: Record<string, StreetFeatureKind> = {
  'landuse/park': 'park',
  'landuse/grass': 'park',
  'landuse/wood': 'park',
  'water/': 'water',
  'building/': 'building',
  'road/path': 'path',
  'road/track': 'path',
  'road/street': 'street',
  'road/street_limited': 'street',
  'road/link': 'street',
  'road/tertiary': 'mainRoad',
  'road/secondary': 'mainRoad',
  'road/primary': 'mainRoad',
  'road_label/tertiary': 'label',
  'road_label/secondary': 'label',
  'road_label/primary': 'label',
};

/** Returns undefined for a feature that the map does not draw. */
export function getFeatureKind(
  layerName: string,
  className: string,
): StreetFeatureKind | undefined {
  return FEATURE_KINDS[`${layerName}/${className}`];
}
