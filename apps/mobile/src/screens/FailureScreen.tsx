import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CenteredMessage } from '../components/ui/CenteredMessage';

interface FailureScreenProps {
  description: string;
  onRetry: () => unknown;
}

/** Shown when the app as a whole cannot continue. It depends on no service. */
export function FailureScreen({ description, onRetry }: FailureScreenProps): ReactElement {
  return (
    <View className="flex-1 bg-background px-4">
      <CenteredMessage
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        description={description}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </View>
  );
}
