import { type InputTextCause, normalizeInputText } from '../text/normalize-input-text';
import type { ParseResult } from '../text/parse-result';
import { expandUpcE, isValidGtin } from './gtin';

export type BarcodeCause = InputTextCause | 'notDigits' | 'tooShort';

// The range that Open Food Facts accepts, counted without leading zeros.
const MIN_DIGIT_COUNT = 4;
const MAX_DIGIT_COUNT = 40;

function removeLeadingZeros(digits: string): string {
  return digits.replace(/^0+/, '');
}

function parseDigits(text: string): ParseResult<string, BarcodeCause> {
  const input = normalizeInputText(text);
  if (!input.isValid) return input;
  if (!/^\d[\d -]*$/.test(input.value)) return { isValid: false, cause: 'notDigits' };

  const digits = input.value.replace(/\D/g, '');
  const digitCount = removeLeadingZeros(digits).length;
  if (digitCount < MIN_DIGIT_COUNT) return { isValid: false, cause: 'tooShort' };
  if (digitCount > MAX_DIGIT_COUNT) return { isValid: false, cause: 'tooLong' };
  return { isValid: true, value: digits };
}

/** Pads as Open Food Facts does, so that the UPC-A and EAN-13 forms of a code are one key. */
function createStorageKey(digits: string): string {
  const significantDigits = removeLeadingZeros(digits);
  return significantDigits.padStart(significantDigits.length <= 8 ? 8 : 13, '0');
}

/**
 * Reads a typed barcode. A wrong check digit or a non-standard length is reported and not refused,
 * because the product database holds such codes. Eight digits are tried as EAN-8, then as UPC-E.
 */
export function parseBarcodeInput(
  text: string,
): ParseResult<{ barcode: string; hasValidCheckDigit: boolean }, BarcodeCause> {
  const digits = parseDigits(text);
  if (!digits.isValid) return digits;

  const gtin = isValidGtin(digits.value) ? digits.value : expandUpcE(digits.value);
  return {
    isValid: true,
    value: { barcode: createStorageKey(gtin ?? digits.value), hasValidCheckDigit: gtin !== null },
  };
}

/** Returns the storage key of `text`. Like Open Food Facts, it does not expand UPC-E, so a key maps to itself. */
export function normalizeBarcode(text: string): string | null {
  const digits = parseDigits(text);
  return digits.isValid ? createStorageKey(digits.value) : null;
}
