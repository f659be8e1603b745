import type { Item } from '@nearhand/core';
import { useState, type ReactElement } from 'react';

import { useUpdateItem } from '../../hooks/items/useItemMutations';
import { NAME_FIELD } from '../forms/promptFields';
import { TextPromptSheet } from '../forms/TextPromptSheet';
import { EmojiPicker } from './EmojiPicker';

interface RenameItemSheetProps {
  item: Item;
  onClose: () => void;
}

export function RenameItemSheet({ item, onClose }: RenameItemSheetProps): ReactElement {
  const [emoji, setEmoji] = useState(item.emoji);
  const updateItem = useUpdateItem();

  return (
    <TextPromptSheet
      title="Rename item"
      field={{ ...NAME_FIELD, autoFocus: false }}
      initialText={item.name}
      submitLabel="Save"
      status={updateItem}
      onSubmit={(name) =>
        updateItem.mutate(
          { params: { id: item.id }, body: { name, emoji } },
          { onSuccess: onClose },
        )
      }
      onClose={onClose}
    >
      <EmojiPicker selectedEmoji={emoji} onChange={setEmoji} />
    </TextPromptSheet>
  );
}
