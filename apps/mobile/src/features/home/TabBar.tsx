import type { ReactElement } from 'react';

import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { Typography } from '../../components/ui/Typography';
import type { TabName } from '../../navigation/routeParams';
import { BottomBar } from './BottomBar';
import { TABS } from './tabs';

interface TabBarProps {
  activeTabName: TabName;
  onTabPress: (tabName: TabName) => void;
}

export function TabBar({ activeTabName, onTabPress }: TabBarProps): ReactElement {
  return (
    <BottomBar role="tablist">
      {TABS.map(({ name, icon }) => {
        const isActive = name === activeTabName;
        const color = isActive ? 'link' : 'muted';

        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            containerStyle={{ flex: 1 }}
            className="min-h-[53px] items-center justify-end gap-0.5 pb-1"
            onPress={() => onTabPress(name)}
          >
            <Icon name={isActive ? icon : `${icon}-outline`} size={24} color={color} />
            <Typography
              variant={isActive ? 'captionMedium' : 'caption'}
              color={color}
              maxFontSizeMultiplier={1.3}
            >
              {name}
            </Typography>
          </Touchable>
        );
      })}
    </BottomBar>
  );
}
