import type { Expense, ExpenseFields } from '../../domain/expenses/expense';
import { findReplaceableExpenses } from '../../domain/expenses/find-double-counting';
import { formatExpenseTitle } from '../../i18n/expenses';
import { formatMoney } from '../../i18n/format-number';
import { joinDetails } from '../../i18n/join-text';
import { receiptStrings } from '../../i18n/receipts';
import { listDayExpenses } from '../../storage/queries/expenses';
import { type DialogOption, useDialogs } from '../../ui/dialog/dialog-context';
import { useActiveHome, useConnection } from '../data-access';

function createOption(label: string, replacedExpenses: Expense[]): DialogOption<string[]> {
  return {
    label,
    value: replacedExpenses.map((expense) => expense.id),
    description: joinDetails(
      replacedExpenses.map((expense) => `${formatExpenseTitle(expense)} ${formatMoney(expense.amountKurus)}`),
    ),
  };
}

/**
 * Returns a function that resolves to the ids of the expenses that `receipt` replaces, or to `null` when the
 * user cancels. It asks only when that day has expenses from Add Package.
 */
export function useReplacementQuestion(): (receipt: ExpenseFields) => Promise<string[] | null> {
  const connection = useConnection();
  const home = useActiveHome();
  const { askChoice } = useDialogs();

  return async (receipt) => {
    const { candidates, matches } = findReplaceableExpenses(
      listDayExpenses(connection, home.id, receipt.date),
      receipt,
    );
    if (candidates.length === 0) return [];
    const isPartialMatch = matches.length > 0 && matches.length < candidates.length;
    return askChoice({
      title: receiptStrings.replacementTitle,
      message: receiptStrings.replacementMessage,
      options: [
        ...(isPartialMatch ? [createOption(receiptStrings.replaceMatches, matches)] : []),
        createOption(receiptStrings.replaceAll, candidates),
        createOption(receiptStrings.keepAll, []),
      ],
    });
  };
}
