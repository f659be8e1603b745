import type { ReactElement } from 'react';

import { SheetTrigger } from '../../components/SheetTrigger';
import { useAlertedBeacons } from '../../hooks/bluetooth/useUnknownBeacons';
import { useAccountKeyStatus, useIsRecoveryKeyUnsaved } from '../../hooks/keys/useAccountKey';
import { useIncomingKeyRequests } from '../../hooks/keys/useKeyRequests';
import { useResource } from '../../hooks/useResource';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ApproveDeviceSheet } from '../keys/ApproveDeviceSheet';
import { SatelliteOffer } from '../satellite/SatelliteOffer';
import { ListBanner } from '../targets/ListBanner';

/** What needs the user's attention above the list of items, most urgent first. */
export function ItemBanners(): ReactElement {
  const navigation = useAppNavigation();
  const alertedBeacons = useAlertedBeacons();
  const keyRequests = useIncomingKeyRequests();
  const isLocked = useAccountKeyStatus() === 'locked';
  const hasItems = Boolean(useResource('items').data?.length);
  const isRecoveryKeyUnsaved = useIsRecoveryKeyUnsaved();

  return (
    <>
      {alertedBeacons.map(({ beaconId }) => (
        <ListBanner
          key={beaconId}
          icon="warning-outline"
          tone="warning"
          title="Unknown tag detected"
          subtitle="It has been travelling with you"
          onPress={() => navigation.navigate('UnknownBeacon', { beaconId })}
        />
      ))}
      {keyRequests.map((keyRequest) => (
        <SheetTrigger
          // A replaced request closes the sheet, so the user never approves a code that they did not compare.
          key={keyRequest.publicKey}
          renderTrigger={(openSheet) => (
            <ListBanner
              icon="key-outline"
              title={`Approve ${keyRequest.deviceName}?`}
              subtitle="It is asking to see your items"
              onPress={openSheet}
            />
          )}
          renderSheet={(closeSheet) => (
            <ApproveDeviceSheet keyRequest={keyRequest} onClose={closeSheet} />
          )}
        />
      ))}
      {isLocked && hasItems && (
        <ListBanner
          icon="lock-closed-outline"
          title="Unlock your items"
          subtitle="See their locations on this device"
          onPress={() => navigation.navigate('UnlockItems')}
        />
      )}
      {isRecoveryKeyUnsaved && (
        <ListBanner
          icon="key-outline"
          title="Save your recovery key"
          subtitle="In case you lose this device"
          onPress={() => navigation.navigate('RecoveryKey')}
        />
      )}
      <SatelliteOffer />
    </>
  );
}
