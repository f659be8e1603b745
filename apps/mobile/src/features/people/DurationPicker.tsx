import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Typography } from '../../components/ui/Typography';
import { SHARE_DURATIONS, type ShareDuration } from './shareDuration';

interface DurationPickerProps {
  selectedDuration: ShareDuration;
  onChange: (duration: ShareDuration) => void;
}

export function DurationPicker({ selectedDuration, onChange }: DurationPickerProps): ReactElement {
  return (
    <View className="gap-1.5">
      <Typography variant="detailMedium">Share your location</Typography>
      <SegmentedControl
        options={SHARE_DURATIONS}
        selectedValue={selectedDuration}
        onChange={onChange}
      />
    </View>
  );
}
