import { MAX_NAME_LENGTH, nameSchema, serialSchema } from '@nearhand/core';
import { useEffect, useState, type ReactElement } from 'react';
import * as z from 'zod';

import { DiscardGuard } from '../components/DiscardGuard';
import { StackScreen } from '../components/StackScreen';
import { Button } from '../components/ui/Button';
import { FailureNotice } from '../components/ui/FailureNotice';
import { UPPERCASE_INPUT_PROPS } from '../components/ui/inputPresets';
import { Notice } from '../components/ui/Notice';
import { TextField } from '../components/ui/TextField';
import { DEFAULT_ITEM_EMOJI, EmojiPicker } from '../features/items/EmojiPicker';
import { useCreateItem } from '../hooks/items/useItemMutations';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { normalizeSerial } from '../lib/tagCode';
import type { ScreenProps } from '../navigation/routeParams';
import { openTab } from '../navigation/useAppNavigation';

const newItemSchema = z.object({
  serial: z.string().overwrite(normalizeSerial).pipe(serialSchema),
  name: nameSchema,
});

export function NewItemScreen({ navigation, route }: ScreenProps<'NewItem'>): ReactElement {
  const { kind, serial } = route.params;
  const form = useSchemaForm(newItemSchema, { serial: serial ?? '', name: '' });
  const [emoji, setEmoji] = useState(DEFAULT_ITEM_EMOJI);
  const creation = useCreateItem();
  const submitForm = form.handleSubmit((values) => creation.mutate({ ...values, kind, emoji }));

  // An effect, so that the discard guard is off before the screen closes.
  useEffect(() => {
    if (creation.isSuccess) {
      openTab(navigation, 'Items');
    }
  }, [creation.isSuccess, navigation]);

  const footer = (
    <>
      <FailureNotice error={creation.error} />
      <Button label="Add item" isPending={creation.isPending} onPress={submitForm} />
    </>
  );

  return (
    <StackScreen title="New item" footer={footer}>
      {serial === undefined ? (
        <TextField
          {...UPPERCASE_INPUT_PROPS}
          control={form.control}
          name="serial"
          label="Serial number"
          icon="barcode-outline"
          autoFocus
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('name')}
        />
      ) : (
        <Notice
          tone="success"
          icon="checkmark-circle-outline"
          text={kind === 'tag' ? `Found tag ${serial.toUpperCase()}` : 'Found your key finder'}
        />
      )}
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="What is it attached to?"
        characterLimit={MAX_NAME_LENGTH}
        returnKeyType="done"
      />
      <EmojiPicker selectedEmoji={emoji} onChange={setEmoji} />
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty && !creation.isSuccess} />
    </StackScreen>
  );
}
