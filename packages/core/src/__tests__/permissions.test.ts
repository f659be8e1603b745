import { expect, it } from 'vitest';

import { canChangeLostMode } from '../permissions';

it.each([
  ['owner', true, true],
  ['owner', false, true],
  ['familyMember', true, false],
  ['familyMember', false, true],
  ['sharee', false, false],
] as const)(
  'role %s with isSetByOwner %s can change lost mode: %s',
  (role, isSetByOwner, expected) => {
    const lostMode = {
      enabled: true,
      message: '',
      contact: '',
      enabledAt: '2030-01-01T12:00:00Z',
      isSetByOwner,
    };

    expect(canChangeLostMode(role, lostMode)).toBe(expected);
  },
);
