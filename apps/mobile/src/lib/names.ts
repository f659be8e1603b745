import { MAX_NAME_LENGTH } from '@nearhand/core';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

function truncateText(text: string, maxLength: number): string {
  return [...splitGraphemes(text)].slice(0, maxLength).join('');
}

/** Shortens a name that the operating system or a peripheral supplied to a valid one. */
export function truncateName(name: string): string {
  return truncateText(name.trim(), MAX_NAME_LENGTH).trim();
}

export function getInitials(displayName: string): string {
  const words = displayName.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => truncateText(word, 1).toUpperCase()).join('');
}

function foldName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Ignores letter case, extra spaces, and the curly quotes that phone keyboards substitute. */
export function areNamesEquivalent(first: string, second: string): boolean {
  return foldName(first) === foldName(second);
}
