import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

interface RowFrameProps extends PropsWithChildren {
  isFirst?: boolean;
  isLast?: boolean;
}

/** The hairline card around rows. In a long list each row has its own segment of it. */
export function RowFrame({ isFirst = true, isLast = true, children }: RowFrameProps): ReactElement {
  const topClassName = isFirst ? 'rounded-t-card border-t' : '';
  const bottomClassName = isLast ? 'rounded-b-card border-b' : '';

  return (
    <View
      className={`overflow-hidden border-x border-divider bg-container ${topClassName} ${bottomClassName}`}
    >
      {/* Every row draws a divider above itself. The negative margin clips the first. */}
      <View className={isFirst ? '-mt-px' : ''}>{children}</View>
    </View>
  );
}
