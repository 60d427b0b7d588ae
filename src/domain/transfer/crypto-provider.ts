type CipherParameters = {
  /** 32 bytes. */
  key: Uint8Array;
  /** Authenticated, and not part of the sealed bytes. */
  additionalData: Uint8Array;
};

export interface CryptoProvider {
  getRandomBytes(byteCount: number): Uint8Array;
  calculateSha256(bytes: Uint8Array): Promise<Uint8Array>;
  /** AES-256-GCM. Returns a random 12-byte nonce, the ciphertext and the 16-byte tag, concatenated. */
  sealBytes(plaintext: Uint8Array, parameters: CipherParameters): Promise<Uint8Array>;
  /** Returns `null` when `sealedBytes` is truncated or altered, or `parameters` differ from those that sealed it. */
  openSealedBytes(sealedBytes: Uint8Array, parameters: CipherParameters): Promise<Uint8Array | null>;
}
