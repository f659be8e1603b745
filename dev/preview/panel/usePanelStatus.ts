import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchPanelStatus, STREETS_PATH, type PanelStatus } from '../../panelApi';

const POLL_INTERVAL_MS = 400;

// Set by `npm run dev`.
const PANEL_URL = String(process.env.EXPO_PUBLIC_PANEL_URL);

export const STREETS_URL = PANEL_URL + STREETS_PATH;

export function usePanelStatus(): UseQueryResult<PanelStatus> {
  return useQuery({
    queryKey: ['panelStatus'],
    queryFn: () => fetchPanelStatus(PANEL_URL),
    refetchInterval: POLL_INTERVAL_MS,
    networkMode: 'always',
    retry: false,
  });
}
