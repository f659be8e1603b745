import type { ReactElement } from 'react';

import { ConfirmationSheet, type ConfirmationProps } from './ConfirmationSheet';
import { SheetRow } from './SheetRow';
import type { RowProps } from './ui/Row';

interface DestructiveRowProps<Data, Variables> extends Omit<RowProps, 'onPress'> {
  confirmation: ConfirmationProps<Data, Variables>;
}

export function DestructiveRow<Data, Variables>({
  confirmation,
  ...rowProps
}: DestructiveRowProps<Data, Variables>): ReactElement {
  return (
    <SheetRow
      {...rowProps}
      tone="danger"
      trailing={null}
      renderSheet={(closeSheet) => <ConfirmationSheet {...confirmation} onClose={closeSheet} />}
    />
  );
}
