import type { ReactElement } from 'react';

import { Glyph } from '../../components/ui/Glyph';
import { Icon, type IconName } from '../../components/ui/Icon';
import { useFinderFeedback } from '../../hooks/finder/useFinderFeedback';
import { getDistanceParts } from '../../lib/format';
import { MAX_PROXIMITY_LEVEL } from '../../lib/signalFilter';
import { DirectionDial } from './DirectionDial';
import { FinderCaption } from './FinderCaption';
import { getAnnouncement, getHapticStrength, type FinderState } from './finderState';
import { SignalDisc } from './SignalDisc';

interface FinderDisplayProps {
  state: FinderState;
  emoji?: string;
  /** Shown when there is no `emoji`. */
  icon: IconName;
}

export function FinderDisplay({ state, emoji, icon }: FinderDisplayProps): ReactElement {
  useFinderFeedback(getHapticStrength(state), getAnnouncement(state));

  if (state.type === 'direction') {
    const { value, unit } = getDistanceParts(state.distanceM);
    return (
      <>
        <DirectionDial azimuthDeg={state.azimuthDeg} proximity={state.proximity} />
        <FinderCaption title={value} unit={unit} description={state.description} />
      </>
    );
  }

  const symbol =
    emoji === undefined ? (
      <Icon name={icon} size={48} color="white" />
    ) : (
      <Glyph text={emoji} size={50} />
    );
  return (
    <>
      {state.type === 'noSignal' && (
        <SignalDisc level={1} color="navyBorder" isPulsing>
          {symbol}
        </SignalDisc>
      )}
      {state.type === 'signal' && <SignalDisc level={state.level}>{symbol}</SignalDisc>}
      {state.type === 'arrived' && (
        <SignalDisc level={MAX_PROXIMITY_LEVEL} color="successButton">
          {symbol}
        </SignalDisc>
      )}
      <FinderCaption title={state.title} description={state.description} />
    </>
  );
}
