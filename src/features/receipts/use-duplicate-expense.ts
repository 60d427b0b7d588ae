import { useMemo } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import type { Expense, ExpenseFields } from '../../domain/expenses/expense';
import { findDuplicateExpense } from '../../domain/expenses/find-double-counting';
import { parseMoney } from '../../domain/money/parse-money';
import type { Receipt } from '../../domain/receipt/receipt';
import { listDayExpenses } from '../../storage/queries/expenses';
import { useActiveHome, useConnection } from '../data-access';
import type { ExpenseInput } from '../expense-form';
import { useReceiptDate } from './use-receipt-date';

/** Returns the expense that already records `receipt`, going by the date and the total in the form. */
export function useDuplicateExpense(
  receipt: Receipt,
  control: Control<ExpenseInput, unknown, ExpenseFields>,
): Expense | null {
  const connection = useConnection();
  const homeId = useActiveHome().id;
  const amountText = useWatch({ control, name: 'amountKurus' });
  const date = useReceiptDate(control);
  // A subscribed query would report the saved receipt as its own duplicate while the screen closes.
  const sameDayExpenses = useMemo(
    () => (date ? listDayExpenses(connection, homeId, date) : []),
    [connection, homeId, date],
  );
  return findDuplicateExpense(sameDayExpenses, {
    amountKurus: parseMoney(amountText),
    receiptTime: receipt.time,
    receiptNumber: receipt.receiptNumber,
  });
}
