import type { ReactElement } from 'react';

import { QueryFallback } from '../components/QueryFallback';
import { SheetRow } from '../components/SheetRow';
import { StackScreen } from '../components/StackScreen';
import { RowGroup } from '../components/ui/RowGroup';
import { usePlatform } from '../context/serviceContexts';
import { RenameDeviceSheet } from '../features/devices/RenameDeviceSheet';
import { ProtectionCard } from '../features/settings/ProtectionCard';
import { HistoryRow } from '../features/targets/HistoryRow';
import { DEVICE_ICONS } from '../features/targets/target';
import { useThisDevice } from '../hooks/devices/useThisDevice';
import { useResource } from '../hooks/useResource';

export function ThisDeviceScreen(): ReactElement {
  const { kind } = usePlatform().deviceInfo;
  const devicesQuery = useResource('devices');
  const device = useThisDevice();

  return (
    <StackScreen title={`This ${kind}`}>
      {device ? (
        <>
          <RowGroup>
            <SheetRow
              icon={DEVICE_ICONS[kind]}
              title="Name"
              subtitle={device.name}
              renderSheet={(closeSheet) => (
                <RenameDeviceSheet device={device} onClose={closeSheet} />
              )}
            />
            <HistoryRow type="device" id={device.id} />
          </RowGroup>
          <ProtectionCard device={device} />
        </>
      ) : (
        <QueryFallback queries={[devicesQuery]} />
      )}
    </StackScreen>
  );
}
