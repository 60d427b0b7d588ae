import type { Crypto } from '../../src/services/crypto';

/** Real cryptography on the Web Crypto API, which both Node and browsers provide. */
export function createFakeCrypto(): Crypto {
  return { getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)) };
}
