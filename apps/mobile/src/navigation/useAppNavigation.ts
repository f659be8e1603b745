import type { NotificationLink } from '@nearhand/core';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { StackParams, TabName } from './routeParams';

type AppNavigation = Pick<NativeStackNavigationProp<StackParams>, 'navigate' | 'goBack'>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}

/** Closes any pushed screens and shows the list of `tabName`, or the detail of `targetId` in it. */
export function openTab(navigation: AppNavigation, tabName: TabName, targetId?: string): void {
  navigation.navigate('Home', { screen: tabName, params: { targetId } }, { pop: true });
}

export function openNotificationLink(navigation: AppNavigation, link: NotificationLink): void {
  navigation.navigate('Home', undefined, { pop: true });

  switch (link.type) {
    case 'device':
      return openTab(navigation, 'Devices', link.id);
    case 'item':
      return openTab(navigation, 'Items', link.id);
    case 'person':
      return openTab(navigation, 'People', link.id);
    case 'people':
      return openTab(navigation, 'People');
    case 'keyRequests':
      return openTab(navigation, 'Items');
    case 'family':
      return navigation.navigate('Family');
    case 'privacy':
      return navigation.navigate('Privacy');
    case 'unknownBeacon':
      return navigation.navigate('UnknownBeacon', { beaconId: link.id });
  }
}
