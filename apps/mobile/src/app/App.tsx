import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { ToastHost } from '../components/ui/ToastHost';
import { FailureScreen } from '../screens/FailureScreen';
import { FONT_FAMILIES } from '../theme/tokens';
import { AppProviders, type AppProps } from './AppProviders';
import { SessionRoot } from './SessionRoot';

const FONTS = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.medium]: Inter_500Medium,
  ...Ionicons.font,
};

export function App({ adapters, services }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);

  useEffect(() => {
    services.start().catch(adapters.crashReporter.reportError);
  }, [adapters, services]);

  function handleRenderError(error: unknown): void {
    adapters.crashReporter.reportError(error);
    adapters.screen.hideSplashScreen();
  }

  if (!areFontsLoaded && fontError === null) {
    return null;
  }

  return (
    <AppProviders adapters={adapters} services={services}>
      <StatusBar style="auto" />
      <ErrorBoundary
        onError={handleRenderError}
        fallbackRender={({ resetErrorBoundary }) => (
          <FailureScreen
            description="Nearhand couldn't show this screen. Your account and your data are safe."
            onRetry={resetErrorBoundary}
          />
        )}
      >
        <SessionRoot />
      </ErrorBoundary>
      <ToastHost />
    </AppProviders>
  );
}
