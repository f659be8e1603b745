import { useStore } from 'zustand';

import { useAppServices } from '../context/serviceContexts';
import type { ConnectionStatus } from '../services/connectionMonitor';

export function useConnectionStatus(): ConnectionStatus {
  return useStore(useAppServices().connection.store, ({ status }) => status);
}
