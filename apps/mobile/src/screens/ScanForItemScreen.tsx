import type { ReactElement } from 'react';

import { BluetoothScreen } from '../features/bluetooth/BluetoothScreen';
import { ItemDiscovery } from '../features/items/ItemDiscovery';

export function ScanForItemScreen(): ReactElement {
  return (
    <BluetoothScreen
      title="Search nearby"
      description="Hold the tag next to this phone and choose the nearest one."
      reason="Nearhand uses Bluetooth to hear your tag."
    >
      <ItemDiscovery />
    </BluetoothScreen>
  );
}
