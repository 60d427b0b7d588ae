import { parseDecimalInput } from '../../domain/number/parse-decimal';
import { inputErrors } from '../../i18n/input-errors';
import { allowBlank, createParsedSchema } from '../forms';

// With digit grouping, `1.250` would be refused as ambiguous when the form is saved.
const DECIMAL_INPUT_FORMAT = new Intl.NumberFormat('tr-TR', { maximumFractionDigits: 3, useGrouping: false });

export function formatDecimalInput(value: number | null): string {
  return value === null ? '' : DECIMAL_INPUT_FORMAT.format(value);
}

export function createDecimalSchema(options?: { isZeroAllowed: boolean }) {
  return allowBlank(createParsedSchema((text) => parseDecimalInput(text, options), inputErrors.decimal));
}
