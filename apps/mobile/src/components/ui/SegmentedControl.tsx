import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" className="flex-row rounded-card bg-container-muted px-1">
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;

        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            containerStyle={{ flex: 1 }}
            className="min-h-12 grow py-1"
            onPress={() => onChange(value)}
          >
            <View
              className={`grow justify-center rounded-control border px-1 ${isSelected ? 'border-primary bg-container' : 'border-transparent bg-container-muted'}`}
            >
              <Typography
                variant="detailMedium"
                color={isSelected ? 'link' : 'muted'}
                className="text-center"
              >
                {label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
