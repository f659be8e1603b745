import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';

import { usePlatform } from '../context/serviceContexts';
import { FocusedTab } from '../features/home/FocusedTab';
import { HomeLayout } from '../features/home/HomeLayout';
import { DevicesScreen } from '../screens/DevicesScreen';
import { ItemsScreen } from '../screens/ItemsScreen';
import { PeopleScreen } from '../screens/PeopleScreen';
import type { ScreenProps, TabParams } from './routeParams';
import { openNotificationLink } from './useAppNavigation';

const Tab = createBottomTabNavigator<TabParams>();

/** The three tabs inside the sheet. `HomeLayout` draws the tab bar, so it shows at every sheet height. */
export function HomeTabs({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { notifications } = usePlatform();
  useEffect(
    () => notifications.watchNotificationTaps((link) => openNotificationLink(navigation, link)),
    [navigation, notifications],
  );

  return (
    <Tab.Navigator
      initialRouteName="Devices"
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={() => null}
      layout={({ state, children }) => <HomeLayout tabState={state}>{children}</HomeLayout>}
      screenLayout={({ children }) => <FocusedTab>{children}</FocusedTab>}
    >
      <Tab.Screen name="People" component={PeopleScreen} />
      <Tab.Screen name="Devices" component={DevicesScreen} />
      <Tab.Screen name="Items" component={ItemsScreen} />
    </Tab.Navigator>
  );
}
