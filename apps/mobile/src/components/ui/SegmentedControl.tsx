import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsTextLarge } from '../../hooks/useIsTextLarge';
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
  const isTextLarge = useIsTextLarge();

  return (
    <View
      role="radiogroup"
      className={`rounded-card bg-container-muted px-1 ${isTextLarge ? 'flex-col' : 'flex-row'}`}
    >
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;

        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            containerStyle={isTextLarge ? undefined : { flex: 1 }}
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
