import type { FakePhoneControls } from '../../fakes/fakePhone';
import { SAMPLE_PERIPHERALS } from '../../seed/sampleItems';
import { SAMPLE_RECOVERY_KEY } from '../../seed/samplePeople';
import { PHONE_MODELS } from '../phone/phoneModels';
import { getStorageNamespace, type PanelSettingsStore } from './panelSettings';
import type { Scenario } from './scenarios';
import { STREETS_URL } from './usePanelStatus';

interface PreviewPhoneOptions {
  apiUrl: string;
  phoneIndex: number;
  settingsStore: PanelSettingsStore;
  scenario: Scenario | undefined;
}

/** Starts the app in `phoneWindow`, among the sample tags and in the state that the panel stored. */
export function launchPreviewPhone(
  phoneWindow: Window,
  { apiUrl, phoneIndex, settingsStore, scenario }: PreviewPhoneOptions,
): FakePhoneControls {
  const { hardware, phoneState } = settingsStore.getState();
  const { deviceInfo } = PHONE_MODELS[hardware.modelName];
  const isPhone = deviceInfo.kind === 'phone';

  phoneWindow.launchPhone({
    apiUrl,
    streetsUrl: STREETS_URL,
    storageNamespace: `${getStorageNamespace(phoneIndex)}/${deviceInfo.kind}`,
    recoveryKey: SAMPLE_RECOVERY_KEY,
    deviceInfo: { ...deviceInfo, name: `Preview ${deviceInfo.kind} ${phoneIndex}` },
    hasRanging: isPhone && hardware.hasRanging,
    hasSatellite: isPhone && hardware.hasSatellite,
    state: {
      ...phoneState,
      peripherals: [...SAMPLE_PERIPHERALS, ...(scenario?.carriedPeripherals ?? [])],
    },
    acceleratedWalk: scenario,
  });

  phoneWindow.phoneControls.watchState((state) => settingsStore.setState({ phoneState: state }));
  return phoneWindow.phoneControls;
}
