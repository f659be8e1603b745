import type { ReactElement } from 'react';

import { usePlatform } from '../../context/serviceContexts';
import type { MapViewProps } from '../../platform/map';
import { useIsMotionReduced } from '../../theme/MotionProvider';
import { useTheme } from '../../theme/ThemeProvider';

const NO_PADDING = { top: 0, bottom: 0 };

type ThemedMapProps = Pick<MapViewProps, 'camera' | 'markers'> & Partial<MapViewProps>;

/** The platform's map, following the colour scheme and Reduce Motion. */
export function ThemedMap(mapProps: ThemedMapProps): ReactElement {
  const { MapView } = usePlatform();
  const { colorScheme } = useTheme();
  const isMotionReduced = useIsMotionReduced();

  return (
    <MapView
      colorScheme={colorScheme}
      isCameraAnimated={!isMotionReduced}
      padding={NO_PADDING}
      circles={[]}
      polylines={[]}
      {...mapProps}
    />
  );
}
