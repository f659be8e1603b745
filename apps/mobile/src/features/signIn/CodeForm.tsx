import { SECOND_MS, signInCodeSchema } from '@nearhand/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import * as z from 'zod';

import { Button } from '../../components/ui/Button';
import { FailureNotice } from '../../components/ui/FailureNotice';
import { SIGN_IN_CODE_INPUT_PROPS } from '../../components/ui/inputPresets';
import { Notice } from '../../components/ui/Notice';
import { TextField } from '../../components/ui/TextField';
import { useRequestCode } from '../../hooks/session/useSession';
import type { Mutation } from '../../hooks/useRouteMutation';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';

const RESEND_DELAY_MS = 30 * SECOND_MS;
const codeFormSchema = z.object({ code: signInCodeSchema });

interface CodeFormProps {
  email: string;
  submitLabel: string;
  verification: Mutation<string>;
}

/** Submits by itself as soon as six digits are typed or pasted. */
export function CodeForm({ email, submitLabel, verification }: CodeFormProps): ReactElement {
  const form = useSchemaForm(codeFormSchema, { code: '' });
  const requestCode = useRequestCode();
  const [resendAtMs, setResendAtMs] = useState(() => Date.now() + RESEND_DELAY_MS);
  const secondsUntilResend = useSecondsUntil(resendAtMs);
  const submitForm = form.handleSubmit(
    ({ code }) => !verification.isPending && verification.mutate(code),
  );

  function handleCodeResent(): void {
    verification.reset();
    form.reset();
    setResendAtMs(Date.now() + RESEND_DELAY_MS);
  }

  return (
    <>
      <TextField
        {...SIGN_IN_CODE_INPUT_PROPS}
        control={form.control}
        name="code"
        label="Six-digit code"
        autoFocus
        className="text-center font-medium text-[22px] tracking-[8px]"
        onChangeText={(text) => signInCodeSchema.safeParse(text).success && void submitForm()}
        onSubmitEditing={() => void submitForm()}
      />
      <FailureNotice error={requestCode.error ?? verification.error} />
      {requestCode.isSuccess && verification.isIdle && (
        <Notice tone="success" icon="checkmark-circle-outline" text="We sent you a new code." />
      )}
      <View className="gap-1">
        <Button label={submitLabel} isPending={verification.isPending} onPress={submitForm} />
        <Button
          variant="link"
          label={
            secondsUntilResend > 0
              ? `Send a new code in ${secondsUntilResend} s`
              : 'Send a new code'
          }
          isDisabled={secondsUntilResend > 0}
          isPending={requestCode.isPending}
          onPress={() => requestCode.mutate(email, { onSuccess: handleCodeResent })}
        />
      </View>
    </>
  );
}
