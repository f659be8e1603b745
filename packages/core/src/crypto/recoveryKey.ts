import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base32crockford, base64 } from '@scure/base';

import { deriveKeyPair, openMessage, sealMessage, type KeyPair } from './hpke';

const RECOVERY_KEY_BYTES = 20;
const ACCOUNT_KEY_SEED_BYTES = 32;
const APPROVAL_CODE_BYTES = 10;

/** Returns 160 random bits as 32 Crockford base32 characters. */
export function generateRecoveryKey(): string {
  return base32crockford.encode(randomBytes(RECOVERY_KEY_BYTES));
}

/** The account key is a function of the recovery key, so the server stores no copy of either. */
export function deriveAccountKey(recoveryKey: string): Promise<KeyPair> {
  const info = utf8ToBytes('nearhand/v1/account-key');
  const secret = base32crockford.decode(recoveryKey);

  return deriveKeyPair(hkdf(sha256, secret, undefined, info, ACCOUNT_KEY_SEED_BYTES));
}

/** Returns the 80-bit fingerprint that the user compares on both devices before an approval. */
export function getApprovalCode(devicePublicKey: string): string {
  const digest = sha256(base64.decode(devicePublicKey));
  return base32crockford.encode(digest.subarray(0, APPROVAL_CODE_BYTES));
}

export function sealRecoveryKey(recoveryKey: string, devicePublicKey: string): Promise<string> {
  return sealMessage('recovery-key', base32crockford.decode(recoveryKey), devicePublicKey);
}

export async function openRecoveryKey(
  keyEnvelope: string,
  deviceKey: KeyPair,
): Promise<string | null> {
  const secret = await openMessage('recovery-key', keyEnvelope, deviceKey);
  return secret?.length === RECOVERY_KEY_BYTES ? base32crockford.encode(secret) : null;
}
