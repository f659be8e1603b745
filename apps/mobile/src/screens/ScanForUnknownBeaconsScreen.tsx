import type { ReactElement } from 'react';

import { UnknownBeaconDiscovery } from '../features/alerts/UnknownBeaconDiscovery';
import { BluetoothScreen } from '../features/bluetooth/BluetoothScreen';

export function ScanForUnknownBeaconsScreen(): ReactElement {
  return (
    <BluetoothScreen
      title="Unknown tags"
      description="Tags near you that aren't yours or shared with you. In a busy place, most belong to people around you."
      reason="Nearhand uses Bluetooth to hear tags near you."
    >
      <UnknownBeaconDiscovery />
    </BluetoothScreen>
  );
}
