import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import * as z from 'zod';

import type { Mutation } from '../../hooks/useRouteMutation';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { getErrorMessage } from '../../lib/errors';
import { FIXED_COLORS } from '../../theme/tokens';
import { WatchButton } from './WatchButton';
import { WatchText } from './WatchText';

interface WatchPromptProps {
  label: string;
  schema: z.ZodType<string, string>;
  inputProps: TextInputProps;
  submitLabel: string;
  mutation: Mutation<string>;
}

export function WatchPrompt({
  label,
  schema,
  inputProps,
  submitLabel,
  mutation,
}: WatchPromptProps): ReactElement {
  const form = useSchemaForm(z.object({ text: schema }), { text: '' });
  const { field, fieldState } = useController({ control: form.control, name: 'text' });
  const submitForm = form.handleSubmit(({ text }) => !mutation.isPending && mutation.mutate(text));
  const errorMessage =
    fieldState.error?.message ?? (mutation.error && getErrorMessage(mutation.error));

  return (
    <>
      <TextInput
        {...inputProps}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={FIXED_COLORS.navyCaption}
        value={field.value}
        className="min-h-12 rounded-sheet border border-navy-caption px-3 text-center font-regular text-[14px] text-white"
        onChangeText={field.onChange}
        onSubmitEditing={() => void submitForm()}
      />
      {errorMessage !== null && <WatchText isWarning text={errorMessage} />}
      <WatchButton
        isPrimary
        icon="arrow-forward"
        label={submitLabel}
        isPending={mutation.isPending}
        onPress={submitForm}
      />
    </>
  );
}
