import type { ReactElement } from 'react';

import { usePlatform } from '../context/serviceContexts';
import { RingingOverlay } from '../features/devices/RingingOverlay';
import { useDeviceState } from '../hooks/devices/useThisDevice';
import { useGuest } from '../hooks/session/useSession';
import { ErasedScreen } from '../screens/ErasedScreen';
import { LostModeScreen } from '../screens/LostModeScreen';
import { GuestRoot } from './GuestRoot';
import { PhoneRoot } from './PhoneRoot';
import { WatchRoot } from './WatchRoot';

/** On a lost or erased device, no screen that reads the account's data is mounted. */
export function AccountRoot(): ReactElement {
  const { deviceInfo } = usePlatform();
  const { isErased, lostMode } = useDeviceState();
  const guest = useGuest();

  if (isErased) {
    return <ErasedScreen />;
  }
  if (deviceInfo.kind === 'watch') {
    return <WatchRoot />;
  }

  const unlockedRoot = guest ? <GuestRoot guest={guest} /> : <PhoneRoot />;
  return (
    <>
      {lostMode ? <LostModeScreen {...lostMode} /> : unlockedRoot}
      <RingingOverlay />
    </>
  );
}
