import type { Item } from '@nearhand/core';
import type { ReactElement } from 'react';

import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { useNowMs } from '../../context/ClockProvider';
import { useAccount } from '../../context/serviceContexts';
import { useNearbyPeripheralId } from '../../hooks/bluetooth/useBluetooth';
import { useItemLocation } from '../../hooks/items/useItemLocations';
import { useAccountKeyStatus } from '../../hooks/keys/useAccountKey';
import { useCurrentFix } from '../../hooks/location/useCurrentFix';
import { formatAddress, joinDetails } from '../../lib/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CommandProgress } from '../commands/CommandProgress';
import { getCompassDisabledReason } from '../finder/compassState';
import { DirectionsTile } from '../targets/DirectionsTile';
import { FoundAlertRow } from '../targets/FoundAlertRow';
import { getLocationStatistics, UNKNOWN_VALUE } from '../targets/locationSummary';
import { PeripheralSoundTile } from '../targets/PeripheralSoundTile';
import { SOURCE_LABELS } from '../targets/target';
import { TargetDetail } from '../targets/TargetDetail';
import { FindItemTile } from './FindItemTile';
import { describeMissingLocation, describeSharing } from './itemStatus';
import { OwnedItemRows } from './OwnedItemRows';
import { SharedItemRows } from './SharedItemRows';

interface ItemDetailProps {
  item: Item;
  onClose: () => void;
}

export function ItemDetail({ item, onClose }: ItemDetailProps): ReactElement {
  const navigation = useAppNavigation();
  const nowMs = useNowMs();
  const currentFix = useCurrentFix();
  const location = useItemLocation(item.id);
  const keyStatus = useAccountKeyStatus();
  const peripheralId = useNearbyPeripheralId(item.beaconId);
  const RoleRows = useAccount().userId === item.ownerId ? OwnedItemRows : SharedItemRows;

  const address = location ? formatAddress(location) : describeMissingLocation(item, keyStatus);
  const source = location ? SOURCE_LABELS[location.source] : UNKNOWN_VALUE;
  const compassDisabledReason = getCompassDisabledReason(location, currentFix);

  return (
    <TargetDetail
      title={item.name}
      subtitle={joinDetails(address, describeSharing(item), item.lostMode && 'Lost')}
      statistics={[
        ...getLocationStatistics(location, currentFix, nowMs),
        { label: 'Source', value: source },
      ]}
      tiles={
        <>
          <DirectionsTile location={location} />
          <PeripheralSoundTile targetId={item.id} peripheralId={peripheralId} />
          <FindItemTile item={item} />
        </>
      }
      onClose={onClose}
    >
      <CommandProgress targetId={item.id} />
      <RowGroup>
        <RoleRows item={item}>
          <FoundAlertRow target={item} />
          <Row
            icon="arrow-up-circle-outline"
            title="Point the way"
            subtitle={compassDisabledReason ?? 'On foot'}
            isDisabled={compassDisabledReason !== null}
            onPress={() => navigation.navigate('Compass', { type: 'item', id: item.id })}
          />
        </RoleRows>
      </RowGroup>
    </TargetDetail>
  );
}
