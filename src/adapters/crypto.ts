import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
} from 'expo-crypto';
import type { Crypto } from '../services/crypto';

export const crypto: Crypto = {
  // expo-crypto's own `getRandomBytes` falls back to `Math.random` in development builds.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  calculateSha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes.slice())),
  async sealBytes(plaintext, { key, additionalData }) {
    const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key), {
      additionalData,
    });
    return sealedData.combined();
  },
  async openSealedBytes(sealedBytes, { key, additionalData }) {
    const encryptionKey = await AESEncryptionKey.import(key);
    try {
      return await aesDecryptAsync(AESSealedData.fromCombined(sealedBytes), encryptionKey, {
        additionalData,
      });
    } catch {
      return null;
    }
  },
};
