import { getBearingDeg, getDistanceM, offsetCoordinates, type Coordinates } from '@nearhand/core';

/** Returns positions from the first of `waypoints` to the last, at most `stepM` apart. */
export function interpolatePath(waypoints: Coordinates[], stepM: number): Coordinates[] {
  return waypoints.flatMap((to, index) => {
    const from = waypoints[index - 1] ?? to;
    const distanceM = getDistanceM(from, to);
    const stepCount = Math.ceil(distanceM / stepM);
    const positions = Array.from({ length: stepCount - 1 }, (_value, stepIndex) =>
      offsetCoordinates(from, (distanceM * (stepIndex + 1)) / stepCount, getBearingDeg(from, to)),
    );

    return [...positions, to];
  });
}

/** Returns the steps along `waypoints` and back, with `pauseStepCount` repeats after each leg. */
export function createRoundTrip(
  waypoints: Coordinates[],
  stepM: number,
  pauseStepCount: number,
): Coordinates[] {
  const outwardLeg = interpolatePath(waypoints, stepM);

  return [outwardLeg, outwardLeg.toReversed()].flatMap((leg) => [
    ...leg,
    ...Array.from({ length: pauseStepCount }, () => leg.slice(-1)).flat(),
  ]);
}
