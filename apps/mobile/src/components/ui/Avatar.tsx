import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getInitials } from '../../lib/names';
import { AVATAR_COLORS } from '../../theme/tokens';
import { Glyph } from './Glyph';

interface AvatarProps {
  displayName: string;
  size?: number;
}

function getAvatarColor(displayName: string): string | undefined {
  const checksum = [...displayName].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}

export function Avatar({ displayName, size = 40 }: AvatarProps): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: getAvatarColor(displayName) }}
    >
      <Glyph text={getInitials(displayName)} size={size * 0.4} />
    </View>
  );
}
