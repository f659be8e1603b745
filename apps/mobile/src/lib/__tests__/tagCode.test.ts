import { serialSchema } from '@nearhand/core';
import fc from 'fast-check';

import { getFinderUrl, parseTagCode } from '../tagCode';

const FUZZ_OPTIONS = { seed: 20260302, numRuns: 2000 };
const SERVER_URL = 'https://nearhand.example.com';

const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'binary', maxLength: 200 }));

it.each([
  [' tag-001\n', 'TAG-001'],
  [`${SERVER_URL}/finder/tag%2F001?source=label`, 'TAG/001'],
  ['0xEDD1EBEAC04E5DEFA017 0x0BDB87539B67', 'EDD1EBEAC04E5DEFA0170BDB87539B67'],
  ['edd1ebea-c04e-5def-a017-0bdb87539b67', 'EDD1EBEAC04E5DEFA0170BDB87539B67'],
  [`${SERVER_URL}/finder/%E0%A4%A`, null],
  ['https://example.com/menu', null],
  ['WIFI:S:Cafe;P:secret;;', null],
  ['   ', null],
])('parses %j as %j', (code, expectedSerial) => {
  expect(parseTagCode(code)).toBe(expectedSerial);
});

it('returns null or a valid serial for any text', () => {
  const prefixArbitrary = fc.constantFrom(
    '',
    '0x',
    'https://',
    `${SERVER_URL}/finder/`,
    `${SERVER_URL}/finder/%`,
  );

  const property = fc.property(prefixArbitrary, textArbitrary, (prefix, text) => {
    expect(serialSchema.nullable().safeParse(parseTagCode(prefix + text)).success).toBe(true);
  });

  fc.assert(property, FUZZ_OPTIONS);
});

it('reads any serial back from its own label', () => {
  const serialArbitrary = textArbitrary
    .map((text) => serialSchema.safeParse(text).data)
    .filter(Boolean);

  const property = fc.property(serialArbitrary, (serial) => {
    expect(parseTagCode(getFinderUrl(SERVER_URL, serial))).toBe(serial);
  });

  fc.assert(property, FUZZ_OPTIONS);
});
