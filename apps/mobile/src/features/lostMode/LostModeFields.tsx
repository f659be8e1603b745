import { MAX_MESSAGE_LENGTH } from '@nearhand/core';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { EMAIL_INPUT_PROPS } from '../../components/ui/inputPresets';
import { TextField } from '../../components/ui/TextField';
import type { LostModeValues } from './lostModeForm';

interface LostModeFieldsProps {
  form: UseFormReturn<LostModeValues>;
  onSubmit: () => unknown;
}

export function LostModeFields({ form, onSubmit }: LostModeFieldsProps): ReactElement {
  return (
    <>
      <TextField
        control={form.control}
        name="message"
        label="Message"
        placeholder="I've lost this. Please call me."
        multiline
        characterLimit={MAX_MESSAGE_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('contact')}
      />
      <TextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="contact"
        label="Phone or e-mail"
        icon="call-outline"
        returnKeyType="done"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
