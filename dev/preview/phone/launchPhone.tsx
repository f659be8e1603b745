import { createTransport } from '@nearhand/client';
import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { App } from '../../../apps/mobile/src/app/App';
import type { PlatformAdapters } from '../../../apps/mobile/src/platform/platformAdapters';
import { createAppServices } from '../../../apps/mobile/src/services/appServices';
import { createFakePhone } from '../../fakes/fakePhone';
import { PreviewMapView } from '../map/PreviewMapView';
import { StreetsUrlContext } from '../map/streetsUrlContext';
import { createPageClockTransport, runAcceleratedWalk } from './acceleratedWalk';
import { createBrowserStorage } from './browserStorage';
import { ControlsContext } from './controlsContext';
import { FakeCodeScanner } from './FakeCodeScanner';
import type { LaunchOptions } from './launchOptions';
import { PhoneScreen } from './PhoneScreen';
import { enterRecoveryKeyOnSignIn } from './recoveryKeyEntry';

function preparePage(): void {
  document.body.classList.add('phone-page');
  // @gorhom/bottom-sheet calls this function, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
}

/** The counterpart of apps/mobile/index.tsx: starts the real app on a fake phone. */
export function launchPhone(options: LaunchOptions): void {
  const { storageNamespace, storageSnapshot, recoveryKey, acceleratedWalk } = options;
  const transport = createTransport(options.apiUrl);
  const phone = createFakePhone({
    ...options,
    transport: acceleratedWalk ? createPageClockTransport(transport) : transport,
    storage: createBrowserStorage(`${storageNamespace}/plain`, storageSnapshot?.storage),
    secureStorage: createBrowserStorage(
      `${storageNamespace}/secure`,
      storageSnapshot?.secureStorage,
    ),
  });
  const adapters: PlatformAdapters = {
    ...phone.adapters,
    // A crash report becomes an uncaught error, which the developer or the test then sees.
    crashReporter: { ...phone.adapters.crashReporter, reportError: (error) => reportError(error) },
    MapView: PreviewMapView,
    CodeScanner: FakeCodeScanner,
  };
  const services = createAppServices(adapters, phone.transport);

  phone.controls.setBackgroundTaskHandlers(services.backgroundTaskHandlers);
  window.phoneControls = phone.controls;
  if (recoveryKey !== undefined) {
    enterRecoveryKeyOnSignIn(services, recoveryKey);
  }
  if (acceleratedWalk !== undefined) {
    void runAcceleratedWalk(acceleratedWalk, phone.controls, services.backgroundTaskHandlers);
  }

  preparePage();
  registerRootComponent(() => (
    <ControlsContext value={phone.controls}>
      <StreetsUrlContext value={options.streetsUrl}>
        <PhoneScreen isWatch={adapters.deviceInfo.kind === 'watch'}>
          <App adapters={adapters} services={services} />
        </PhoneScreen>
      </StreetsUrlContext>
    </ControlsContext>
  ));
}
