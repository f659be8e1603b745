import { describe, expect, it } from 'vitest';

import {
  emailSchema,
  emojiSchema,
  messageSchema,
  nameSchema,
  recoveryKeySchema,
  serialSchema,
  signInCodeSchema,
} from '../schemas/text';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

describe('nameSchema', () => {
  it.each(['🔑🎒', FAMILY_EMOJI.repeat(40), 'e\u0301'.repeat(40), '李', "O'Neil"])(
    'accepts %s',
    (name) => {
      expect(nameSchema.parse(` ${name}\n`)).toBe(name);
    },
  );

  it.each([
    '',
    '   ',
    'x'.repeat(41),
    'a\0',
    'a\ud800',
    '\u200b',
    'a\nb',
    `a${'\u0301'.repeat(2000)}`,
  ])('rejects input %#', (name) => {
    expect(nameSchema.safeParse(name).success).toBe(false);
  });
});

it.each([
  [160, true],
  [161, false],
])('messageSchema counts %i emoji as valid: %s', (count, expected) => {
  expect(messageSchema.safeParse(FAMILY_EMOJI.repeat(count)).success).toBe(expected);
});

it.each([
  [FAMILY_EMOJI, true],
  ['🇩🇪', true],
  ['🔑🎒', false],
  ['', false],
])('emojiSchema counts %j as one emoji: %s', (emoji, expected) => {
  expect(emojiSchema.safeParse(emoji).success).toBe(expected);
});

it('serialSchema ignores letter case', () => {
  expect(serialSchema.parse(' tag-001 ')).toBe('TAG-001');
});

describe('emailSchema', () => {
  it.each([
    [' Ada@Example.COM ', 'ada@example.com'],
    ['\u202aada@example.com\u202c', 'ada@example.com'],
    ['a&b=c@example.xn--p1ai', 'a&b=c@example.xn--p1ai'],
    ["o'neil+keys@mail.example.co.uk", "o'neil+keys@mail.example.co.uk"],
  ])('reads %j', (input, expected) => {
    expect(emailSchema.parse(input)).toBe(expected);
  });

  it.each([
    'ada',
    'ada@example',
    'ada@example.com, eve@example.com',
    'ada@example.com\r\nBcc: eve@example.com',
  ])('rejects %j', (input) => {
    expect(emailSchema.safeParse(input).success).toBe(false);
  });
});

describe('signInCodeSchema', () => {
  it.each(['012345', '012 345', '012-345', '012\u2013345', ' 012345\n', '０１２３４５'])(
    'reads %j',
    (input) => {
      expect(signInCodeSchema.parse(input)).toBe('012345');
    },
  );

  it.each(['12345', '1234567', '12345a'])('rejects %j', (input) => {
    expect(signInCodeSchema.safeParse(input).success).toBe(false);
  });
});

describe('recoveryKeySchema', () => {
  it.each(['0123-4567-89ab-cdef-ghjk-mnpq-rstv-wxyz', 'Ol23 4567 89AB CDEF\nGHJK MNPQ RSTV WXYZ'])(
    'reads %j',
    (input) => {
      expect(recoveryKeySchema.parse(input)).toBe('0123456789ABCDEFGHJKMNPQRSTVWXYZ');
    },
  );

  it.each(['A'.repeat(31), 'U'.repeat(32)])('rejects %s', (input) => {
    expect(recoveryKeySchema.safeParse(input).success).toBe(false);
  });
});
