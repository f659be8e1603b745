import type { NavigationState } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import { IconButton } from '../../components/ui/IconButton';
import type { TabParams } from '../../navigation/routeParams';
import { openTab, useAppNavigation } from '../../navigation/useAppNavigation';
import { useTargets } from '../targets/useTargets';
import { MapSheetLayout } from './MapSheetLayout';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

interface HomeLayoutProps extends PropsWithChildren {
  tabState: NavigationState<TabParams>;
}

/** Wraps the tab navigator: the map shows the active tab's targets, and the tabs fill the sheet. */
export function HomeLayout({ tabState, children }: HomeLayoutProps): ReactElement {
  const navigation = useAppNavigation();
  const route = tabState.routes[tabState.index];
  const tab = TABS.find(({ name }) => name === route?.name) ?? TABS[0];
  const targets = useTargets(tab.targetType);
  const selectedId = targets.find(({ id }) => id === route?.params?.targetId)?.id;

  return (
    <MapSheetLayout
      listKey={tab.name}
      targets={targets}
      selectedId={selectedId}
      onSelect={(targetId) => openTab(navigation, tab.name, targetId)}
      buttons={
        <IconButton
          variant="floating"
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
      bottomBar={
        selectedId === undefined && (
          <TabBar activeTabName={tab.name} onTabPress={(tabName) => openTab(navigation, tabName)} />
        )
      }
    >
      {children}
    </MapSheetLayout>
  );
}
