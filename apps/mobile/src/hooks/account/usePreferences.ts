import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAccount } from '../../context/serviceContexts';
import type { Preferences } from '../../services/preferences';
import type { Mutation } from '../useRouteMutation';

export function usePreferences(): Preferences {
  return useStore(useAccount().preferences);
}

export function useSavePreferences(): Mutation<Partial<Preferences>> {
  return useMutation({ mutationFn: useAccount().preferences.saveState });
}
