import { hexToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getBeaconId, parseEddystoneUid } from '../beaconId';

const BEACON_ID = '00112233445566778899aabbccddeeff';

describe('getBeaconId', () => {
  it('keeps an Eddystone-UID', () => {
    expect(getBeaconId(BEACON_ID.toUpperCase())).toBe(BEACON_ID);
  });

  it.each(['TAG-001', ' tag-001 '])('hashes the serial %j', (serial) => {
    // printf TAG-001 | sha256sum
    expect(getBeaconId(serial)).toBe('d486e6db2c140669fa6777646248d34f');
  });
});

describe('parseEddystoneUid', () => {
  it.each([
    ['a UID frame', `00ee${BEACON_ID}0000`, BEACON_ID],
    ['a UID frame without its reserved bytes', `00ee${BEACON_ID}`, BEACON_ID],
    ['a truncated frame', `00ee${BEACON_ID.slice(2)}`, null],
    ['a URL frame', `10ee${BEACON_ID}`, null],
    ['empty data', '', null],
  ])('reads %s', (_description, serviceData, expected) => {
    expect(parseEddystoneUid(hexToBytes(serviceData))).toBe(expected);
  });

  it('returns null or a beaconId for arbitrary bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 31, size: 'max' }), (serviceData) => {
        expect(String(parseEddystoneUid(serviceData))).toMatch(/^(null|[0-9a-f]{32})$/);
      }),
      { seed: 20300101, numRuns: 5000 },
    );
  });
});
