import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { FakePhoneControls } from '../../fakes/fakePhone';
import { ControlsContext } from '../phone/controlsContext';
import { PHONE_MODELS } from '../phone/phoneModels';
import { ActivitySection } from './ActivitySection';
import { CollapsiblePanel } from './CollapsiblePanel';
import { ConnectionsSection } from './ConnectionsSection';
import { HardwareSection } from './HardwareSection';
import { launchPreviewPhone } from './launchPreviewPhone';
import { PanelHeader } from './PanelHeader';
import type { Hardware, PanelSettingsStore } from './panelSettings';
import { PermissionsSection } from './PermissionsSection';
import { PhoneFrame } from './PhoneFrame';
import { PositionSection } from './PositionSection';
import type { Scenario } from './scenarios';
import { ScenariosSection } from './ScenariosSection';
import { SignInSection } from './SignInSection';
import { SystemSection } from './SystemSection';
import { usePanelStatus } from './usePanelStatus';

interface PreviewPageProps {
  phoneIndex: number;
  settingsStore: PanelSettingsStore;
}

export function PreviewPage({ phoneIndex, settingsStore }: PreviewPageProps): ReactElement {
  const { data: status, error } = usePanelStatus();
  const hardware = useStore(settingsStore, (settings) => settings.hardware);
  const [launch, setLaunch] = useState<{ index: number; scenario?: Scenario }>({ index: 0 });
  const [controls, setControls] = useState<FakePhoneControls | null>(null);

  useEffect(
    () => controls?.setState({ personPositions: status?.personPositions ?? {} }),
    [controls, status],
  );

  if (status === undefined) {
    return <main className="preview-page">{error?.message}</main>;
  }

  function restartPhone(scenario?: Scenario): void {
    setLaunch({ index: launch.index + 1, scenario });
  }

  function changeHardware(changedHardware: Hardware): void {
    settingsStore.setState({ hardware: changedHardware });
    restartPhone();
  }

  const options = { apiUrl: status.apiUrl, phoneIndex, settingsStore, scenario: launch.scenario };
  return (
    <main className="preview-page">
      <PhoneFrame
        key={launch.index}
        model={PHONE_MODELS[hardware.modelName]}
        onLoad={(phoneWindow) => setControls(launchPreviewPhone(phoneWindow, options))}
      />
      <CollapsiblePanel>
        <PanelHeader
          phoneIndex={phoneIndex}
          inboxUrl={status.inboxUrl}
          onRestart={() => restartPhone()}
        />
        <SignInSection codes={status.codes} />
        {controls !== null && (
          <ControlsContext value={controls}>
            <ConnectionsSection />
            <PermissionsSection />
            <HardwareSection hardware={hardware} onChange={changeHardware} />
            <SystemSection />
            <PositionSection />
            <ScenariosSection onStart={restartPhone} />
            <ActivitySection />
          </ControlsContext>
        )}
      </CollapsiblePanel>
    </main>
  );
}
