import { useController, useFormContext, useWatch } from 'react-hook-form';
import { setItemCategory } from '../../domain/expenses/categorize-receipt';
import type { ExpenseItem } from '../../domain/expenses/expense';
import { isSplitByItems } from '../../domain/expenses/split-expense';
import { parseMoney } from '../../domain/money/parse-money';
import { sumPricesKurus } from '../../domain/receipt/receipt';
import { expenseFormStrings } from '../../i18n/expenses';
import { Banner } from '../../ui/banner';
import { PagedRowCard } from '../../ui/paged-row-card';
import { Box, Text } from '../../ui/primitives';
import { Section } from '../../ui/section';
import type { ExpenseInput } from './expense-schema';
import { ItemRow } from './item-row';
import { useCategoryChoice } from './use-category-choice';

/** The receipt's items. Their categories appear, and can be corrected, while they decide the split. */
export function ItemsSection() {
  const { control } = useFormContext<ExpenseInput>();
  const {
    field: { value: items, onChange },
  } = useController({ control, name: 'items' });
  const [amountText, category] = useWatch({ control, name: ['amountKurus', 'category'] });
  const askCategory = useCategoryChoice();
  if (items.length === 0) return null;

  const amountKurus = parseMoney(amountText);
  const isSplit = amountKurus !== null && isSplitByItems({ amountKurus, category, items });

  async function changeCategory(item: ExpenseItem): Promise<void> {
    const itemCategory = await askCategory(item.name || expenseFormStrings.category);
    if (itemCategory) onChange(setItemCategory(items, item, itemCategory));
  }

  return (
    <Section title={expenseFormStrings.items}>
      <Box gap="s">
        {isSplit && (
          <Text variant="caption" paddingHorizontal="xs">
            {expenseFormStrings.splitHint}
          </Text>
        )}
        {!isSplit && amountKurus !== null && category === 'groceries' && (
          <Banner
            title={expenseFormStrings.itemsDoNotAddUp}
            message={expenseFormStrings.notSplit(sumPricesKurus(items))}
          />
        )}
        <PagedRowCard
          items={items}
          renderItem={(item, index) => (
            <ItemRow
              key={index}
              item={item}
              onChangeCategory={isSplit ? () => void changeCategory(item) : undefined}
            />
          )}
        />
      </Box>
    </Section>
  );
}
