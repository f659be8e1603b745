import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../components/ui/Avatar';
import { Glyph } from '../../components/ui/Glyph';
import { IconBadge } from '../../components/ui/IconBadge';
import { DEVICE_ICONS, type TargetSymbol } from './target';

export function TargetBadge({ symbol }: { symbol: TargetSymbol }): ReactElement {
  switch (symbol.type) {
    case 'device':
      return <IconBadge icon={DEVICE_ICONS[symbol.kind]} />;
    case 'person':
      return <Avatar displayName={symbol.displayName} />;
    case 'item':
      return (
        <View className="h-10 w-10 items-center justify-center rounded-control bg-badge">
          <Glyph text={symbol.emoji} size={20} />
        </View>
      );
  }
}
