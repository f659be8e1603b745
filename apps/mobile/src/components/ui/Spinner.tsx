import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '../../theme/tokens';
import { useTheme } from '../../theme/ThemeProvider';

export function Spinner({ color = 'link' }: { color?: ColorName }): ReactElement {
  const { colors } = useTheme();
  return <ActivityIndicator color={colors[color]} />;
}
