import type { ReactElement } from 'react';

import { useNowMs } from '../../context/ClockProvider';
import { summarizeLocation } from '../../features/targets/locationSummary';
import { SOURCE_LABELS } from '../../features/targets/target';
import { WatchDeviceSoundButton } from '../../features/watch/WatchDeviceSoundButton';
import { WatchDirectionsButton } from '../../features/watch/WatchDirectionsButton';
import { WatchItemSoundButton } from '../../features/watch/WatchItemSoundButton';
import { WatchPage } from '../../features/watch/WatchPage';
import { WatchText } from '../../features/watch/WatchText';
import { useWatchList, type WatchEntry } from '../../hooks/watch/useWatchList';
import { joinDetails } from '../../lib/format';
import type { ScreenProps } from '../../navigation/routeParams';

function describeEntry(entry: WatchEntry, nowMs: number): string {
  if (entry.type === 'item') {
    return joinDetails(
      summarizeLocation(entry.lastReport, nowMs),
      entry.lastReport && SOURCE_LABELS[entry.lastReport.source],
    );
  }
  return joinDetails(
    summarizeLocation(entry.location, nowMs),
    entry.type === 'device' && entry.battery !== null && `${entry.battery}%`,
  );
}

export function WatchDetailScreen({ navigation, route }: ScreenProps<'WatchDetail'>): ReactElement {
  const nowMs = useNowMs();
  const entry = useWatchList(route.params.type).data?.find(({ id }) => id === route.params.id);
  if (!entry) {
    return (
      <WatchPage
        title="Not available"
        description="It was removed, or it's no longer shared with you."
        onBack={() => navigation.goBack()}
      />
    );
  }

  return (
    <WatchPage
      title={entry.name}
      description={describeEntry(entry, nowMs)}
      onBack={() => navigation.goBack()}
    >
      {entry.type === 'device' && entry.kind !== 'earbuds' && (
        <WatchDeviceSoundButton device={entry} />
      )}
      {entry.type !== 'item' && entry.location && (
        <WatchDirectionsButton location={entry.location} />
      )}
      {entry.type === 'item' && (
        <>
          <WatchItemSoundButton item={entry} />
          <WatchText text="See where it is on your phone." />
        </>
      )}
    </WatchPage>
  );
}
