import { useMemo, useState, type ReactElement } from 'react';

import { DeviceDetail } from '../features/devices/DeviceDetail';
import { DeviceList } from '../features/devices/DeviceList';
import { GuestBar } from '../features/guest/GuestBar';
import { MapSheetLayout } from '../features/home/MapSheetLayout';
import { createDeviceTarget } from '../features/targets/target';
import { useResource } from '../hooks/useResource';

export function GuestHomeScreen(): ReactElement {
  const [selectedId, setSelectedId] = useState<string>();
  const devices = useResource('devices').data;
  const targets = useMemo(() => (devices ?? []).map(createDeviceTarget), [devices]);
  const device = devices?.find(({ id }) => id === selectedId);

  return (
    <MapSheetLayout
      listKey="Devices"
      targets={targets}
      selectedId={device?.id}
      onSelect={setSelectedId}
      bottomBar={!device && <GuestBar />}
    >
      {device ? (
        <DeviceDetail key={device.id} device={device} onClose={() => setSelectedId(undefined)} />
      ) : (
        <DeviceList onSelect={setSelectedId} />
      )}
    </MapSheetLayout>
  );
}
