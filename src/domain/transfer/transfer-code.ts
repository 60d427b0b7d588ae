import { base32crockford } from '@scure/base';
import type { CryptoProvider } from './crypto-provider';

/** A home's key or a backup's recovery code: 128 random bits as 26 characters of Crockford's Base32. */
export type TransferCode = string;

export const TRANSFER_CODE_PATTERN = /^[0-9A-HJKMNP-TV-Z]{26}$/;

const CODE_BYTE_COUNT = 16;

export function createTransferCode(crypto: CryptoProvider): TransferCode {
  return base32crockford.encode(crypto.getRandomBytes(CODE_BYTE_COUNT));
}

/** Ignores case and separators, and reads letters that resemble 0 and 1 as those digits. */
export function normalizeCodeText(text: string): string {
  return text
    .toUpperCase()
    .replace(/[OÖ]/g, '0')
    .replace(/[IİL]/g, '1')
    .replace(/[^0-9A-Z]/g, '');
}

export function parseTransferCode(text: string): TransferCode | null {
  const code = normalizeCodeText(text);
  return TRANSFER_CODE_PATTERN.test(code) ? code : null;
}

/** Returns five groups of four characters and one of six. */
export function splitTransferCode(code: TransferCode): string[] {
  return code.match(/.{6}$|.{4}/g) ?? [];
}
