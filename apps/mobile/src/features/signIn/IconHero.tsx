import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../../components/ui/Icon';
import { Typography } from '../../components/ui/Typography';

export function IconHero({ icon, children }: PropsWithChildren<{ icon: IconName }>): ReactElement {
  return (
    <>
      <View className="h-[72px] w-[72px] items-center justify-center rounded-panel bg-primary">
        <Icon name={icon} size={36} color="white" />
      </View>
      <View className="min-h-[78px] justify-end">
        {children ?? (
          <Typography variant="sectionLabel" color="navyCaption">
            Nearhand
          </Typography>
        )}
      </View>
    </>
  );
}
