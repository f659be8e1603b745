import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '../../components/ui/Typography';

interface FinderCaptionProps {
  title: string;
  /** Makes `title` a measurement. */
  unit?: string;
  description: string;
}

/** Has a fixed minimum height, so that the dial stays still when the state changes. */
export function FinderCaption({ title, unit, description }: FinderCaptionProps): ReactElement {
  return (
    <View className="min-h-[132px] items-center gap-1.5">
      <View className="min-h-16 justify-end">
        <Typography
          role="heading"
          variant={unit ? 'measurement' : 'display'}
          color="white"
          className="text-center"
        >
          {title}
          {unit !== undefined && (
            <Typography variant="display" color="navyCaption">{` ${unit}`}</Typography>
          )}
        </Typography>
      </View>
      <Typography color="navyText" className="text-center">
        {description}
      </Typography>
    </View>
  );
}
