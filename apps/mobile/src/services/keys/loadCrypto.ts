import type * as Crypto from '@nearhand/core/crypto';

/** The encryption modules are slow to evaluate on Hermes, so they load on first use. */
export function loadCrypto(): Promise<typeof Crypto> {
  return import('@nearhand/core/crypto');
}
