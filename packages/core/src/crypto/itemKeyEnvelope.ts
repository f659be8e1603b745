import { base64 } from '@scure/base';

import { openMessage, sealMessage, type KeyPair } from './hpke';

const PRIVATE_KEY_BYTES = 32;

export function sealItemKey(itemKey: KeyPair, accountPublicKey: string): Promise<string> {
  return sealMessage('item-key', base64.decode(itemKey.privateKey), accountPublicKey);
}

/** Returns null unless `keyEnvelope` holds a private key that was sealed to `accountKey`. */
export async function openItemKey(
  keyEnvelope: string,
  itemPublicKey: string,
  accountKey: KeyPair,
): Promise<KeyPair | null> {
  const privateKey = await openMessage('item-key', keyEnvelope, accountKey);
  if (privateKey?.length !== PRIVATE_KEY_BYTES) {
    return null;
  }

  return { publicKey: itemPublicKey, privateKey: base64.encode(privateKey) };
}
