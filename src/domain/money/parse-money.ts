import { scaleFraction } from '../number/fraction';
import { type NumberCause, parseNumber } from '../number/parse-number';
import { type InputTextCause, normalizeInputText } from '../text/normalize-input-text';
import type { ParseResult } from '../text/parse-result';
import { KURUS_PER_LIRA } from './kurus';

export type MoneyCause = InputTextCause | NumberCause | 'zero' | 'foreignCurrency';

type MoneyResult = ParseResult<number, MoneyCause>;

const MAX_AMOUNT_KURUS = 10_000_000 * KURUS_PER_LIRA;

const LIRA_PREFIX_PATTERN = /^(-?) ?(?:₺|tl\.?|try) ?/;
const LIRA_SUFFIX_PATTERN = / ?(?:₺|tl\.?|try|lira|turk lirasi)$/;
const LIRA_AND_KURUS_PATTERN = /^(?:(.+?) ?(?:₺|tl|lira) ?)?(.+?) ?(?:kurus|krs?\.?)$/;
const FOREIGN_CURRENCY_PATTERN = /[$€£]|usd|eur|gbp|dolar|avro|sterlin/;

function parseKurus(numberText: string, kurusPerUnit: number): MoneyResult {
  const number = parseNumber(numberText, 'likely');
  if (!number.isValid) return number;
  const value = scaleFraction(number.value, kurusPerUnit);
  return Number.isInteger(value) ? { isValid: true, value } : { isValid: false, cause: 'tooPrecise' };
}

/** Reads `19,99 tl`, `19 lira 99 kurus` and `99 kurus`. */
function parseAmount(text: string): MoneyResult {
  const [, liraText, kurusText] = LIRA_AND_KURUS_PATTERN.exec(text) ?? [];
  if (kurusText === undefined) {
    return parseKurus(
      text.replace(LIRA_PREFIX_PATTERN, '$1').replace(LIRA_SUFFIX_PATTERN, ''),
      KURUS_PER_LIRA,
    );
  }

  const kurusPart = parseKurus(kurusText, 1);
  if (!kurusPart.isValid || liraText === undefined) return kurusPart;
  if (kurusPart.value >= KURUS_PER_LIRA) return { isValid: false, cause: 'tooPrecise' };
  const liraPart = parseKurus(liraText, KURUS_PER_LIRA);
  return liraPart.isValid ? { isValid: true, value: liraPart.value + kurusPart.value } : liraPart;
}

/** Reads a positive amount of Turkish lira and returns it in kuruş. */
export function parseMoneyInput(text: string): MoneyResult {
  const input = normalizeInputText(text);
  if (!input.isValid) return input;
  if (FOREIGN_CURRENCY_PATTERN.test(input.value)) return { isValid: false, cause: 'foreignCurrency' };

  const amount = parseAmount(input.value);
  if (!amount.isValid) return amount;
  if (amount.value === 0) return { isValid: false, cause: 'zero' };
  if (amount.value > MAX_AMOUNT_KURUS) return { isValid: false, cause: 'tooLarge' };
  return amount;
}

export function parseMoney(text: string): number | null {
  const result = parseMoneyInput(text);
  return result.isValid ? result.value : null;
}
