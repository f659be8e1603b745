import type { ReactElement } from 'react';

import { GuestHomeScreen } from '../screens/GuestHomeScreen';
import { Stack, StackNavigator } from './StackNavigator';

export function GuestNavigator(): ReactElement {
  return (
    <StackNavigator>
      <Stack.Screen name="GuestHome" component={GuestHomeScreen} />
    </StackNavigator>
  );
}
