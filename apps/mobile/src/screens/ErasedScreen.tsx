import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CenteredMessage } from '../components/ui/CenteredMessage';

/** Shown from the removal of the data until the server has the acknowledgement. */
export function ErasedScreen(): ReactElement {
  return (
    <View className="flex-1 bg-background px-4">
      <CenteredMessage
        icon="trash-outline"
        tone="neutral"
        title="Erased"
        description="Nearhand's data was erased from this device by its owner."
      />
    </View>
  );
}
