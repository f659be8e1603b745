import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from './Typography';

interface TitleBlockProps {
  title: string;
  description?: string;
}

export function TitleBlock({ title, description }: TitleBlockProps): ReactElement {
  return (
    <View className="gap-1">
      <Typography role="heading" variant="title">
        {title}
      </Typography>
      {description !== undefined && (
        <Typography variant="detail" color="muted">
          {description}
        </Typography>
      )}
    </View>
  );
}
