import type { ReactElement } from 'react';

import { useNowMs } from '../../context/ClockProvider';
import { summarizeLocation } from '../../features/targets/locationSummary';
import { WatchDeviceSoundButton } from '../../features/watch/WatchDeviceSoundButton';
import { WatchDirectionsButton } from '../../features/watch/WatchDirectionsButton';
import { WatchItemPage } from '../../features/watch/WatchItemPage';
import { WatchPage } from '../../features/watch/WatchPage';
import { useWatchList } from '../../hooks/watch/useWatchList';
import { joinDetails } from '../../lib/format';
import type { ScreenProps } from '../../navigation/routeParams';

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
  if (entry.type === 'item') {
    return <WatchItemPage item={entry} onBack={() => navigation.goBack()} />;
  }

  const description = joinDetails(
    summarizeLocation(entry.location, nowMs),
    entry.type === 'device' && entry.battery !== null && `${entry.battery}%`,
  );

  return (
    <WatchPage title={entry.name} description={description} onBack={() => navigation.goBack()}>
      {entry.type === 'device' && entry.kind !== 'earbuds' && (
        <WatchDeviceSoundButton device={entry} />
      )}
      {entry.location && <WatchDirectionsButton location={entry.location} />}
    </WatchPage>
  );
}
