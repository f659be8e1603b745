import fc from 'fast-check';

import { fitCamera, isPointVisible, WORLD_CAMERA } from '../mapCamera';

const VIEWPORT = { width: 390, height: 400 };
const MAX_ZOOM = 16;

it('shows the world without points', () => {
  expect(fitCamera([], VIEWPORT, MAX_ZOOM)).toBe(WORLD_CAMERA);
});

it('centres a single point at the maximum zoom', () => {
  expect(fitCamera([{ lat: 10, lng: 20 }], VIEWPORT, MAX_ZOOM)).toEqual({
    center: { lat: expect.closeTo(10), lng: expect.closeTo(20) },
    zoom: MAX_ZOOM,
  });
});

it('fits points across the antimeridian', () => {
  const { center } = fitCamera(
    [
      { lat: -17, lng: 179 },
      { lat: -17, lng: -177 },
    ],
    VIEWPORT,
    MAX_ZOOM,
  );

  expect(center.lng).toBeCloseTo(-179);
});

it.each([0, -40])('has a zoom for a viewport height of %i', (height) => {
  expect(fitCamera([{ lat: 10, lng: 20 }], { ...VIEWPORT, height }, MAX_ZOOM).zoom).toBe(MAX_ZOOM);
});

it('shows every point that it fits', () => {
  const pointArbitrary = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  const viewportWithTolerance = { width: VIEWPORT.width + 1, height: VIEWPORT.height + 1 };

  const property = fc.property(fc.array(pointArbitrary, { minLength: 1 }), (points) => {
    const camera = fitCamera(points, VIEWPORT, MAX_ZOOM);

    expect(points.filter((point) => !isPointVisible(point, camera, viewportWithTolerance))).toEqual(
      [],
    );
  });

  fc.assert(property, { seed: 20260302, numRuns: 500 });
});
