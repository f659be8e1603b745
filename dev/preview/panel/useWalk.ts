import { getBearingDeg, getDistanceM, offsetCoordinates, type Coordinates } from '@nearhand/core';
import { useEffect, useState } from 'react';

import { useControls } from '../phone/controlsContext';

const STEP_INTERVAL_MS = 250;
const MIN_STEP_M = 0.3;
const MAX_STEP_M = 8;
// Steps shorten on approach, so that the close-range finder has time to show each state.
const STEP_FRACTION = 0.1;

/** Returns a function that makes the phone walk to `destination` in a straight line. */
export function useWalk(): (destination: Coordinates) => void {
  const controls = useControls();
  const [destination, setDestination] = useState<Coordinates | null>(null);

  useEffect(() => {
    if (destination === null) {
      return undefined;
    }

    const timer = setInterval(() => {
      const position = controls.getState().position ?? destination;
      const distanceM = getDistanceM(position, destination);
      if (distanceM <= MIN_STEP_M) {
        setDestination(null);
        return;
      }

      const stepM = Math.min(MAX_STEP_M, Math.max(MIN_STEP_M, distanceM * STEP_FRACTION));
      const headingDeg = getBearingDeg(position, destination);
      controls.setState({ position: offsetCoordinates(position, stepM, headingDeg), headingDeg });
    }, STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [controls, destination]);

  return setDestination;
}
