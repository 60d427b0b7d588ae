export interface Crypto {
  getRandomBytes(byteCount: number): Uint8Array;
}
