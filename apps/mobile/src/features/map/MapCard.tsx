import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Viewport } from '../../lib/mapCamera';

interface MapCardProps {
  renderMap: (viewport: Viewport) => ReactElement;
}

/** A card that takes a screen's spare height and shows a map once its size is known. */
export function MapCard({ renderMap }: MapCardProps): ReactElement {
  const [viewport, setViewport] = useState<Viewport | null>(null);

  return (
    <View
      className="min-h-44 grow overflow-hidden rounded-card border border-divider bg-container-muted"
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && setViewport({ width: layout.width, height: layout.height })
      }
    >
      <View className="absolute inset-0">{viewport && renderMap(viewport)}</View>
    </View>
  );
}
