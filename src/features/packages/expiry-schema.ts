import { z } from 'zod';
import { DATE_KINDS } from '../../domain/calendar/date-kind';
import type { LocalDate } from '../../domain/calendar/local-date';
import { parseDateInput } from '../../domain/calendar/parse-date';
import type { Expiry } from '../../domain/stock/expiry';
import { formatDateInput } from '../../i18n/format-date';
import { inputErrors } from '../../i18n/input-errors';

const expiryInputSchema = z.object({ dateText: z.string(), kind: z.enum(DATE_KINDS) });

export type ExpiryInput = z.infer<typeof expiryInputSchema>;

/** The kind defaults to `useBy`, the only one that never presents unsafe food as edible. */
export function createExpiryInput(expiry: Expiry | null): ExpiryInput {
  return { dateText: expiry ? formatDateInput(expiry.date) : '', kind: expiry?.kind ?? 'useBy' };
}

/** A kind named in the text, as in `TETT 03.2027`, overrides the chosen one. */
export function createExpirySchema(today: LocalDate) {
  return expiryInputSchema.transform(({ dateText, kind }, context): Expiry | null => {
    const result = parseDateInput(dateText, today, 'future');
    if (result.isValid) return { date: result.value.date, kind: result.value.kind ?? kind };
    if (result.cause === 'empty') return null;
    context.addIssue({ code: 'custom', path: ['dateText'], message: inputErrors.date[result.cause] });
    return z.NEVER;
  });
}
