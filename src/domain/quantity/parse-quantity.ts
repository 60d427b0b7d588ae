import { scaleFraction } from '../number/fraction';
import { type NumberCause, parseNumber } from '../number/parse-number';
import { type InputTextCause, normalizeInputText } from '../text/normalize-input-text';
import type { ParseResult } from '../text/parse-result';
import { MILLI_PER_UNIT, type Quantity, type Unit } from './quantity';
import { getUnitSize } from './unit-words';

export type QuantityCause =
  InputTextCause | NumberCause | 'zero' | 'tooSmall' | 'missingUnit' | 'unknownUnit';

type QuantityResult = ParseResult<Quantity, QuantityCause>;

export const MAX_AMOUNT_MILLI: Record<Unit, number> = {
  g: 1_000_000 * MILLI_PER_UNIT,
  ml: 1_000_000 * MILLI_PER_UNIT,
  pcs: 10_000 * MILLI_PER_UNIT,
};

const NET_PREFIX_PATTERN = /^net(?: (?:miktari?|agirlik|agirligi|hacim))? ?:? ?/;
const ESTIMATED_SIGN_PATTERN = /(?: ?℮| e)$/;
/** `15'li`, `altili`, `6'li paket`. */
const PACK_SUFFIX_PATTERN = / ?'? ?l[iu](?: (?:paket|koli|kutu))?$/;
/** `5 litrelik`, `1 kg'lik`. */
const SIZE_SUFFIX_PATTERN = /'?l[iu]k$/;
const FRACTION_PATTERN = /yarim|ceyrek|bucuk|\//;
const MULTIPLICATION_PATTERN = / ?[x×*] ?/;
/** A scale's reading in kilograms. People copy it as `0,750 gr` and mean 750 g. */
const SCALE_READING_PATTERN = /^0[.,]\d\d0$/;

function isNumberText(text: string): boolean {
  const number = parseNumber(text.replace(/^(?:- ?|eksi )/, ''), 'likely');
  return number.isValid || number.cause !== 'unrecognized';
}

function parseAmount(numberText: string, { amountMilli, unit }: Quantity): QuantityResult {
  const number = parseNumber(numberText, amountMilli > MILLI_PER_UNIT ? 'implausible' : 'likely');
  if (!number.isValid) return number;
  if (unit !== 'pcs' && amountMilli === MILLI_PER_UNIT && SCALE_READING_PATTERN.test(numberText))
    return { isValid: false, cause: 'tooSmall' };
  return {
    isValid: true,
    value: { amountMilli: Math.round(scaleFraction(number.value, amountMilli)), unit },
  };
}

/** Reads one number with its unit: `1,5 l`, `yarim kilo`, `15'li`. */
function parseTerm(text: string, defaultUnit: Unit | null): QuantityResult {
  if (isNumberText(text)) {
    // `yarim` alone means half a pack or half a kilo, never half a gram.
    const needsUnit = defaultUnit !== 'pcs' && FRACTION_PATTERN.test(text);
    if (defaultUnit === null || needsUnit) return { isValid: false, cause: 'missingUnit' };
    return parseAmount(text, { amountMilli: MILLI_PER_UNIT, unit: defaultUnit });
  }

  const plainText = text.replace(PACK_SUFFIX_PATTERN, ' adet').replace(SIZE_SUFFIX_PATTERN, '');
  const [, prefix = '', unitWord = ''] = /^(.*[^a-z])([a-z]+)\.?$/.exec(plainText) ?? [];
  const numberText = prefix.trim();
  if (!isNumberText(numberText)) return { isValid: false, cause: 'unrecognized' };
  const unitSize = getUnitSize(unitWord);
  return unitSize ? parseAmount(numberText, unitSize) : { isValid: false, cause: 'unknownUnit' };
}

/** Reads `1 kg 250 g`. Returns `null` for any other form. */
function parseCompoundAmount(text: string): Quantity | null {
  const [, majorText = '', minorText = ''] = /^(\d+ ?[a-z]+) (\d+ ?[a-z]+)$/.exec(text) ?? [];
  const major = parseTerm(majorText, null);
  const minor = parseTerm(minorText, null);
  if (!major.isValid || !minor.isValid || major.value.unit === 'pcs') return null;

  const { amountMilli, unit } = major.value;
  const kiloMilli = 1000 * MILLI_PER_UNIT;
  const isCompound =
    unit === minor.value.unit && amountMilli >= kiloMilli && minor.value.amountMilli < kiloMilli;
  return isCompound ? { amountMilli: amountMilli + minor.value.amountMilli, unit } : null;
}

function parsePackCount(text: string): number | null {
  const term = parseTerm(text, 'pcs');
  if (!term.isValid || term.value.unit !== 'pcs') return null;
  const count = term.value.amountMilli / MILLI_PER_UNIT;
  return Number.isInteger(count) ? count : null;
}

/** Reads a size multiplied by any number of pack counts: `200 ml`, `6x200 ml`, `200 ml x 6`, `4x6x200 ml`. */
function parseMultipack(text: string, defaultUnit: Unit | null): QuantityResult {
  const factors = text.split(MULTIPLICATION_PATTERN);
  const isSizeFirst = parsePackCount(factors[0] ?? '') === null;
  const [sizeText = '', ...countTexts] = isSizeFirst ? factors : factors.reverse();
  const size = parseTerm(sizeText, defaultUnit);
  if (!size.isValid) return size;

  let { amountMilli } = size.value;
  for (const countText of countTexts) {
    const count = parsePackCount(countText);
    if (count === null) return { isValid: false, cause: 'unrecognized' };
    amountMilli *= count;
  }
  return { isValid: true, value: { amountMilli, unit: size.value.unit } };
}

/** Reads a positive amount; a multipack gives its total. A number without a unit takes `defaultUnit`. */
export function parseQuantityInput(text: string, defaultUnit: Unit | null): QuantityResult {
  const input = normalizeInputText(text);
  if (!input.isValid) return input;

  const amountText = input.value.replace(NET_PREFIX_PATTERN, '').replace(ESTIMATED_SIGN_PATTERN, '');
  const compoundAmount = parseCompoundAmount(amountText);
  const result: QuantityResult = compoundAmount
    ? { isValid: true, value: compoundAmount }
    : parseMultipack(amountText, defaultUnit);
  if (!result.isValid) return result;

  const { amountMilli, unit } = result.value;
  if (amountMilli === 0) return { isValid: false, cause: 'zero' };
  if (amountMilli > MAX_AMOUNT_MILLI[unit]) return { isValid: false, cause: 'tooLarge' };
  return result;
}

export function parseQuantity(text: string): Quantity | null {
  const result = parseQuantityInput(text, null);
  return result.isValid ? result.value : null;
}
