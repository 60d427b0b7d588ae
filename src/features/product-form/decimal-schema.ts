import { parseDecimalInput } from '../../domain/number/parse-decimal';
import { inputErrors } from '../../i18n/input-errors';
import { allowBlank, createParsedSchema } from '../forms';

export function createDecimalSchema(options?: { isZeroAllowed: boolean }) {
  return allowBlank(createParsedSchema((text) => parseDecimalInput(text, options), inputErrors.decimal));
}
