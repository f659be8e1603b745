import { countCharacters } from '@nearhand/core';
import type { ReactElement } from 'react';

import { Typography } from './Typography';

interface CharacterCounterProps {
  text: string;
  limit: number;
}

export function CharacterCounter({ text, limit }: CharacterCounterProps): ReactElement {
  const count = countCharacters(text.trim());

  return (
    <Typography
      variant="detail"
      color={count > limit ? 'danger' : 'muted'}
    >{`${count} / ${limit}`}</Typography>
  );
}
