import type { ReactElement } from 'react';

import { Avatar } from '../../components/ui/Avatar';
import { Glyph } from '../../components/ui/Glyph';
import { useNowMs } from '../../context/ClockProvider';
import type { WatchEntry } from '../../hooks/watch/useWatchList';
import { formatLocationAge } from '../../lib/format';
import { DEVICE_ICONS } from '../targets/target';
import { WatchButton } from './WatchButton';

interface WatchEntryButtonProps {
  entry: WatchEntry;
  onPress: () => void;
}

export function WatchEntryButton({ entry, onPress }: WatchEntryButtonProps): ReactElement {
  const nowMs = useNowMs();
  const observation = entry.type === 'item' ? entry.lastReport : entry.location;
  const buttonProps = {
    label: entry.name,
    hint: observation ? formatLocationAge(observation.observedAt, nowMs) : 'No location',
    onPress,
  };

  switch (entry.type) {
    case 'device':
      return <WatchButton {...buttonProps} icon={DEVICE_ICONS[entry.kind]} />;
    case 'item':
      return <WatchButton {...buttonProps} leading={<Glyph text={entry.emoji} size={18} />} />;
    case 'person':
      return (
        <WatchButton {...buttonProps} leading={<Avatar displayName={entry.name} size={28} />} />
      );
  }
}
