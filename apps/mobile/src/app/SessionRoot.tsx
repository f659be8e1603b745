import { useEffect, type ReactElement } from 'react';

import { AccountServicesContext, useAppServices, usePlatform } from '../context/serviceContexts';
import { useGuest, useSessionState } from '../hooks/session/useSession';
import { SignedOutNavigator } from '../navigation/SignedOutNavigator';
import { FailureScreen } from '../screens/FailureScreen';
import { WatchSignInScreen } from '../screens/watch/WatchSignInScreen';
import { AccountRoot } from './AccountRoot';
import { GuestRoot } from './GuestRoot';
import { ViewerProvider } from './ViewerProvider';

export function SessionRoot(): ReactElement | null {
  const { deviceInfo, screen } = usePlatform();
  const services = useAppServices();
  const session = useSessionState();
  const guest = useGuest();
  const isLoading = session.status === 'notStarted' || session.status === 'loading';

  useEffect(() => {
    if (!isLoading) {
      screen.hideSplashScreen();
    }
  }, [isLoading, screen]);

  switch (session.status) {
    case 'notStarted':
    case 'loading':
      return null;
    case 'storageUnavailable':
      return (
        <FailureScreen
          description="Nearhand can't read its data on this device right now. Nothing is lost."
          onRetry={services.start}
        />
      );
    case 'signedOut':
      if (guest) {
        return <GuestRoot guest={guest} />;
      }
      return deviceInfo.kind === 'watch' ? <WatchSignInScreen /> : <SignedOutNavigator />;
    case 'signedIn':
      return (
        <AccountServicesContext value={session.account}>
          <ViewerProvider viewer={session.account}>
            <AccountRoot />
          </ViewerProvider>
        </AccountServicesContext>
      );
  }
}
