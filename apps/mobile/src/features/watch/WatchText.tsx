import type { ReactElement } from 'react';

import { Typography } from '../../components/ui/Typography';

interface WatchTextProps {
  text: string;
  isWarning?: boolean;
}

export function WatchText({ text, isWarning = false }: WatchTextProps): ReactElement {
  return (
    <Typography
      role={isWarning ? 'alert' : undefined}
      variant="caption"
      color={isWarning ? 'navyWarning' : 'navyText'}
      className="pb-0.5 text-center"
    >
      {text}
    </Typography>
  );
}
