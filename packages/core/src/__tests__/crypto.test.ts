import { base64 } from '@scure/base';
import fc from 'fast-check';
import { assert, describe, expect, it } from 'vitest';

import {
  decryptLocation,
  deriveAccountKey,
  encryptLocation,
  generateKeyPair,
  generateRecoveryKey,
  getApprovalCode,
  openItemKey,
  openRecoveryKey,
  sealItemKey,
  sealRecoveryKey,
} from '../crypto';
import { sealMessage } from '../crypto/hpke';
import { locationFixSchema } from '../schemas/location';
import { recoveryKeySchema } from '../schemas/text';

const FIX = {
  lat: 37.7664,
  lng: -122.4481,
  accuracyM: 12.5,
  observedAt: '2030-01-01T12:00:17.250Z',
};
const NOW_MS = Date.parse(FIX.observedAt);
const FUZZ_OPTIONS = { seed: 20300101, numRuns: 100 };

// Stored data has this format, so these values must open in every later release.
const VERSION_1_VECTOR = {
  recoveryKey: '0123456789ABCDEFGHJKMNPQRSTVWXYZ',
  accountPublicKey: '0Ut1em3UgPCdGBKmnzVqPXJrhUplMLEV66pLpz1s5Ac=',
  approvalCode: '9EWGNRD0MA6GKMXD',
  itemPublicKey: '5xXygEdcSOQOEluytSPWQwV8SGhoHFsyRrd0vnpC1jw=',
  keyEnvelope:
    'Adt3nch/ERDnenVW1BZJNIja+aVuHy9DVe9m75hASi9kl8aqyrjRJDpXMJBAMdGxKvMTyCEqfioCvI0F6kfpFs4YvTnPZUkrUTLQENb/4rsS',
  encryptedBlob:
    'Af755FjMTCswurWpUVqrrEDsGu4uprJKGOzQn/QseZ5vLY/xzODLmDV4BXG1JoHh3gc8lb2uvhmlcMc/ZKx3yQAftYB4MjgdpPsOUkcT/n1X',
};

describe('format version 1', () => {
  it('derives the same account key from a recovery key', async () => {
    const accountKey = await deriveAccountKey(VERSION_1_VECTOR.recoveryKey);

    expect(accountKey.publicKey).toBe(VERSION_1_VECTOR.accountPublicKey);
  });

  it('derives the same approval code from a public key', () => {
    expect(getApprovalCode(VERSION_1_VECTOR.accountPublicKey)).toBe(VERSION_1_VECTOR.approvalCode);
  });

  it('opens a stored blob with only the recovery key', async () => {
    const { recoveryKey, keyEnvelope, itemPublicKey, encryptedBlob } = VERSION_1_VECTOR;
    const itemKey = await openItemKey(
      keyEnvelope,
      itemPublicKey,
      await deriveAccountKey(recoveryKey),
    );
    assert(itemKey);

    expect(await decryptLocation(encryptedBlob, itemKey, NOW_MS)).toEqual(FIX);
  });
});

describe('location blobs', () => {
  async function createBlob(fix = FIX) {
    const itemKey = await generateKeyPair();
    return { itemKey, blob: await encryptLocation(fix, itemKey.publicKey) };
  }

  it('decrypt to the same fix', async () => {
    const { itemKey, blob } = await createBlob();

    expect(await decryptLocation(blob, itemKey, NOW_MS)).toEqual(FIX);
  });

  it.each([FIX, { ...FIX, lat: 1, lng: 0, accuracyM: 0 }])('have 81 bytes for %j', async (fix) => {
    expect(base64.decode((await createBlob(fix)).blob)).toHaveLength(81);
  });

  it('differ for the same fix', async () => {
    const { itemKey, blob } = await createBlob();

    expect(await encryptLocation(FIX, itemKey.publicKey)).not.toBe(blob);
  });

  it('do not open with another key', async () => {
    const { blob } = await createBlob();

    expect(await decryptLocation(blob, await generateKeyPair(), NOW_MS)).toBeNull();
  });

  it.each([{ lat: 91 }, { lng: NaN }, { observedAt: '2035-01-01T00:00:00Z' }])(
    'are invalid with %o',
    async (fault) => {
      const { itemKey, blob } = await createBlob({ ...FIX, ...fault });

      expect(await decryptLocation(blob, itemKey, NOW_MS)).toBeNull();
    },
  );

  it('do not open after a change to any byte', async () => {
    const { itemKey, blob } = await createBlob();
    const bytes = base64.decode(blob);

    for (const [index, byte] of bytes.entries()) {
      const alteredBlob = base64.encode(bytes.with(index, byte ^ 1));

      expect(await decryptLocation(alteredBlob, itemKey, NOW_MS)).toBeNull();
    }
  });

  it('give null for arbitrary text', async () => {
    const itemKey = await generateKeyPair();
    const versionedBlobs = fc
      .uint8Array({ maxLength: 120, size: 'max' })
      .map((bytes) => base64.encode(Uint8Array.of(1, ...bytes)));

    await fc.assert(
      fc.asyncProperty(fc.oneof(fc.string({ unit: 'binary' }), versionedBlobs), async (blob) => {
        expect(await decryptLocation(blob, itemKey, NOW_MS)).toBeNull();
      }),
      FUZZ_OPTIONS,
    );
  });

  it('give null or a valid fix for arbitrary plaintext from anyone with the public key', async () => {
    const itemKey = await generateKeyPair();
    const numbers = fc.oneof(fc.double(), fc.integer({ min: -90, max: 90 }));

    await fc.assert(
      fc.asyncProperty(fc.array(numbers, { minLength: 3, maxLength: 4 }), async (values) => {
        const view = new DataView(new ArrayBuffer(values.length * 8));
        values.forEach((value, index) => view.setFloat64(index * 8, value));
        const blob = await sealMessage('location', new Uint8Array(view.buffer), itemKey.publicKey);

        const fix = await decryptLocation(blob, itemKey, NOW_MS);

        expect(locationFixSchema.nullable().parse(fix)).toEqual(fix);
      }),
      FUZZ_OPTIONS,
    );
  });
});

describe('envelopes', () => {
  it('pass an item key to the holder of an account key', async () => {
    const [itemKey, accountKey] = await Promise.all([generateKeyPair(), generateKeyPair()]);

    const envelope = await sealItemKey(itemKey, accountKey.publicKey);

    expect(await openItemKey(envelope, itemKey.publicKey, accountKey)).toEqual(itemKey);
  });

  it('pass a recovery key to a new device', async () => {
    const deviceKey = await generateKeyPair();
    const recoveryKey = recoveryKeySchema.parse(generateRecoveryKey());

    const envelope = await sealRecoveryKey(recoveryKey, deviceKey.publicKey);

    expect(await openRecoveryKey(envelope, deviceKey)).toBe(recoveryKey);
  });

  it('do not accept a location blob of the same length', async () => {
    const key = await generateKeyPair();

    const blob = await encryptLocation(FIX, key.publicKey);

    expect(await openItemKey(blob, key.publicKey, key)).toBeNull();
  });
});
