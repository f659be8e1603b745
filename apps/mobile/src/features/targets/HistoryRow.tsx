import type { ReactElement } from 'react';

import { Row } from '../../components/ui/Row';
import type { StackParams } from '../../navigation/routeParams';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function HistoryRow({ type, id }: StackParams['History']): ReactElement {
  const navigation = useAppNavigation();

  return (
    <Row
      icon="time-outline"
      title="History"
      subtitle="The last 7 days"
      onPress={() => navigation.navigate('History', { type, id })}
    />
  );
}
