import { nameSchema } from '@nearhand/core';
import type { ReactElement } from 'react';
import * as z from 'zod';

import { HeroScreen } from '../components/HeroScreen';
import { Button } from '../components/ui/Button';
import { FailureNotice } from '../components/ui/FailureNotice';
import { TextField } from '../components/ui/TextField';
import { TitleBlock } from '../components/ui/TitleBlock';
import { IconHero } from '../features/signIn/IconHero';
import { useUpdateUser } from '../hooks/account/useAccountMutations';
import { useSchemaForm } from '../hooks/useSchemaForm';

const profileSchema = z.object({ displayName: nameSchema });

export function ProfileSetupScreen(): ReactElement {
  const form = useSchemaForm(profileSchema, { displayName: '' });
  const updateUser = useUpdateUser();
  const submitForm = form.handleSubmit((body) => updateUser.mutate({ body }));

  return (
    <HeroScreen hero={<IconHero icon="person-outline" />}>
      <TitleBlock
        title="What should we call you?"
        description="People you share with will see this name."
      />
      <TextField
        control={form.control}
        name="displayName"
        label="Your name"
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <FailureNotice error={updateUser.error} />
      <Button label="Continue" isPending={updateUser.isPending} onPress={submitForm} />
    </HeroScreen>
  );
}
