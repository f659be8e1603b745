import type { ReactElement } from 'react';

import { usePlatform } from '../context/serviceContexts';
import { RingingOverlay } from '../features/devices/RingingOverlay';
import { useDeviceState } from '../hooks/devices/useThisDevice';
import { ErasedScreen } from '../screens/ErasedScreen';
import { LostModeScreen } from '../screens/LostModeScreen';
import { PhoneRoot } from './PhoneRoot';
import { WatchRoot } from './WatchRoot';

/** On a lost or erased device, no screen that reads the account's data is mounted. */
export function AccountRoot(): ReactElement {
  const { deviceInfo } = usePlatform();
  const { isErased, lostMode } = useDeviceState();

  if (isErased) {
    return <ErasedScreen />;
  }
  if (deviceInfo.kind === 'watch') {
    return <WatchRoot />;
  }
  return (
    <>
      {lostMode ? <LostModeScreen {...lostMode} /> : <PhoneRoot />}
      <RingingOverlay />
    </>
  );
}
