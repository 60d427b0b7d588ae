import { hex } from '@scure/base';
import type { CryptoProvider } from '../transfer/crypto-provider';

const DEVICE_ID_BYTE_COUNT = 8;

export function createDeviceId(crypto: CryptoProvider): string {
  return hex.encode(crypto.getRandomBytes(DEVICE_ID_BYTE_COUNT));
}
