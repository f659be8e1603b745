import { useNavigationState, useRoute } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';

/** Mounts only the active tab, since the sheet follows the scroll position of exactly one list. */
export function FocusedTab({ children }: PropsWithChildren): ReactNode {
  const { key } = useRoute();
  const isActive = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  return isActive ? children : null;
}
