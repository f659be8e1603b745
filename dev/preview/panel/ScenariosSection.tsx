import type { ReactElement } from 'react';

import { PanelSection } from './PanelSection';
import { createSeparationScenario, createUnknownBeaconScenario, type Scenario } from './scenarios';

export function ScenariosSection({
  onStart,
}: {
  onStart: (scenario: Scenario) => void;
}): ReactElement {
  return (
    <PanelSection title="Scenarios">
      <small>
        Sign in as Ada and allow every permission first. Each scenario restarts the app and plays a
        walk home in under 15 seconds.
      </small>
      <div className="panel-buttons">
        <button onClick={() => onStart(createUnknownBeaconScenario())}>Carry an unknown tag</button>
        <button onClick={() => onStart(createSeparationScenario())}>Leave the bike behind</button>
      </div>
    </PanelSection>
  );
}
