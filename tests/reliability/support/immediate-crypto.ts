import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';
import { concatenateBytes } from '../../../src/domain/transfer/bytes';
import type { Crypto } from '../../../src/services/crypto';

const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** Unlike Web Crypto, it settles without real time passing, so fake timers cannot make it time out. */
export function createImmediateCrypto(): Crypto {
  return {
    getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    calculateSha256: async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()),
    async sealBytes(plaintext, { key, additionalData }) {
      const nonce = randomBytes(NONCE_BYTE_COUNT);
      const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
      return concatenateBytes([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
    },
    async openSealedBytes(sealedBytes, { key, additionalData }) {
      const decipher = createDecipheriv('aes-256-gcm', key, sealedBytes.subarray(0, NONCE_BYTE_COUNT));
      decipher.setAAD(additionalData).setAuthTag(sealedBytes.subarray(-TAG_BYTE_COUNT));
      return concatenateBytes([
        decipher.update(sealedBytes.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT)),
        decipher.final(),
      ]);
    },
  };
}
