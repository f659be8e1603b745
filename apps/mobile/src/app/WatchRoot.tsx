import type { ReactElement } from 'react';

import { WatchButton } from '../features/watch/WatchButton';
import { WatchPage } from '../features/watch/WatchPage';
import { WatchText } from '../features/watch/WatchText';
import { useDeviceState, useIsSoundPlaying, useStopSound } from '../hooks/devices/useThisDevice';
import { WatchNavigator } from '../navigation/WatchNavigator';

export function WatchRoot(): ReactElement {
  const { lostMode } = useDeviceState();
  const isSoundPlaying = useIsSoundPlaying();
  const stopSound = useStopSound();

  if (isSoundPlaying) {
    return (
      <WatchPage title="Here it is" description="Someone is looking for this watch.">
        <WatchButton isPrimary icon="stop" label="Stop" onPress={() => stopSound.mutate()} />
      </WatchPage>
    );
  }
  if (lostMode) {
    return (
      <WatchPage title="Lost watch" description={lostMode.message}>
        <WatchText text={lostMode.contact} />
      </WatchPage>
    );
  }
  return <WatchNavigator />;
}
