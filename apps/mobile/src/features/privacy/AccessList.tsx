import type {
  Device,
  FamilyGroup,
  Geofence,
  Item,
  OutgoingItemShare,
  Person,
} from '@nearhand/core';
import type { ReactElement } from 'react';

import { RevocableRow } from '../../components/RevocableRow';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { useAccount } from '../../context/serviceContexts';
import { formatAddress } from '../../lib/format';
import { listSignedInDevices } from '../devices/deviceSections';
import { useRemoveDeviceConfirmation } from '../devices/useRemoveDeviceConfirmation';
import { GeofenceRow } from '../geofences/GeofenceRow';
import { ItemShareRow } from '../items/ItemShareRow';
import { DEVICE_ICONS } from '../targets/target';
import { FamilyAccessGroup } from './FamilyAccessGroup';
import { ViewerRow } from './ViewerRow';

interface AccessListProps {
  people: Person[];
  family: FamilyGroup | null;
  geofences: Geofence[];
  itemShares: OutgoingItemShare[];
  items: Item[];
  devices: Device[];
}

/** Every way in which the user's location can reach someone, each with a way to end it. */
export function AccessList({
  people,
  family,
  geofences,
  itemShares,
  items,
  devices,
}: AccessListProps): ReactElement {
  const { userId, deviceId } = useAccount();
  const getRemoveConfirmation = useRemoveDeviceConfirmation();
  const viewers = people.filter(({ outgoingShare }) => outgoingShare !== null);
  const geofencesOnUser = geofences.filter(({ subjectId }) => subjectId === userId);
  const signedInDevices = listSignedInDevices(devices, userId);

  return (
    <>
      {viewers.length > 0 && (
        <RowGroup title="People">
          {viewers.map((person) => (
            <ViewerRow key={person.userId} person={person} />
          ))}
        </RowGroup>
      )}
      {family && <FamilyAccessGroup family={family} />}
      {geofencesOnUser.length > 0 && (
        <RowGroup title="Alerts about you">
          {geofencesOnUser.map((geofence) => (
            <GeofenceRow
              key={geofence.id}
              geofence={geofence}
              title={geofence.watcherName}
              subtitle={`When you ${geofence.trigger === 'arrive' ? 'arrive at' : 'leave'} ${geofence.name ?? formatAddress(geofence)}`}
            />
          ))}
        </RowGroup>
      )}
      {itemShares.length > 0 && (
        <RowGroup title="Items you share">
          {itemShares.map((share) => (
            <ItemShareRow
              key={share.id}
              share={share}
              itemName={items.find(({ id }) => id === share.itemId)?.name ?? 'this item'}
            />
          ))}
        </RowGroup>
      )}
      <RowGroup title="Signed in to your account">
        {signedInDevices.map((device) => {
          const rowProps = { icon: DEVICE_ICONS[device.kind], title: device.name };
          return device.id === deviceId ? (
            <Row key={device.id} {...rowProps} isTitleTruncated subtitle={`This ${device.kind}`} />
          ) : (
            <RevocableRow
              key={device.id}
              {...rowProps}
              actionLabel="Remove"
              confirmation={getRemoveConfirmation(device)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
