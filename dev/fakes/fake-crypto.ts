import { concatenateBytes } from '../../src/domain/transfer/bytes';
import type { Crypto } from '../../src/services/crypto';

const NONCE_BYTE_COUNT = 12;

function getRandomBytes(byteCount: number) {
  return crypto.getRandomValues(new Uint8Array(byteCount));
}

function importKey(key: Uint8Array) {
  return crypto.subtle.importKey('raw', key.slice(), 'AES-GCM', false, ['encrypt', 'decrypt']);
}

/** Real cryptography on the Web Crypto API, which both Node and browsers provide. */
export function createFakeCrypto(): Crypto {
  return {
    getRandomBytes,
    calculateSha256: async (bytes) => new Uint8Array(await crypto.subtle.digest('SHA-256', bytes.slice())),
    async sealBytes(plaintext, { key, additionalData }) {
      const iv = getRandomBytes(NONCE_BYTE_COUNT);
      const algorithm = { name: 'AES-GCM', iv, additionalData: additionalData.slice() };
      const ciphertext = await crypto.subtle.encrypt(algorithm, await importKey(key), plaintext.slice());
      return concatenateBytes([iv, new Uint8Array(ciphertext)]);
    },
    async openSealedBytes(sealedBytes, { key, additionalData }) {
      const iv = sealedBytes.slice(0, NONCE_BYTE_COUNT);
      const algorithm = { name: 'AES-GCM', iv, additionalData: additionalData.slice() };
      return crypto.subtle.decrypt(algorithm, await importKey(key), sealedBytes.slice(NONCE_BYTE_COUNT)).then(
        (plaintext) => new Uint8Array(plaintext),
        () => null,
      );
    },
  };
}
