import type { ExpenseItem } from '../../domain/expenses/expense';
import { expenseCategoryNames, expenseFormStrings } from '../../i18n/expenses';
import { formatMoney } from '../../i18n/format-number';
import { formatQuantity } from '../../i18n/format-quantity';
import { joinDetails, joinSpokenParts } from '../../i18n/join-text';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/primitives';

type ItemRowProps = {
  item: ExpenseItem;
  /** Without it the row shows no category. */
  onChangeCategory?: () => void;
};

export function ItemRow({ item: { name, category, quantity, priceKurus }, onChangeCategory }: ItemRowProps) {
  const title = name || (category ? expenseFormStrings.unnamedItem : expenseFormStrings.discount);
  const details = [
    quantity && formatQuantity(quantity),
    category && onChangeCategory && expenseCategoryNames[category],
  ];
  const price = formatMoney(priceKurus);
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(details)}
      screenReaderLabel={joinSpokenParts([title, ...details, price])}
      trailing={<Text color={category ? 'text' : 'primary'}>{price}</Text>}
      onPress={category ? onChangeCategory : undefined}
    />
  );
}
