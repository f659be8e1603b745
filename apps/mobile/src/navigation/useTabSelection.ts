import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useCallback } from 'react';

import type { TabParams } from './routeParams';

interface TabSelection {
  selectedId: string | undefined;
  selectTarget: (targetId: string) => void;
  clearSelection: () => void;
}

/** The target whose detail the calling tab shows. */
export function useTabSelection(): TabSelection {
  const navigation = useNavigation<NavigationProp<TabParams>>();

  return {
    selectedId: useRoute<RouteProp<TabParams>>().params?.targetId,
    selectTarget: useCallback(
      (targetId: string) => navigation.setParams({ targetId }),
      [navigation],
    ),
    clearSelection: useCallback(() => navigation.setParams({ targetId: undefined }), [navigation]),
  };
}
