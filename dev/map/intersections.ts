import type { Coordinates } from '@nearhand/core';

import { DEFAULT_POSITION } from '../fakes/fakePhoneState';

export const MAP_CENTER: Coordinates = { lat: 37.7664, lng: -122.4481 };

/** Street corners on the preview's map. Two with a street in common are joined by that street. */
export const INTERSECTIONS = {
  fellCole: { lat: 37.77237, lng: -122.4508 },
  fellMasonic: { lat: 37.77299, lng: -122.44592 },
  fellBaker: { lat: 37.77364, lng: -122.44094 },
  oakCole: { lat: 37.77147, lng: -122.45062 },
  oakClayton: { lat: 37.77168, lng: -122.44897 },
  oakMasonic: { lat: 37.77209, lng: -122.44574 },
  pageCole: { lat: 37.77053, lng: -122.45043 },
  pageMasonic: { lat: 37.77115, lng: -122.44555 },
  haightStanyan: { lat: 37.76917, lng: -122.45355 },
  haightCole: DEFAULT_POSITION,
  haightClayton: { lat: 37.76981, lng: -122.4486 },
  haightMasonic: { lat: 37.77022, lng: -122.44536 },
  haightCentral: { lat: 37.77044, lng: -122.44366 },
  haightDivisadero: { lat: 37.77128, lng: -122.43702 },
  wallerMasonic: { lat: 37.76929, lng: -122.44514 },
  wallerCentral: { lat: 37.7695, lng: -122.44347 },
  frederickStanyan: { lat: 37.76638, lng: -122.45298 },
  frederickClayton: { lat: 37.76701, lng: -122.44803 },
} satisfies Record<string, Coordinates>;
