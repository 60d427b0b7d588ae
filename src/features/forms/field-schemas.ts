import { z } from 'zod';
import type { LocalDate } from '../../domain/calendar/local-date';
import { parseDateInput } from '../../domain/calendar/parse-date';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { parseMoneyInput } from '../../domain/money/parse-money';
import { normalizeSearchText } from '../../domain/text/normalize-search-text';
import type { ParseResult } from '../../domain/text/parse-result';
import { formStrings } from '../../i18n/forms';
import { inputErrors } from '../../i18n/input-errors';

/** Returns the schema of a text field that `parseText` reads. */
export function createParsedSchema<Value, Cause extends string>(
  parseText: (text: string) => ParseResult<Value, Cause>,
  messages: Record<Cause, string>,
) {
  return z.string().transform((text, context) => {
    const result = parseText(text);
    if (result.isValid) return result.value;
    context.addIssue(messages[result.cause]);
    return z.NEVER;
  });
}

/** Reads a blank field as `null`. */
export function allowBlank<Value>(schema: z.ZodType<Value, string>) {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

export const nameSchema = z
  .string()
  .transform((text) => text.normalize('NFC').replace(/\s+/g, ' ').trim())
  .refine((name) => normalizeSearchText(name) !== '', formStrings.nameRequired)
  .refine((name) => name.length <= MAX_NAME_LENGTH, formStrings.tooLong(MAX_NAME_LENGTH));

export const moneySchema = createParsedSchema(parseMoneyInput, inputErrors.money);

export function createPastDateSchema(today: LocalDate) {
  return createParsedSchema((text) => parseDateInput(text, today, 'past'), inputErrors.date).transform(
    ({ date }) => date,
  );
}
