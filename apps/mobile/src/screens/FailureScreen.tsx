import type { ReactElement } from 'react';

import { MessageScreen } from '../components/MessageScreen';

interface FailureScreenProps {
  description: string;
  onRetry: () => unknown;
}

/** Shown when the app as a whole cannot continue. */
export function FailureScreen({ description, onRetry }: FailureScreenProps): ReactElement {
  return (
    <MessageScreen
      icon="alert-circle-outline"
      tone="danger"
      title="Something went wrong"
      description={description}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
