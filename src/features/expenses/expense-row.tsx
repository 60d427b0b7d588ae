import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { Expense } from '../../domain/expenses/expense';
import { isSplitByItems } from '../../domain/expenses/split-expense';
import { expenseCategoryNames, expenseStrings, formatExpenseTitle } from '../../i18n/expenses';
import { formatMoney } from '../../i18n/format-number';
import { joinDetails, joinSpokenParts } from '../../i18n/join-text';
import { EXPENSE_CATEGORY_ICONS } from '../../ui/expense-category-icons';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/primitives';

export function ExpenseRow({ expense }: { expense: Expense }) {
  const { id: expenseId, category, items, note, source } = expense;
  const title = formatExpenseTitle(expense);
  const amount = formatMoney(expense.amountKurus);
  const content = isSplitByItems(expense)
    ? expenseStrings.itemCount(items.filter((item) => item.kind !== 'discount').length)
    : expenseCategoryNames[category];
  const details = [content, expenseStrings.sources[source], note].filter((detail) => detail !== title);

  return (
    <ListRow
      leading={<IconTile icon={source === 'receipt' ? ReceiptText : EXPENSE_CATEGORY_ICONS[category]} />}
      title={title}
      subtitle={joinDetails(details)}
      screenReaderLabel={joinSpokenParts([title, amount, ...details])}
      trailing={<Text variant="strong">{amount}</Text>}
      onPress={() => router.navigate({ pathname: '/edit-expense', params: { expenseId } })}
    />
  );
}
