import type { ReactElement } from 'react';

import type { StackParams } from '../navigation/routeParams';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { Row, type RowProps } from './ui/Row';

type ParameterlessScreenName = {
  [Name in keyof StackParams]: StackParams[Name] extends undefined ? Name : never;
}[keyof StackParams];

interface ScreenLinkRowProps extends Omit<RowProps, 'onPress'> {
  screen: ParameterlessScreenName;
}

export function ScreenLinkRow({ screen, ...rowProps }: ScreenLinkRowProps): ReactElement {
  const navigation = useAppNavigation();
  return <Row {...rowProps} onPress={() => navigation.navigate(screen)} />;
}
