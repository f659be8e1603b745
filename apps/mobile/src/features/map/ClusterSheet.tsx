import type { ReactElement } from 'react';

import { ModalSheet } from '../../components/ui/ModalSheet';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { LocationLine } from '../targets/LocationLine';
import type { LocatedTarget } from '../targets/target';
import { TargetBadge } from '../targets/TargetBadge';

interface ClusterSheetProps {
  targets: LocatedTarget[];
  onSelect: (targetId: string) => void;
  onClose: () => void;
}

/** Lists the targets of a cluster that no zoom level separates. */
export function ClusterSheet({ targets, onSelect, onClose }: ClusterSheetProps): ReactElement {
  function selectTarget(targetId: string): void {
    onClose();
    onSelect(targetId);
  }

  return (
    <ModalSheet title={`${targets.length} in this spot`} dismissLabel="Close" onClose={onClose}>
      <RowGroup>
        {targets.map(({ id, name, symbol, location }) => (
          <Row
            key={id}
            isTitleTruncated
            title={name}
            leading={<TargetBadge symbol={symbol} />}
            subtitle={<LocationLine location={location} />}
            onPress={() => selectTarget(id)}
          />
        ))}
      </RowGroup>
    </ModalSheet>
  );
}
