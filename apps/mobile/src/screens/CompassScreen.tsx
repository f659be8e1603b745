import type { ReactElement } from 'react';

import { NavyScreen } from '../components/NavyScreen';
import { CompassFinder } from '../features/finder/CompassFinder';
import { FinderHeader } from '../features/finder/FinderHeader';
import { FinderPrerequisite } from '../features/finder/FinderPrerequisite';
import { usePermissionPrerequisite } from '../features/permissions/usePrerequisite';
import { useTargets } from '../features/targets/useTargets';
import type { ScreenProps } from '../navigation/routeParams';

export function CompassScreen({ route: { params } }: ScreenProps<'Compass'>): ReactElement {
  const target = useTargets(params.type).find(({ id }) => id === params.id);
  const prerequisite = usePermissionPrerequisite(
    'location',
    'Nearhand needs to know where you are to point the way.',
  );

  return (
    <NavyScreen>
      <FinderHeader modeLabel="Pointing the way" title={target?.name ?? 'No longer available'} />
      {prerequisite ? (
        <FinderPrerequisite {...prerequisite} />
      ) : (
        <CompassFinder location={target?.location ?? null} />
      )}
    </NavyScreen>
  );
}
