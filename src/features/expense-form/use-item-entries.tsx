import { type Control, useController, useWatch } from 'react-hook-form';
import { setItemCategory } from '../../domain/expenses/categorize-receipt';
import type { ExpenseFields, ExpenseItem } from '../../domain/expenses/expense';
import { isSplitByItems } from '../../domain/expenses/split-expense';
import { parseMoney } from '../../domain/money/parse-money';
import { sumPricesKurus } from '../../domain/receipt/receipt';
import { expenseFormStrings } from '../../i18n/expenses';
import { Banner } from '../../ui/banner';
import { createCardEntries, createHeadingEntry, type ListEntry } from '../../ui/list-entries';
import { Box, Text } from '../../ui/primitives';
import { Section } from '../../ui/section';
import type { ExpenseInput } from './expense-schema';
import { ItemRow } from './item-row';
import { useCategoryChoice } from './use-category-choice';

/** The receipt's items. Their categories appear, and can be corrected, while they decide the split. */
export function useItemEntries(control: Control<ExpenseInput, unknown, ExpenseFields>): ListEntry[] {
  const {
    field: { value: items, onChange },
  } = useController({ control, name: 'items' });
  const [amountText, category] = useWatch({ control, name: ['amountKurus', 'category'] });
  const askCategory = useCategoryChoice();
  if (items.length === 0) return [];

  const amountKurus = parseMoney(amountText);
  const isSplit = amountKurus !== null && isSplitByItems({ amountKurus, category, items });

  async function changeCategory(item: ExpenseItem): Promise<void> {
    const itemCategory = await askCategory(item.name || expenseFormStrings.category);
    if (itemCategory) onChange(setItemCategory(items, item, itemCategory));
  }

  const heading = (
    <Section title={expenseFormStrings.items}>
      {isSplit && (
        <Text variant="caption" paddingHorizontal="xs" paddingBottom="s">
          {expenseFormStrings.splitHint}
        </Text>
      )}
      {!isSplit && amountKurus !== null && category === 'groceries' && (
        <Box paddingBottom="s">
          <Banner
            title={expenseFormStrings.itemsDoNotAddUp}
            message={expenseFormStrings.notSplit(sumPricesKurus(items))}
          />
        </Box>
      )}
    </Section>
  );

  return [
    createHeadingEntry('items', heading),
    ...createCardEntries({
      type: 'item',
      items,
      // Items have no id, and are never reordered or removed.
      getKey: (_item, index) => `item/${index}`,
      renderItem: (item) => (
        <ItemRow item={item} onChangeCategory={isSplit ? () => void changeCategory(item) : undefined} />
      ),
    }),
  ];
}
