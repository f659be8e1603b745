import type { ReactElement } from 'react';
import { Text } from 'react-native';

interface GlyphProps {
  text: string;
  size: number;
}

/** An emoji or initials that act as an icon, and so keep their size when the text size changes. */
export function Glyph({ text, size }: GlyphProps): ReactElement {
  return (
    <Text
      aria-hidden
      maxFontSizeMultiplier={1}
      className="text-center font-medium text-white"
      style={{ fontSize: size, lineHeight: size * 1.3 }}
    >
      {text}
    </Text>
  );
}
