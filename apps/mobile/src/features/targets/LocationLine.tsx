import { isLocationStale, type TargetLocation } from '@nearhand/core';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '../../components/ui/Typography';
import { useNowMs } from '../../context/ClockProvider';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { formatLocationAge, joinDetails } from '../../lib/format';

interface LocationLineProps extends PropsWithChildren {
  location: TargetLocation;
  sourceLabel?: string;
}

/** A row's second line. Only the label truncates, so the age is always readable. */
export function LocationLine({ location, sourceLabel, children }: LocationLineProps): ReactElement {
  const nowMs = useNowMs();
  const isTextLarge = useIsTextLarge();
  const label = isLocationStale(location.observedAt, nowMs) ? null : location.label;
  const details = joinDetails(formatLocationAge(location.observedAt, nowMs), sourceLabel);

  return (
    <View className={`flex-row items-center gap-x-1 ${isTextLarge || !label ? 'flex-wrap' : ''}`}>
      {label ? (
        <Typography variant="detail" color="muted" numberOfLines={1} className="shrink">
          {label}
        </Typography>
      ) : null}
      <Typography variant="detail" color="muted" className="max-w-full shrink-0">
        {label ? `· ${details}` : details}
      </Typography>
      {children}
    </View>
  );
}
