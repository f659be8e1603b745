import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { Spinner } from './Spinner';

interface ChoiceRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'onPress'> {
  isSelected: boolean;
  isPending: boolean;
}

export function ChoiceRow({ isSelected, isPending, ...rowProps }: ChoiceRowProps): ReactElement {
  const indicator = isSelected ? (
    <Icon name="checkmark-circle" size={24} color="link" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="inputBorder" />
  );

  return (
    <Row
      {...rowProps}
      isTitleTruncated
      role="radio"
      aria-checked={isSelected}
      trailing={isPending ? <Spinner /> : indicator}
    />
  );
}
