import { hex } from '@scure/base';
import { createFakeCrypto } from '../../dev/fakes/fake-crypto';
import { crypto as nativeCrypto } from './crypto';

// The library's own WebCrypto implementation replaces its native AES module.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () =>
  jest.requireActual('expo-crypto/build/aes/ExpoCryptoAES.web'),
);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digest: (algorithm: string, bytes: BufferSource) => globalThis.crypto.subtle.digest(algorithm, bytes),
}));

const fakeCrypto = createFakeCrypto();
const plaintext = Uint8Array.of(1, 2, 3);
const parameters = { key: new Uint8Array(32).fill(7), additionalData: Uint8Array.of(9) };

describe.each([
  ['the adapter', nativeCrypto, fakeCrypto],
  ['the stand-in', fakeCrypto, nativeCrypto],
])('%s', (_name, crypto, otherCrypto) => {
  test('opens what the other implementation sealed', async () => {
    const sealedBytes = await otherCrypto.sealBytes(plaintext, parameters);
    expect(await crypto.openSealedBytes(sealedBytes, parameters)).toEqual(plaintext);
  });

  test.each([
    ['key', { key: new Uint8Array(32) }],
    ['additionalData', { additionalData: Uint8Array.of(8) }],
  ])('returns null when %s differs', async (_field, overrides) => {
    const sealedBytes = await crypto.sealBytes(plaintext, parameters);
    expect(await crypto.openSealedBytes(sealedBytes, { ...parameters, ...overrides })).toBeNull();
  });

  test.each([0, 12, 30])('returns null for sealed bytes truncated to %i', async (byteCount) => {
    const sealedBytes = await crypto.sealBytes(plaintext, parameters);
    expect(await crypto.openSealedBytes(sealedBytes.slice(0, byteCount), parameters)).toBeNull();
  });

  test('calculates the SHA-256 test vector for "abc"', async () => {
    expect(hex.encode(await crypto.calculateSha256(Uint8Array.of(0x61, 0x62, 0x63)))).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });
});
