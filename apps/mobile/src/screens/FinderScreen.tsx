import type { ReactElement } from 'react';

import { NavyScreen } from '../components/NavyScreen';
import { FinderHeader } from '../features/finder/FinderHeader';
import { FinderPrerequisite } from '../features/finder/FinderPrerequisite';
import { SignalFinder } from '../features/finder/SignalFinder';
import { useBluetoothPrerequisite } from '../features/permissions/usePrerequisite';
import type { ScreenProps } from '../navigation/routeParams';

export function FinderScreen({ route: { params } }: ScreenProps<'Finder'>): ReactElement {
  const prerequisite = useBluetoothPrerequisite(
    'Nearhand uses Bluetooth to tell how close you are.',
  );

  return (
    <NavyScreen>
      <FinderHeader
        modeLabel={params.isRangingEnabled ? 'Finding' : 'Signal strength'}
        title={params.emoji ? `${params.emoji} ${params.name}` : params.name}
      />
      {prerequisite ? <FinderPrerequisite {...prerequisite} /> : <SignalFinder {...params} />}
    </NavyScreen>
  );
}
