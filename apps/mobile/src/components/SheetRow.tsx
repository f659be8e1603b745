import type { ReactElement } from 'react';

import { SheetTrigger } from './SheetTrigger';
import { Row, type RowProps } from './ui/Row';

interface SheetRowProps extends Omit<RowProps, 'onPress'> {
  renderSheet: (closeSheet: () => void) => ReactElement;
}

/** A row that opens a modal sheet. */
export function SheetRow({ renderSheet, ...rowProps }: SheetRowProps): ReactElement {
  return (
    <SheetTrigger
      renderTrigger={(openSheet) => <Row {...rowProps} onPress={openSheet} />}
      renderSheet={renderSheet}
    />
  );
}
