import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/ui/IconButton';
import { Typography } from '../../components/ui/Typography';
import { useAppNavigation } from '../../navigation/useAppNavigation';

interface FinderHeaderProps {
  modeLabel: string;
  title: string;
}

export function FinderHeader({ modeLabel, title }: FinderHeaderProps): ReactElement {
  const navigation = useAppNavigation();

  return (
    <View className="-mr-1.5 flex-row items-center gap-2">
      <View className="flex-1">
        <Typography variant="sectionLabel" color="navyCaption">
          {modeLabel}
        </Typography>
        <Typography role="heading" variant="title" color="white" numberOfLines={1}>
          {title}
        </Typography>
      </View>
      <IconButton variant="navy" icon="close" label="Close" onPress={() => navigation.goBack()} />
    </View>
  );
}
