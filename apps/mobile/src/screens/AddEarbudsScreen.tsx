import type { ReactElement } from 'react';

import { BluetoothScreen } from '../features/bluetooth/BluetoothScreen';
import { EarbudsDiscovery } from '../features/devices/EarbudsDiscovery';

export function AddEarbudsScreen(): ReactElement {
  return (
    <BluetoothScreen
      title="Add earbuds"
      description="Choose your earbuds, and Nearhand remembers where you last had them."
      reason="Nearhand uses Bluetooth to notice when your earbuds are with you."
    >
      <EarbudsDiscovery />
    </BluetoothScreen>
  );
}
