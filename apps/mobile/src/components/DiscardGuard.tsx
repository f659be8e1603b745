import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { getDiscardPrompt, ModalSheet } from './ui/ModalSheet';

/** Asks before the user leaves a screen with unsaved changes. */
export function DiscardGuard({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function cancelNavigation(): void {
    setBlockedAction(null);
  }

  return (
    blockedAction && (
      <ModalSheet
        {...getDiscardPrompt(() => navigation.dispatch(blockedAction), cancelNavigation)}
        onClose={cancelNavigation}
      />
    )
  );
}
