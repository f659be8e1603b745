import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../components/ui/Avatar';
import { Glyph } from '../../components/ui/Glyph';
import { Icon } from '../../components/ui/Icon';
import { getInitials } from '../../lib/names';
import { DEVICE_ICONS, type TargetSymbol } from '../targets/target';
import { PIN_BORDER_WIDTH, PinShape } from './PinShape';

const FILL_CLASS_NAMES = {
  device: { current: 'bg-navy', stale: 'bg-stale-pin' },
  item: { current: 'bg-white', stale: 'bg-stale-item-pin' },
  person: { current: 'bg-white', stale: 'bg-stale-pin' },
};

interface TargetPinProps {
  symbol: TargetSymbol;
  diameter: number;
  isStale: boolean;
}

export function TargetPin({ symbol, diameter, isStale }: TargetPinProps): ReactElement {
  const size = diameter - 2 * PIN_BORDER_WIDTH;
  const fillClassName = FILL_CLASS_NAMES[symbol.type][isStale ? 'stale' : 'current'];

  return (
    <PinShape diameter={diameter}>
      <View
        className={`items-center justify-center rounded-full ${fillClassName}`}
        style={{ width: size, height: size }}
      >
        {symbol.type === 'device' && (
          <Icon name={DEVICE_ICONS[symbol.kind]} size={size * 0.5} color="white" />
        )}
        {symbol.type === 'item' && <Glyph text={symbol.emoji} size={size * 0.55} />}
        {symbol.type === 'person' && isStale && (
          <Glyph text={getInitials(symbol.displayName)} size={size * 0.4} />
        )}
        {symbol.type === 'person' && !isStale && (
          <Avatar displayName={symbol.displayName} size={size} />
        )}
      </View>
    </PinShape>
  );
}
