import type { ReactElement } from 'react';

import { Typography } from './Typography';

export function SectionLabel({ text }: { text: string }): ReactElement {
  return (
    <Typography
      role="heading"
      variant="sectionLabel"
      color="muted"
      className="px-1"
      numberOfLines={1}
      ellipsizeMode="middle"
    >
      {text}
    </Typography>
  );
}
