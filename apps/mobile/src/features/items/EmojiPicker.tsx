import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Glyph } from '../../components/ui/Glyph';
import { Touchable } from '../../components/ui/Touchable';
import { Typography } from '../../components/ui/Typography';

export const DEFAULT_ITEM_EMOJI = '🔑';

const EMOJI_CHOICES = [
  { emoji: DEFAULT_ITEM_EMOJI, label: 'Key' },
  { emoji: '🎒', label: 'Backpack' },
  { emoji: '👛', label: 'Purse' },
  { emoji: '👜', label: 'Handbag' },
  { emoji: '🧳', label: 'Luggage' },
  { emoji: '💼', label: 'Briefcase' },
  { emoji: '🚲', label: 'Bicycle' },
  { emoji: '🚗', label: 'Car' },
  { emoji: '🛴', label: 'Scooter' },
  { emoji: '📷', label: 'Camera' },
  { emoji: '🎸', label: 'Guitar' },
  { emoji: '🌂', label: 'Umbrella' },
  { emoji: '🧥', label: 'Coat' },
  { emoji: '👓', label: 'Glasses' },
  { emoji: '🧸', label: 'Teddy bear' },
  { emoji: '🐕', label: 'Dog' },
  { emoji: '🐈', label: 'Cat' },
  { emoji: '📦', label: 'Box' },
];

interface EmojiPickerProps {
  selectedEmoji: string;
  onChange: (emoji: string) => void;
}

export function EmojiPicker({ selectedEmoji, onChange }: EmojiPickerProps): ReactElement {
  return (
    <View className="gap-1.5">
      <Typography variant="detailMedium">Emoji</Typography>
      <View
        role="radiogroup"
        className="flex-row flex-wrap rounded-card border border-divider bg-container p-1.5"
      >
        {EMOJI_CHOICES.map(({ emoji, label }) => (
          <Touchable
            key={emoji}
            role="radio"
            aria-label={label}
            aria-checked={emoji === selectedEmoji}
            containerStyle={{ width: '16.66%' }}
            className="h-[52px] items-center justify-center"
            onPress={() => onChange(emoji)}
          >
            <View
              className={`h-11 w-11 items-center justify-center rounded-full border-2 ${emoji === selectedEmoji ? 'border-primary bg-badge' : 'border-transparent bg-container'}`}
            >
              <Glyph text={emoji} size={22} />
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
