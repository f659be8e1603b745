import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row, type RowProps } from '../../components/ui/Row';
import { RowFrame } from '../../components/ui/RowFrame';

/** One row in a card of its own, above a tab's list. */
export function ListBanner(rowProps: RowProps): ReactElement {
  return (
    <View className="pb-3">
      <RowFrame>
        <Row {...rowProps} />
      </RowFrame>
    </View>
  );
}
