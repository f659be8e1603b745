import { expect, it } from 'vitest';

import { timestampSchema } from '../schemas/primitives';

it.each([
  ['2030-01-01T12:00:00Z', true],
  ['2030-01-01T12:00:00.123456+05:30', true],
  ['1970-01-01T00:00:00Z', true],
  ['2030-01-01T12:00:00', false],
  ['2030-02-30T12:00:00Z', false],
  ['1970-01-01T00:00:00+05:00', false],
  ['9999-12-31T23:59:59-05:00', false],
])('timestampSchema counts %s as valid: %s', (timestamp, expected) => {
  expect(timestampSchema.safeParse(timestamp).success).toBe(expected);
});
