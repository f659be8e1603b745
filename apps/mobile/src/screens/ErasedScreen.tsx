import type { ReactElement } from 'react';

import { MessageScreen } from '../components/MessageScreen';

/** Shown from the removal of the data until the server has the acknowledgement. */
export function ErasedScreen(): ReactElement {
  return (
    <MessageScreen
      icon="trash-outline"
      tone="neutral"
      title="Erased"
      description="Nearhand's data was erased from this device by its owner."
    />
  );
}
