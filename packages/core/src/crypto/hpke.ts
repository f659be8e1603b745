import {
  AEAD_ChaCha20Poly1305,
  KDF_HKDF_SHA256,
  KEM_DHKEM_X25519_HKDF_SHA256,
} from '@panva/hpke-noble';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { CipherSuite, type KeyPair as HpkeKeyPair } from 'hpke';

const FORMAT_VERSION = 1;
const ENCAPSULATED_SECRET_OFFSET = 1;
const CIPHERTEXT_OFFSET = ENCAPSULATED_SECRET_OFFSET + 32;

const suite = new CipherSuite(KEM_DHKEM_X25519_HKDF_SHA256, KDF_HKDF_SHA256, AEAD_ChaCha20Poly1305);

/** X25519 keys in standard base64. */
export interface KeyPair {
  publicKey: string;
  privateKey: string;
}

/** Part of the HPKE `info`, so that a message of one type never opens as another. */
export type MessageType = 'location' | 'item-key' | 'recovery-key';

function getInfo(messageType: MessageType): Uint8Array {
  return utf8ToBytes(`nearhand/v${FORMAT_VERSION}/${messageType}`);
}

async function serializeKeyPair(keyPair: HpkeKeyPair): Promise<KeyPair> {
  return {
    publicKey: base64.encode(await suite.SerializePublicKey(keyPair.publicKey)),
    privateKey: base64.encode(await suite.SerializePrivateKey(keyPair.privateKey)),
  };
}

export async function generateKeyPair(): Promise<KeyPair> {
  return serializeKeyPair(await suite.GenerateKeyPair(true));
}

export async function deriveKeyPair(seed: Uint8Array): Promise<KeyPair> {
  return serializeKeyPair(await suite.DeriveKeyPair(seed, true));
}

/** Returns the base64 of the version byte, the encapsulated secret and the ciphertext. */
export async function sealMessage(
  messageType: MessageType,
  plaintext: Uint8Array,
  publicKey: string,
): Promise<string> {
  const recipientKey = await suite.DeserializePublicKey(base64.decode(publicKey));
  const { encapsulatedSecret, ciphertext } = await suite.Seal(recipientKey, plaintext, {
    info: getInfo(messageType),
  });

  return base64.encode(concatBytes(Uint8Array.of(FORMAT_VERSION), encapsulatedSecret, ciphertext));
}

/** Returns null when `message` is malformed, altered or sealed to another key. */
export async function openMessage(
  messageType: MessageType,
  message: string,
  keyPair: KeyPair,
): Promise<Uint8Array | null> {
  const recipientKeyPair = {
    publicKey: await suite.DeserializePublicKey(base64.decode(keyPair.publicKey)),
    privateKey: await suite.DeserializePrivateKey(base64.decode(keyPair.privateKey)),
  };

  try {
    const bytes = base64.decode(message);
    if (bytes[0] !== FORMAT_VERSION) {
      return null;
    }

    return await suite.Open(
      recipientKeyPair,
      bytes.slice(ENCAPSULATED_SECRET_OFFSET, CIPHERTEXT_OFFSET),
      bytes.slice(CIPHERTEXT_OFFSET),
      { info: getInfo(messageType) },
    );
  } catch {
    // Anyone can post a network report, so an invalid message is an expected input.
    return null;
  }
}
