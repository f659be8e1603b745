import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/ui/IconButton';
import { NavyPanel } from '../../components/ui/NavyPanel';
import { Typography } from '../../components/ui/Typography';
import type { Statistic } from './locationSummary';

export interface SummaryPanelProps {
  title: string;
  subtitle: string;
  statistics: Statistic[];
  onClose?: () => void;
}

export function SummaryPanel({
  title,
  subtitle,
  statistics,
  onClose,
}: SummaryPanelProps): ReactElement {
  return (
    <NavyPanel>
      <View className="-mr-1.5 flex-row items-start gap-2">
        <View className="flex-1">
          <Typography role="heading" variant="title" color="white" numberOfLines={2}>
            {title}
          </Typography>
          <Typography variant="detail" color="navyCaption">
            {subtitle}
          </Typography>
        </View>
        {onClose && <IconButton variant="navy" icon="close" label="Close" onPress={onClose} />}
      </View>
      <View className="flex-row flex-wrap justify-around gap-x-3 gap-y-2 rounded-card bg-navy-inset px-1 py-2.5">
        {statistics.map(({ label, value }) => (
          <View key={label} accessible className="items-center">
            <Typography variant="sectionLabel" color="navyCaption">
              {label}
            </Typography>
            <Typography variant="bodyMedium" color="white">
              {value}
            </Typography>
          </View>
        ))}
      </View>
    </NavyPanel>
  );
}
