import type { ReactElement } from 'react';

import { DestructiveRow } from '../components/DestructiveRow';
import { QueryFallback } from '../components/QueryFallback';
import { StackScreen } from '../components/StackScreen';
import { Button } from '../components/ui/Button';
import { RowGroup } from '../components/ui/RowGroup';
import { UnavailableScreen } from '../components/UnavailableScreen';
import { HistoryViewer } from '../features/history/HistoryViewer';
import { useTargets } from '../features/targets/useTargets';
import { useDeleteHistory, useHistory } from '../hooks/location/useHistory';
import { joinDetails } from '../lib/format';
import type { ScreenProps } from '../navigation/routeParams';

export function HistoryScreen({ route: { params } }: ScreenProps<'History'>): ReactElement {
  const target = useTargets(params.type).find(({ id }) => id === params.id);
  const query = useHistory(params);
  const deleteHistory = useDeleteHistory();
  if (!target) {
    return <UnavailableScreen title="History" />;
  }

  const hasTrail = query.data !== undefined && query.data.length > 1;
  return (
    <StackScreen
      title="History"
      description={
        hasTrail ? joinDetails(target.name, 'Last 7 days', 'Visible only to you') : undefined
      }
    >
      {query.data ? (
        <HistoryViewer target={target} locations={query.data} isLoading={query.isFetching} />
      ) : (
        <QueryFallback queries={[query]} />
      )}
      {query.isFetchNextPageError && (
        <Button
          variant="secondary"
          icon="refresh"
          label="Earlier places didn't load. Try again"
          onPress={() => query.fetchNextPage()}
        />
      )}
      {hasTrail && (
        <RowGroup>
          <DestructiveRow
            icon="trash-outline"
            title="Delete history"
            confirmation={{
              title: 'Delete this history?',
              description: `Only the latest location of ${target.name} is kept. This can't be undone.`,
              confirmLabel: 'Delete history',
              mutation: deleteHistory,
              variables: params,
            }}
          />
        </RowGroup>
      )}
    </StackScreen>
  );
}
