import type { ReactElement } from 'react';

import { StackScreen } from './StackScreen';
import { CenteredMessage } from './ui/CenteredMessage';

/** Replaces a screen whose subject was removed while it was open. */
export function UnavailableScreen({ title }: { title: string }): ReactElement {
  return (
    <StackScreen title={title}>
      <CenteredMessage
        icon="help"
        tone="neutral"
        title="No longer available"
        description="It was removed, or it's no longer shared with you."
      />
    </StackScreen>
  );
}
