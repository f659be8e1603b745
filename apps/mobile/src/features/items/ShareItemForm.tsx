import { emailBodySchema } from '@nearhand/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { FailureNotice } from '../../components/ui/FailureNotice';
import { EMAIL_INPUT_PROPS } from '../../components/ui/inputPresets';
import { TextField } from '../../components/ui/TextField';
import { useCreateItemShare } from '../../hooks/items/useItemMutations';
import { useSchemaForm } from '../../hooks/useSchemaForm';

export function ShareItemForm({ itemId }: { itemId: string }): ReactElement {
  const form = useSchemaForm(emailBodySchema, { email: '' });
  const createItemShare = useCreateItemShare();
  const submitForm = form.handleSubmit(
    (body) =>
      !createItemShare.isPending &&
      createItemShare.mutate({ params: { id: itemId }, body }, { onSuccess: () => form.reset() }),
  );

  return (
    <View className="gap-3">
      <TextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label="E-mail"
        icon="mail-outline"
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <FailureNotice error={createItemShare.error} />
      <Button label="Add person" isPending={createItemShare.isPending} onPress={submitForm} />
    </View>
  );
}
