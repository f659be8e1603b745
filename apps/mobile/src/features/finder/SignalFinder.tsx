import type { ReactElement } from 'react';

import { useSignal } from '../../hooks/finder/useSignal';
import type { StackParams } from '../../navigation/routeParams';
import { FinderDisplay } from './FinderDisplay';
import { FinderFootnote } from './FinderFootnote';
import { FinderSoundButton } from './FinderSoundButton';
import { getFinderState } from './finderState';

export function SignalFinder({
  target,
  emoji,
  isRangingEnabled,
}: StackParams['Finder']): ReactElement {
  const state = getFinderState(useSignal(target, isRangingEnabled));

  return (
    <>
      <FinderDisplay
        state={state}
        emoji={emoji}
        icon={target.type === 'person' ? 'person' : 'pricetag'}
      />
      {target.type === 'item' ? (
        <FinderSoundButton beaconId={target.beaconId} />
      ) : (
        <FinderFootnote text="Both phones need to support close-range finding." />
      )}
    </>
  );
}
