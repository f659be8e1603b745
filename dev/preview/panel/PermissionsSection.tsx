import type { ReactElement } from 'react';

import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '../../../apps/mobile/src/platform/permissions';
import { useControls, usePhoneState } from '../phone/controlsContext';
import { PanelSection } from './PanelSection';
import { SelectRow, type SelectOptions } from './SelectRow';
import { SwitchRow } from './SwitchRow';

const PERMISSION_LABELS: Record<PermissionName, string> = {
  location: 'Location',
  backgroundLocation: 'Background location',
  notifications: 'Notifications',
  bluetooth: 'Bluetooth',
  camera: 'Camera',
};

const STATUS_OPTIONS: SelectOptions<PermissionStatus> = [
  ['undetermined', 'Not asked'],
  ['granted', 'Allowed'],
  ['denied', 'Denied'],
];

export function PermissionsSection(): ReactElement {
  const controls = useControls();
  const state = usePhoneState();

  return (
    <PanelSection title="Permissions">
      {PERMISSION_NAMES.map((name) => (
        <SelectRow
          key={name}
          label={PERMISSION_LABELS[name]}
          value={state.permissions[name]}
          options={STATUS_OPTIONS}
          onChange={(status) => controls.changeSystemSettings({ permissions: { [name]: status } })}
        />
      ))}
      <SwitchRow
        label="Precise location"
        isOn={state.isLocationPrecise}
        onChange={(isLocationPrecise) => controls.changeSystemSettings({ isLocationPrecise })}
      />
      <SwitchRow
        label="Allow when asked"
        isOn={state.promptAnswer === 'granted'}
        onChange={(isOn) => controls.setState({ promptAnswer: isOn ? 'granted' : 'denied' })}
      />
    </PanelSection>
  );
}
