import type { ReactElement } from 'react';

import type { AuthenticationResult } from '../../../apps/mobile/src/platform/device';
import { useControls, usePhoneState } from '../phone/controlsContext';
import { CameraCodeRow } from './CameraCodeRow';
import { PanelSection } from './PanelSection';
import { SelectRow, type SelectOptions } from './SelectRow';
import { SliderRow } from './SliderRow';
import { SwitchRow } from './SwitchRow';

const AUTHENTICATION_OPTIONS: SelectOptions<AuthenticationResult> = [
  ['success', 'Succeeds'],
  ['failed', 'Fails'],
  ['cancelled', 'Is cancelled'],
  ['notEnrolled', 'No passcode'],
];

export function SystemSection(): ReactElement {
  const { setState } = useControls();
  const state = usePhoneState();

  return (
    <PanelSection title="System and camera">
      <SwitchRow
        label="App in background"
        isOn={!state.isInForeground}
        onChange={(isOn) => setState({ isInForeground: !isOn })}
      />
      <SwitchRow label="Muted" isOn={state.isMuted} onChange={(isMuted) => setState({ isMuted })} />
      <SliderRow
        label="Battery"
        value={state.batteryPercent ?? 0}
        max={100}
        unit="%"
        onChange={(batteryPercent) => setState({ batteryPercent })}
      />
      <SelectRow
        label="Passcode check"
        value={state.authenticationResult}
        options={AUTHENTICATION_OPTIONS}
        onChange={(authenticationResult) => setState({ authenticationResult })}
      />
      <CameraCodeRow />
    </PanelSection>
  );
}
