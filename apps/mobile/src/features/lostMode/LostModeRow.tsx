import type { ReactElement } from 'react';

import { SheetRow } from '../../components/SheetRow';
import { LostModeSheet, type LostModeSheetProps } from './LostModeSheet';

interface LostModeRowProps extends Omit<LostModeSheetProps, 'onClose'> {
  disabledReason?: string | null;
}

export function LostModeRow({
  disabledReason = null,
  ...sheetProps
}: LostModeRowProps): ReactElement {
  return (
    <SheetRow
      icon="lock-closed-outline"
      title="Lost mode"
      subtitle={disabledReason ?? (sheetProps.target.lostMode ? 'On' : 'Off')}
      isDisabled={disabledReason !== null}
      renderSheet={(closeSheet) => <LostModeSheet {...sheetProps} onClose={closeSheet} />}
    />
  );
}
