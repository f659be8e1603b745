import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { showErrorToast } from '../components/ui/toasts';
import { ViewerServicesContext } from '../context/serviceContexts';
import type { ViewerServices } from '../services/serviceContext';

export function ViewerProvider({
  viewer,
  children,
}: PropsWithChildren<{ viewer: ViewerServices }>): ReactElement {
  useEffect(() => viewer.outbox.watchRefusals(showErrorToast), [viewer]);

  return (
    <ViewerServicesContext value={viewer}>
      <QueryClientProvider client={viewer.cache.queryClient}>{children}</QueryClientProvider>
    </ViewerServicesContext>
  );
}
