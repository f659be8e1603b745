import type { MapStyleElement } from 'react-native-maps';

type MapPalette = Record<'land' | 'building' | 'park' | 'water' | 'road' | 'label', string>;

function createMapStyle(palette: MapPalette): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: palette.land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: palette.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: palette.land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: palette.park }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: palette.water }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: palette.road }] },
    {
      featureType: 'landscape.man_made',
      elementType: 'geometry.stroke',
      stylers: [{ color: palette.building }],
    },
  ];
}

export const GOOGLE_MAP_STYLES = {
  light: createMapStyle({
    land: '#EDF1F7',
    building: '#D3DBE9',
    park: '#CFE8D1',
    water: '#BBD6F5',
    road: '#FFFFFF',
    label: '#636E82',
  }),
  dark: createMapStyle({
    land: '#141C2E',
    building: '#232F47',
    park: '#15302D',
    water: '#0B1220',
    road: '#2E3B57',
    label: '#9AA3B2',
  }),
};
