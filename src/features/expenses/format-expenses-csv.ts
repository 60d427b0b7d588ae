import { unparse } from 'papaparse';
import type { ExpenseFields } from '../../domain/expenses/expense';
import { splitExpense } from '../../domain/expenses/split-expense';
import { KURUS_PER_LIRA } from '../../domain/money/kurus';
import { expenseCategoryNames, expenseExportStrings } from '../../i18n/expenses';
import { formatDateInput } from '../../i18n/format-date';

/** Without it Excel reads the file in the system's code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';
/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_START = /^[=+\-@\t\r]/;

/** Amounts are positive, so `FORMULA_START` never turns one into text. */
function formatCsvAmount(amountKurus: number): string {
  return (amountKurus / KURUS_PER_LIRA).toFixed(2).replace('.', ',');
}

/** Returns CSV as Excel reads it under Turkish regional settings. Every line is terminated, so results can be concatenated. */
function formatLines(rows: (string | null)[][]): string {
  if (rows.length === 0) return '';
  return unparse(rows, { delimiter: ';', newline: NEWLINE, escapeFormulae: FORMULA_START }) + NEWLINE;
}

export function formatCsvHeader(): string {
  return BYTE_ORDER_MARK + formatLines([expenseExportStrings.columns]);
}

/** Returns one row for each category of an expense. */
export function formatCsvRows(expenses: ExpenseFields[]): string {
  const rows = expenses.flatMap((expense) => {
    const date = formatDateInput(expense.date);
    return splitExpense(expense).map(({ category, amountKurus }) => [
      date,
      expense.merchantName,
      expenseCategoryNames[category],
      formatCsvAmount(amountKurus),
      expense.note,
    ]);
  });
  return formatLines(rows);
}
