import { createPhoneSchema, nameSchema, type User } from '@nearhand/core';
import type { ReactElement } from 'react';
import * as z from 'zod';

import { ModalSheet } from '../../components/ui/ModalSheet';
import { TextField } from '../../components/ui/TextField';
import { usePlatform } from '../../context/serviceContexts';
import { useUpdateUser } from '../../hooks/account/useAccountMutations';
import { useSchemaForm } from '../../hooks/useSchemaForm';

interface ProfileSheetProps {
  user: User;
  onClose: () => void;
}

export function ProfileSheet({ user, onClose }: ProfileSheetProps): ReactElement {
  const phoneSchema = createPhoneSchema(usePlatform().deviceInfo.regionCode);
  const optionalPhoneSchema = z.union([phoneSchema, z.string().trim().length(0)]);
  const form = useSchemaForm(
    z.object({ displayName: nameSchema, contactPhone: optionalPhoneSchema }),
    { displayName: user.displayName, contactPhone: user.contactPhone ?? '' },
  );
  const updateUser = useUpdateUser();
  const submitForm = form.handleSubmit(({ displayName, contactPhone }) =>
    updateUser.mutate(
      { body: { displayName, contactPhone: contactPhone || null } },
      { onSuccess: onClose },
    ),
  );

  return (
    <ModalSheet
      title="Edit profile"
      description="People you share with see your name. Your number is filled in for you when you mark something as lost."
      error={updateUser.error}
      hasUnsavedChanges={form.formState.isDirty}
      actions={[{ label: 'Save', isPending: updateUser.isPending, onPress: submitForm }]}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="displayName"
        label="Name"
        icon="person-outline"
        autoComplete="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('contactPhone')}
      />
      <TextField
        control={form.control}
        name="contactPhone"
        label="Phone (optional)"
        icon="call-outline"
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
    </ModalSheet>
  );
}
