import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getErrorMessage } from '../../lib/errors';
import { Notice } from './Notice';

export function FailureNotice({ error }: { error: Error | null }): ReactElement | null {
  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(getErrorMessage(error));
    }
  }, [error]);

  return (
    error && <Notice tone="danger" icon="alert-circle-outline" text={getErrorMessage(error)} />
  );
}
