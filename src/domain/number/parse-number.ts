import type { ParseResult } from '../text/parse-result';
import type { Fraction } from './fraction';
import { parseNumberWords } from './number-words';

export type NumberCause = 'unrecognized' | 'ambiguous' | 'negative' | 'tooLarge' | 'tooPrecise';

/**
 * Whether values in the thousands occur, which decides how `1.500` is read:
 * 1500 when `likely` (grams, lira), 1,5 when `implausible` (kilograms), and ambiguous when `unknown`.
 */
export type ThousandsLikelihood = 'likely' | 'implausible' | 'unknown';

type NumberResult = ParseResult<Fraction, NumberCause>;

// Together these keep every numerator a safe integer.
const MAX_INTEGER_DIGIT_COUNT = 9;
const MAX_DECIMAL_DIGIT_COUNT = 6;

/** Each pattern captures the integer part and the decimal part. */
const DECIMAL_PATTERNS = [
  /^(?=[.,]?\d)(\d*)(?:[.,](\d*))?$/, // 1234,5 and 1234.5
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, // 1.234,5
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,234.5
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d*))?$/, // 1 234,5
];

/** Reads `1/2`, `1 1/2` and `2 bucuk`. */
function parseMixedFraction(text: string): Fraction | null {
  const match = /^(?:(\d{1,6}) )?(\d{1,2}) ?\/ ?(\d{1,2})$/.exec(text.replace(/(\d) ?bucuk$/, '$1 1/2'));
  if (!match) return null;
  const [integer, numerator, denominator] = [Number(match[1] ?? 0), Number(match[2]), Number(match[3])];
  // `11/2` is more often `1 1/2` without its space than 5,5.
  return numerator < denominator ? { numerator: integer * denominator + numerator, denominator } : null;
}

function parseDecimalDigits(text: string): NumberResult {
  const match = DECIMAL_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match) return { isValid: false, cause: 'unrecognized' };

  const integerDigits = (match[1] ?? '').replace(/\D/g, '');
  const decimalDigits = match[2] ?? '';
  if (integerDigits.length > MAX_INTEGER_DIGIT_COUNT) return { isValid: false, cause: 'tooLarge' };
  if (decimalDigits.length > MAX_DECIMAL_DIGIT_COUNT) return { isValid: false, cause: 'tooPrecise' };
  return {
    isValid: true,
    value: { numerator: Number(integerDigits + decimalDigits), denominator: 10 ** decimalDigits.length },
  };
}

/** Reads one number in digits or Turkish words. `normalizedText` comes from `normalizeSearchText`. */
export function parseNumber(normalizedText: string, thousands: ThousandsLikelihood): NumberResult {
  if (/^(?:- ?[\d.,]|eksi )/.test(normalizedText)) return { isValid: false, cause: 'negative' };

  const fraction = parseMixedFraction(normalizedText) ?? parseNumberWords(normalizedText);
  if (fraction) return { isValid: true, value: fraction };

  if (/^[1-9]\d{0,2}\.\d{3}$/.test(normalizedText)) {
    if (thousands === 'unknown') return { isValid: false, cause: 'ambiguous' };
    if (thousands === 'likely') return parseDecimalDigits(normalizedText.replace('.', ''));
  }
  // `1,500 g` is 1,5 g by Turkish rules, but the padding zeros suggest English digit grouping.
  if (thousands === 'likely' && /^[1-9]\d{0,2},\d\d0$/.test(normalizedText)) {
    return { isValid: false, cause: 'ambiguous' };
  }
  return parseDecimalDigits(normalizedText);
}
