import type { ReactElement } from 'react';

import type { SatelliteLink } from '../../../apps/mobile/src/platform/satellite';
import type { NetworkCondition } from '../../fakes/fakePhoneState';
import { useControls, usePhoneState } from '../phone/controlsContext';
import { PanelSection } from './PanelSection';
import { SelectRow, type SelectOptions } from './SelectRow';
import { SwitchRow } from './SwitchRow';

const SATELLITE_AZIMUTH_DEG = 50;

const OUTAGE_OPTIONS: SelectOptions<NetworkCondition> = [
  ['airplaneMode', 'Airplane mode'],
  ['serverUnreachable', 'Server unreachable'],
  ['socketOutage', 'Socket outage'],
];

const SATELLITE_OPTIONS: SelectOptions<SatelliteLink['status']> = [
  ['searching', 'Searching'],
  ['aligning', 'Aligning'],
  ['connected', 'Connected'],
];

export function ConnectionsSection(): ReactElement {
  const { setState } = useControls();
  const { network, isBluetoothOn, satelliteLink } = usePhoneState();

  function setSatelliteStatus(status: SatelliteLink['status']): void {
    setState({
      satelliteLink:
        status === 'aligning' ? { status, azimuthDeg: SATELLITE_AZIMUTH_DEG } : { status },
    });
  }

  return (
    <PanelSection title="Connections" isInitiallyOpen>
      {OUTAGE_OPTIONS.map(([condition, label]) => (
        <SwitchRow
          key={condition}
          label={label}
          isOn={network === condition}
          onChange={(isOn) => setState({ network: isOn ? condition : 'online' })}
        />
      ))}
      <SwitchRow
        label="Bluetooth"
        isOn={isBluetoothOn}
        onChange={(isOn) => setState({ isBluetoothOn: isOn })}
      />
      <SelectRow
        label="Satellite link"
        value={satelliteLink.status}
        options={SATELLITE_OPTIONS}
        onChange={setSatelliteStatus}
      />
    </PanelSection>
  );
}
