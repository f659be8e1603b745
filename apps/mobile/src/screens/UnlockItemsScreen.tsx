import { useEffect, type ReactElement } from 'react';

import { showToast } from '../components/ui/toasts';
import { UnlockOptions } from '../features/keys/UnlockOptions';
import { useAccountKeyStatus } from '../hooks/keys/useAccountKey';
import type { ScreenProps } from '../navigation/routeParams';

export function UnlockItemsScreen({ navigation }: ScreenProps<'UnlockItems'>): ReactElement {
  const isUnlocked = useAccountKeyStatus() === 'unlocked';

  useEffect(() => {
    if (isUnlocked) {
      showToast('Your items are unlocked');
      navigation.goBack();
    }
  }, [isUnlocked, navigation]);

  return <UnlockOptions />;
}
