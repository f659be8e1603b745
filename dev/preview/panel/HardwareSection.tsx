import type { ReactElement } from 'react';

import type { PhoneModelName } from '../phone/phoneModels';
import { PanelSection } from './PanelSection';
import type { Hardware } from './panelSettings';
import { SelectRow, type SelectOptions } from './SelectRow';
import { SwitchRow } from './SwitchRow';

const MODEL_OPTIONS: SelectOptions<PhoneModelName> = [
  ['phone', 'Phone'],
  ['smallPhone', 'Small phone'],
  ['roundWatch', 'Round watch'],
  ['squareWatch', 'Square watch'],
];

interface HardwareSectionProps {
  hardware: Hardware;
  onChange: (hardware: Hardware) => void;
}

export function HardwareSection({ hardware, onChange }: HardwareSectionProps): ReactElement {
  return (
    <PanelSection title="Hardware">
      <SelectRow
        label="Model"
        value={hardware.modelName}
        options={MODEL_OPTIONS}
        onChange={(modelName) => onChange({ ...hardware, modelName })}
      />
      <SwitchRow
        label="Ultra-wideband"
        isOn={hardware.hasRanging}
        onChange={(hasRanging) => onChange({ ...hardware, hasRanging })}
      />
      <SwitchRow
        label="Satellite"
        isOn={hardware.hasSatellite}
        onChange={(hasSatellite) => onChange({ ...hardware, hasSatellite })}
      />
      <small>A change restarts the app. A watch is a separate device.</small>
    </PanelSection>
  );
}
