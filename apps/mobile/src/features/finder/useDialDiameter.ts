import { useWindowDimensions } from 'react-native';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';

const MAX_DIAMETER = 334;

export function useDialDiameter(): number {
  const { width, height } = useWindowDimensions();
  const heightFraction = useIsShortScreen() ? 0.32 : 0.395;
  return Math.min(MAX_DIAMETER, width * 0.86, height * heightFraction);
}
