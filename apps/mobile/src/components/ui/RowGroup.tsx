import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { RowFrame } from './RowFrame';
import { SectionLabel } from './SectionLabel';
import { Typography } from './Typography';

interface RowGroupProps extends PropsWithChildren {
  title?: string;
  footnote?: string;
}

export function RowGroup({ title, footnote, children }: RowGroupProps): ReactElement {
  return (
    <View className="gap-2">
      {title !== undefined && <SectionLabel text={title} />}
      <RowFrame>{children}</RowFrame>
      {footnote !== undefined && (
        <Typography variant="detail" color="muted" className="px-1">
          {footnote}
        </Typography>
      )}
    </View>
  );
}
