import type { ReactElement } from 'react';

import { DeviceDetail } from '../features/devices/DeviceDetail';
import { DeviceList } from '../features/devices/DeviceList';
import { SatelliteOffer } from '../features/satellite/SatelliteOffer';
import { useResource } from '../hooks/useResource';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useTabSelection } from '../navigation/useTabSelection';

export function DevicesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { selectedId, selectTarget, clearSelection } = useTabSelection();
  const device = useResource('devices').data?.find(({ id }) => id === selectedId);

  return device ? (
    <DeviceDetail key={device.id} device={device} onClose={clearSelection} />
  ) : (
    <DeviceList
      header={<SatelliteOffer />}
      onAddEarbuds={() => navigation.navigate('AddEarbuds')}
      onSelect={selectTarget}
    />
  );
}
