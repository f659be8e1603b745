import { useEffect, useState } from 'react';

import { usePlatform } from '../../context/serviceContexts';

/** Returns degrees clockwise from true north, or null without a usable compass. */
export function useHeadingDeg(): number | null {
  const { location } = usePlatform();
  const [headingDeg, setHeadingDeg] = useState<number | null>(null);

  useEffect(() => location.watchHeading(setHeadingDeg), [location]);

  return headingDeg;
}
