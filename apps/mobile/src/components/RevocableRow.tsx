import type { ReactElement } from 'react';

import { ConfirmationSheet, type ConfirmationProps } from './ConfirmationSheet';
import { SheetTrigger } from './SheetTrigger';
import { ChipButton } from './ui/ChipButton';
import { Row, type RowProps } from './ui/Row';

interface RevocableRowProps<Data, Variables> extends Omit<RowProps, 'onPress' | 'trailing'> {
  actionLabel: string;
  confirmation: ConfirmationProps<Data, Variables>;
}

/** A row for an entry of a list, with a button that removes the entry after a confirmation. */
export function RevocableRow<Data, Variables>({
  actionLabel,
  confirmation,
  ...rowProps
}: RevocableRowProps<Data, Variables>): ReactElement {
  const action = (
    <SheetTrigger
      renderTrigger={(openSheet) => (
        <ChipButton
          label={actionLabel}
          accessibilityLabel={`${actionLabel}: ${rowProps.title}`}
          onPress={openSheet}
        />
      )}
      renderSheet={(closeSheet) => <ConfirmationSheet {...confirmation} onClose={closeSheet} />}
    />
  );

  return <Row {...rowProps} isTitleTruncated trailing={action} />;
}
