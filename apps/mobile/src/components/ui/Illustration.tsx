import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Glyph } from './Glyph';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

// The centre of each emoji on the ring, as fractions of the ring's diameter.
const EMOJI_POSITIONS = [
  { x: 0.03, y: 0.3 },
  { x: 0.96, y: 0.25 },
  { x: 0.92, y: 0.82 },
];

export interface IllustrationProps {
  icon: IconName;
  tone?: Tone;
  emojis?: string[];
  size?: number;
}

export function Illustration({
  icon,
  tone = 'accent',
  emojis = [],
  size = 128,
}: IllustrationProps): ReactElement {
  const emojiDiameter = size * 0.3;

  return (
    <View
      aria-hidden
      className="items-center justify-center self-center rounded-full border border-divider"
      style={{ width: size, height: size }}
    >
      <View
        className={`h-[63%] w-[63%] items-center justify-center rounded-full ${TONES[tone].fillClassName}`}
      >
        <Icon name={icon} size={size * 0.29} color={TONES[tone].icon} />
      </View>
      {EMOJI_POSITIONS.slice(0, emojis.length).map(({ x, y }, index) => (
        <View
          key={index}
          className="absolute items-center justify-center rounded-full border border-divider bg-container"
          style={{
            width: emojiDiameter,
            height: emojiDiameter,
            left: x * size - emojiDiameter / 2,
            top: y * size - emojiDiameter / 2,
          }}
        >
          <Glyph text={emojis[index] ?? ''} size={emojiDiameter * 0.45} />
        </View>
      ))}
    </View>
  );
}
