import type { ReactElement } from 'react';

import { NavyScreen } from '../../components/NavyScreen';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { WindowOverlay } from '../../components/WindowOverlay';
import { usePlatform } from '../../context/serviceContexts';
import { useIsSoundPlaying, useStopSound } from '../../hooks/devices/useThisDevice';
import { FinderCaption } from '../finder/FinderCaption';
import { SignalDisc } from '../finder/SignalDisc';

export function RingingOverlay(): ReactElement | null {
  const { kind } = usePlatform().deviceInfo;
  const stopSound = useStopSound();
  if (!useIsSoundPlaying()) {
    return null;
  }

  return (
    <WindowOverlay onRequestClose={() => stopSound.mutate()}>
      <NavyScreen>
        <SignalDisc level={3} isPulsing>
          <Icon name="volume-high" size={56} color="white" />
        </SignalDisc>
        <FinderCaption
          title="Here it is"
          description={`Someone is looking for this ${kind} with Nearhand.`}
        />
        <Button label="Stop" icon="stop" onPress={() => stopSound.mutate()} />
      </NavyScreen>
    </WindowOverlay>
  );
}
