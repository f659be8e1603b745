import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDelayedFocus } from '../../hooks/useDelayedFocus';
import { useTheme } from '../../theme/ThemeProvider';
import { CharacterCounter } from './CharacterCounter';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface TextFieldProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  icon?: IconName;
  /** Shows a counter. Text past the limit is kept, and validation names the limit. */
  characterLimit?: number;
}

function getBorderClassName(hasError: boolean, isFocused: boolean): string {
  if (hasError) {
    return 'border-danger-button';
  }
  return isFocused ? 'border-primary' : 'border-input-border';
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  icon,
  characterLimit,
  className = 'font-regular text-[16px]',
  autoFocus = false,
  onChangeText,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useDelayedFocus(autoFocus && Platform.OS === 'android');
  const text = String(field.value);
  useAnnouncement(fieldState.error?.message);

  function attachInput(input: TextInput | null): void {
    inputRef.current = input;
    field.ref(input);
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row justify-between">
        <Typography variant="detailMedium" aria-hidden>
          {label}
        </Typography>
        {characterLimit !== undefined && <CharacterCounter text={text} limit={characterLimit} />}
      </View>
      <View
        className={`flex-row items-center gap-3 rounded-control border bg-container px-3.5 ${getBorderClassName(fieldState.invalid, isFocused)}`}
      >
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          ref={attachInput}
          autoFocus={autoFocus && Platform.OS !== 'android'}
          aria-label={label}
          value={text}
          placeholderTextColor={colors.muted}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 text-foreground ${inputProps.multiline ? 'min-h-24 py-3.5' : 'min-h-[50px]'} ${className}`}
          onChangeText={(changedText) => {
            field.onChange(changedText);
            onChangeText?.(changedText);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            field.onBlur();
          }}
          {...inputProps}
        />
      </View>
      {fieldState.error && (
        <Typography role="alert" variant="detail" color="danger">
          {fieldState.error.message}
        </Typography>
      )}
    </View>
  );
}
