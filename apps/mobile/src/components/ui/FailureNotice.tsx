import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorMessage } from '../../lib/errors';
import { Notice } from './Notice';

export function FailureNotice({ error }: { error: Error | null }): ReactElement | null {
  const message = error ? getErrorMessage(error) : undefined;
  useAnnouncement(message);

  return message === undefined ? null : (
    <Notice tone="danger" icon="alert-circle-outline" text={message} />
  );
}
