import type { Item } from '@nearhand/core';
import { memo, type ReactElement } from 'react';

import { Row } from '../../components/ui/Row';
import { StatusBadge } from '../../components/ui/StatusBadge';
import { useItemLocation } from '../../hooks/items/useItemLocations';
import { useAccountKeyStatus } from '../../hooks/keys/useAccountKey';
import { DistanceLabel } from '../targets/DistanceLabel';
import { LocationLine } from '../targets/LocationLine';
import { SOURCE_LABELS } from '../targets/target';
import { TargetBadge } from '../targets/TargetBadge';
import { describeMissingLocation } from './itemStatus';

interface ItemRowProps {
  item: Item;
  onSelect: (itemId: string) => void;
}

export const ItemRow = memo(function ItemRow({ item, onSelect }: ItemRowProps): ReactElement {
  const location = useItemLocation(item.id);
  const keyStatus = useAccountKeyStatus();

  return (
    <Row
      isTitleTruncated
      title={item.name}
      leading={<TargetBadge symbol={{ type: 'item', emoji: item.emoji }} />}
      subtitle={
        location ? (
          <LocationLine location={location} sourceLabel={SOURCE_LABELS[location.source]} />
        ) : (
          describeMissingLocation(item, keyStatus)
        )
      }
      titleAccessory={
        item.lostMode ? (
          <StatusBadge label="Lost" tone="danger" />
        ) : (
          <DistanceLabel location={location} />
        )
      }
      onPress={() => onSelect(item.id)}
    />
  );
});
