import type { ReactElement } from 'react';

import { useConnectionStatus } from '../hooks/useConnectionStatus';
import { getErrorMessage } from '../lib/errors';
import { CONNECTION_PROBLEMS } from './connectionProblems';
import { MessageView } from './ui/MessageView';
import { SkeletonRows } from './ui/SkeletonRows';

export interface QueryStatus {
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** What a data view shows while `queries` have no data: a skeleton, or the failure. */
export function QueryFallback({ queries }: { queries: QueryStatus[] }): ReactElement {
  const connectionStatus = useConnectionStatus();
  const error = queries.find((query) => query.error !== null)?.error;
  if (!error) {
    return <SkeletonRows />;
  }

  const action = {
    label: 'Try again',
    onPress: () => Promise.all(queries.map((query) => query.refetch())),
  };
  if (connectionStatus !== 'online') {
    return <MessageView {...CONNECTION_PROBLEMS[connectionStatus]} action={action} />;
  }
  return (
    <MessageView
      icon="alert-circle-outline"
      tone="danger"
      title="This didn't load"
      description={getErrorMessage(error)}
      action={action}
    />
  );
}
