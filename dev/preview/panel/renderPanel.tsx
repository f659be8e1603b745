import './panel.css';
import './previewPage.css';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';

import { StreetsUrlContext } from '../map/streetsUrlContext';
import { createPanelSettingsStore } from './panelSettings';
import { PreviewPage } from './PreviewPage';
import { STREETS_URL } from './usePanelStatus';

export function renderPanel(): void {
  const phoneIndex = Number(new URLSearchParams(location.search).get('phone')) || 1;
  const settingsStore = createPanelSettingsStore(phoneIndex);
  const queryClient = new QueryClient();

  void loadAsync({ Inter_400Regular, Inter_500Medium });
  registerRootComponent(() => (
    <QueryClientProvider client={queryClient}>
      <StreetsUrlContext value={STREETS_URL}>
        <PreviewPage phoneIndex={phoneIndex} settingsStore={settingsStore} />
      </StreetsUrlContext>
    </QueryClientProvider>
  ));
}
