import type { ReactElement } from 'react';

import { WatchButton } from '../../features/watch/WatchButton';
import { WatchPage } from '../../features/watch/WatchPage';
import { WatchText } from '../../features/watch/WatchText';
import { useSignOut } from '../../hooks/session/useSession';
import { getErrorMessage } from '../../lib/errors';
import type { ScreenProps } from '../../navigation/routeParams';

export function WatchSignOutScreen({ navigation }: ScreenProps<'WatchSignOut'>): ReactElement {
  const signOut = useSignOut();

  return (
    <WatchPage
      title="Sign out?"
      description="You won't be able to find this watch."
      onBack={() => navigation.goBack()}
    >
      {signOut.error && <WatchText isWarning text={getErrorMessage(signOut.error)} />}
      <WatchButton
        isPrimary
        icon="log-out-outline"
        label="Sign out"
        isPending={signOut.isPending}
        onPress={() => signOut.mutate()}
      />
    </WatchPage>
  );
}
