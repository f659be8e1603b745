import type { PropsWithChildren, ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import * as z from 'zod';

import type { ButtonProps } from '../../components/ui/Button';
import type { IconName } from '../../components/ui/Icon';
import { ModalSheet } from '../../components/ui/ModalSheet';
import { TextField } from '../../components/ui/TextField';
import { useSchemaForm } from '../../hooks/useSchemaForm';

export interface TextPromptField extends TextInputProps {
  label: string;
  schema: z.ZodType<string, string>;
  icon?: IconName;
  characterLimit?: number;
}

interface TextPromptSheetProps extends PropsWithChildren {
  title: string;
  description?: string;
  field: TextPromptField;
  initialText?: string;
  submitLabel: string;
  submitVariant?: ButtonProps['variant'];
  status: { isPending: boolean; error: Error | null };
  onSubmit: (text: string) => void;
  onClose: () => void;
}

/** A modal sheet with one validated text field, followed by `children`. */
export function TextPromptSheet({
  field: { schema, ...fieldProps },
  initialText = '',
  submitLabel,
  submitVariant,
  status,
  onSubmit,
  children,
  ...sheetProps
}: TextPromptSheetProps): ReactElement {
  const form = useSchemaForm(z.object({ text: schema }), { text: initialText });
  const submitForm = form.handleSubmit(({ text }) => !status.isPending && onSubmit(text));

  return (
    <ModalSheet
      {...sheetProps}
      error={status.error}
      hasUnsavedChanges={form.formState.isDirty}
      actions={[
        {
          label: submitLabel,
          variant: submitVariant,
          isPending: status.isPending,
          onPress: submitForm,
        },
      ]}
    >
      <TextField
        autoFocus
        returnKeyType="done"
        {...fieldProps}
        control={form.control}
        name="text"
        onSubmitEditing={() => void submitForm()}
      />
      {children}
    </ModalSheet>
  );
}
