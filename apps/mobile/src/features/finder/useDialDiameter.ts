import { useWindowDimensions } from 'react-native';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';

export const MAX_DIAL_DIAMETER = 334;

export function useDialDiameter(): number {
  const { width, height } = useWindowDimensions();
  const heightFraction = useIsShortScreen() ? 0.32 : 0.395;
  return Math.min(MAX_DIAL_DIAMETER, width * 0.86, height * heightFraction);
}
