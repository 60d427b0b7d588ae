import { z } from 'zod';
import type { LocalDate } from '../../domain/calendar/local-date';
import { EXPENSE_CATEGORIES, type ExpenseFields, type ExpenseItem } from '../../domain/expenses/expense';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { expenseFormStrings } from '../../i18n/expenses';
import { formatDateInput } from '../../i18n/format-date';
import { formatMoneyInput } from '../../i18n/format-number';
import { formStrings } from '../../i18n/forms';
import { allowBlank, createPastDateSchema, moneySchema, nameSchema } from '../forms';

export function createExpenseSchema(today: LocalDate) {
  return z.object({
    amountKurus: moneySchema,
    date: createPastDateSchema(today).refine((date) => date <= today, expenseFormStrings.futureDate),
    category: z.enum(EXPENSE_CATEGORIES),
    merchantName: allowBlank(nameSchema),
    note: allowBlank(z.string().trim().max(MAX_NAME_LENGTH, formStrings.tooLong(MAX_NAME_LENGTH))),
    items: z.custom<ExpenseItem[]>(),
  });
}

export type ExpenseInput = z.input<ReturnType<typeof createExpenseSchema>>;

/** A missing or `null` value gives an empty field. */
export function createExpenseInput(values: {
  [Field in keyof ExpenseFields]?: ExpenseFields[Field] | null;
}): ExpenseInput {
  return {
    amountKurus: values.amountKurus ? formatMoneyInput(values.amountKurus) : '',
    date: values.date ? formatDateInput(values.date) : '',
    category: values.category ?? 'groceries',
    merchantName: values.merchantName ?? '',
    note: values.note ?? '',
    items: values.items ?? [],
  };
}
