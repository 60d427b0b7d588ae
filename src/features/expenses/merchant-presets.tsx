import { useFormContext } from 'react-hook-form';
import type { ExpenseCategory } from '../../domain/expenses/expense';
import { expenseStrings } from '../../i18n/expenses';
import { Chip, ChipRow } from '../../ui/chip';
import { EXPENSE_CATEGORY_ICONS } from '../../ui/expense-category-icons';
import { Box, Text } from '../../ui/primitives';
import type { ExpenseInput } from '../expense-form';

type MerchantPreset = { name: string; category: ExpenseCategory };

const MERCHANT_PRESETS: MerchantPreset[] = [
  { name: expenseStrings.merchantPresets.streetMarket, category: 'produce' },
  { name: expenseStrings.merchantPresets.market, category: 'groceries' },
  { name: expenseStrings.merchantPresets.greengrocer, category: 'produce' },
  { name: expenseStrings.merchantPresets.butcher, category: 'meat' },
  { name: expenseStrings.merchantPresets.bakery, category: 'bakery' },
  { name: expenseStrings.merchantPresets.restaurant, category: 'dining' },
];

/** A chip fills in the merchant and the category, and then calls `onSelected`. */
export function MerchantPresets({ onSelected }: { onSelected: () => void }) {
  const { getValues, setValue } = useFormContext<ExpenseInput>();

  function selectPreset({ name, category }: MerchantPreset): void {
    const currentName = getValues('merchantName').trim();
    const isNameTyped = currentName !== '' && !MERCHANT_PRESETS.some((preset) => preset.name === currentName);
    if (!isNameTyped) setValue('merchantName', name);
    setValue('category', category);
    onSelected();
  }

  return (
    <Box>
      <Text variant="label">{expenseStrings.saveWithPreset}</Text>
      <ChipRow>
        {MERCHANT_PRESETS.map((preset) => (
          <Chip
            key={preset.name}
            icon={EXPENSE_CATEGORY_ICONS[preset.category]}
            label={preset.name}
            screenReaderLabel={expenseStrings.saveAs(preset.name)}
            onPress={() => selectPreset(preset)}
          />
        ))}
      </ChipRow>
    </Box>
  );
}
