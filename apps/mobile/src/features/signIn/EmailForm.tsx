import { emailBodySchema } from '@nearhand/core';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../components/ui/Button';
import { FailureNotice } from '../../components/ui/FailureNotice';
import { EMAIL_INPUT_PROPS } from '../../components/ui/inputPresets';
import { TextField } from '../../components/ui/TextField';
import { useRequestCode } from '../../hooks/session/useSession';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function EmailForm({ isGuest }: { isGuest: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const form = useSchemaForm(emailBodySchema, { email: '' });
  const requestCode = useRequestCode();
  const submitForm = form.handleSubmit(({ email }) => {
    // The code screen avoids only a keyboard that opens after it has mounted.
    Keyboard.dismiss();
    if (!requestCode.isPending) {
      requestCode.mutate(email, {
        onSuccess: () => navigation.navigate('VerifyCode', { email, isGuest }),
      });
    }
  });

  return (
    <>
      <TextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label="E-mail"
        icon="mail-outline"
        autoComplete={isGuest ? 'off' : 'email'}
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
      />
      <FailureNotice error={requestCode.error} />
      <Button label="Send code" isPending={requestCode.isPending} onPress={submitForm} />
    </>
  );
}
