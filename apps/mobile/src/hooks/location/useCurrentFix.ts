import type { LocationFix } from '@nearhand/core';
import { useStore } from 'zustand';

import { useViewer } from '../../context/serviceContexts';

export function useCurrentFix(): LocationFix | null {
  return useStore(useViewer().position.store, ({ currentFix }) => currentFix);
}
