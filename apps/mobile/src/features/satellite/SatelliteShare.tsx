import { useEffect, type ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { useNowMs } from '../../context/ClockProvider';
import { useFinderFeedback } from '../../hooks/finder/useFinderFeedback';
import { useSatelliteState } from '../../hooks/location/useSatellite';
import type { SatelliteSender } from '../../services/location/satelliteSender';
import { DirectionDial } from '../finder/DirectionDial';
import { FinderCaption } from '../finder/FinderCaption';
import { FinderFootnote } from '../finder/FinderFootnote';
import { SignalDisc } from '../finder/SignalDisc';
import { describeLastSend, getSatelliteGuide, getSendWaitMs } from './satelliteGuide';

export function SatelliteShare({ sender }: { sender: SatelliteSender }): ReactElement {
  const nowMs = useNowMs();
  const state = useSatelliteState(sender);
  const { title, description, dial } = getSatelliteGuide(state);
  useFinderFeedback(null, `${title}. ${description}`);
  useEffect(() => sender.clearResult, [sender]);

  return (
    <>
      {'azimuthDeg' in dial ? (
        <DirectionDial
          azimuthDeg={dial.azimuthDeg}
          proximity={1 - Math.abs(dial.azimuthDeg) / 180}
        />
      ) : (
        <SignalDisc {...dial}>
          <Icon name={dial.icon} size={48} color="white" />
        </SignalDisc>
      )}
      <FinderCaption title={title} description={description} />
      <FinderFootnote text={describeLastSend(state, nowMs)} />
      {state.status === 'queued' ? (
        <Button variant="navy" label="Cancel" onPress={sender.cancelSend} />
      ) : (
        <Button
          label="Send my location"
          isPending={state.status === 'sending'}
          isDisabled={getSendWaitMs(state.lastSentAtMs, nowMs) > 0}
          onPress={sender.queueSend}
        />
      )}
    </>
  );
}
