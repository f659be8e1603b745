import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ClockProvider } from '../context/ClockProvider';
import { AppServicesContext, PlatformContext } from '../context/serviceContexts';
import type { PlatformAdapters } from '../platform/platformAdapters';
import type { AppServices } from '../services/appServices';
import { createQueryClient } from '../services/cache/resourceCache';
import { MotionProvider } from '../theme/MotionProvider';
import { ThemeProvider } from '../theme/ThemeProvider';

export interface AppProps {
  adapters: PlatformAdapters;
  services: AppServices;
}

export function AppProviders({
  adapters,
  services,
  children,
}: PropsWithChildren<AppProps>): ReactElement {
  // Serves the sign-in mutations. Each session provides its own client below this one.
  const [signedOutQueryClient] = useState(createQueryClient);

  return (
    <GestureHandlerRootView>
      <PlatformContext value={adapters}>
        <AppServicesContext value={services}>
          <QueryClientProvider client={signedOutQueryClient}>
            <ThemeProvider>
              <MotionProvider>
                <ClockProvider>{children}</ClockProvider>
              </MotionProvider>
            </ThemeProvider>
          </QueryClientProvider>
        </AppServicesContext>
      </PlatformContext>
    </GestureHandlerRootView>
  );
}
