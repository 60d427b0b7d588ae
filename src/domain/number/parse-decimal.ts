import { type InputTextCause, normalizeInputText } from '../text/normalize-input-text';
import type { ParseResult } from '../text/parse-result';
import { scaleFraction } from './fraction';
import { type NumberCause, parseNumber } from './parse-number';

export type DecimalCause = InputTextCause | NumberCause | 'zero';

/** Reads a number without a unit. A nutrient can be zero; a weight or a piece size sets `isZeroAllowed` to false. */
export function parseDecimalInput(
  text: string,
  { isZeroAllowed = true } = {},
): ParseResult<number, DecimalCause> {
  const input = normalizeInputText(text);
  if (!input.isValid) return input;

  const number = parseNumber(input.value, 'unknown');
  if (!number.isValid) return number;
  if (number.value.numerator === 0 && !isZeroAllowed) return { isValid: false, cause: 'zero' };
  return { isValid: true, value: scaleFraction(number.value, 1) };
}
