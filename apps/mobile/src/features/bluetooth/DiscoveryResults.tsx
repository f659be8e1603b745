import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CenteredMessage } from '../../components/ui/CenteredMessage';
import { RowGroup } from '../../components/ui/RowGroup';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { Spinner } from '../../components/ui/Spinner';
import { Typography } from '../../components/ui/Typography';

interface DiscoveryResultsProps {
  rows: ReactElement[];
  hasTimedOut: boolean;
  emptyTitle: string;
  emptyDescription: string;
}

/** The rows that a Bluetooth scan has found so far. The scan continues in every state. */
export function DiscoveryResults({
  rows,
  hasTimedOut,
  emptyTitle,
  emptyDescription,
}: DiscoveryResultsProps): ReactElement {
  if (rows.length === 0 && hasTimedOut) {
    return <CenteredMessage icon="bluetooth" title={emptyTitle} description={emptyDescription} />;
  }

  return (
    <>
      <View className="flex-row items-center gap-2.5 px-1">
        <Spinner />
        <Typography variant="detailMedium">Searching nearby</Typography>
      </View>
      {rows.length === 0 ? <SkeletonRows /> : <RowGroup>{rows}</RowGroup>}
    </>
  );
}
