import type { ReactElement } from 'react';

import { WatchDetailScreen } from '../screens/watch/WatchDetailScreen';
import { WatchListScreen } from '../screens/watch/WatchListScreen';
import { WatchMenuScreen } from '../screens/watch/WatchMenuScreen';
import { WatchSignOutScreen } from '../screens/watch/WatchSignOutScreen';
import { Stack, StackNavigator } from './StackNavigator';

export function WatchNavigator(): ReactElement {
  return (
    <StackNavigator>
      <Stack.Screen name="WatchMenu" component={WatchMenuScreen} />
      <Stack.Screen name="WatchList" component={WatchListScreen} />
      <Stack.Screen name="WatchDetail" component={WatchDetailScreen} />
      <Stack.Screen name="WatchSignOut" component={WatchSignOutScreen} />
    </StackNavigator>
  );
}
