import { useController, useFormContext } from 'react-hook-form';
import { addDays } from '../../domain/calendar/local-date';
import { expenseCategoryNames, expenseFormStrings } from '../../i18n/expenses';
import { formatDateInput } from '../../i18n/format-date';
import { formStrings } from '../../i18n/forms';
import { Chip, ChipRow } from '../../ui/chip';
import { EXPENSE_CATEGORY_ICONS } from '../../ui/expense-category-icons';
import { Box, Text } from '../../ui/primitives';
import type { TextFieldProps } from '../../ui/text-field';
import { useToday } from '../data-access';
import { DateField, FormTextField } from '../forms';
import type { ExpenseInput } from './expense-schema';
import { useCategoryChoice } from './use-category-choice';

// These fields require a `FormProvider` whose form uses `createExpenseSchema`.

export function AmountField(props: Pick<TextFieldProps, 'autoFocus' | 'hint'>) {
  const { control } = useFormContext<ExpenseInput>();
  return (
    <FormTextField
      control={control}
      name="amountKurus"
      label={expenseFormStrings.amount}
      keyboardType="decimal-pad"
      {...props}
    />
  );
}

export function ExpenseDateField({ hasShortcuts }: { hasShortcuts?: boolean }) {
  const { control } = useFormContext<ExpenseInput>();
  const { field } = useController({ control, name: 'date' });
  const today = useToday();
  const shortcuts = [
    { label: expenseFormStrings.today, text: formatDateInput(today) },
    { label: expenseFormStrings.yesterday, text: formatDateInput(addDays(today, -1)) },
  ];
  return (
    <Box>
      <DateField control={control} name="date" direction="past" label={expenseFormStrings.date} />
      {hasShortcuts && (
        <ChipRow>
          {shortcuts.map(({ label, text }) => (
            <Chip
              key={label}
              label={label}
              isSelected={field.value === text}
              onPress={() => field.onChange(text)}
            />
          ))}
        </ChipRow>
      )}
    </Box>
  );
}

export function MerchantField() {
  const { control } = useFormContext<ExpenseInput>();
  return (
    <FormTextField
      control={control}
      name="merchantName"
      label={expenseFormStrings.merchantName}
      placeholder={formStrings.optional}
      autoCapitalize="words"
    />
  );
}

export function CategoryField() {
  const { field } = useController<ExpenseInput, 'category'>({ name: 'category' });
  const askCategory = useCategoryChoice();

  async function changeCategory(): Promise<void> {
    const category = await askCategory(expenseFormStrings.category);
    if (category) field.onChange(category);
  }

  return (
    <Box flexDirection="row" flexWrap="wrap" alignItems="center" columnGap="m">
      <Text variant="label" aria-hidden>
        {expenseFormStrings.category}
      </Text>
      <Chip
        icon={EXPENSE_CATEGORY_ICONS[field.value]}
        label={expenseCategoryNames[field.value]}
        screenReaderLabel={expenseFormStrings.selectedCategory(field.value)}
        isSelected
        onPress={() => void changeCategory()}
      />
    </Box>
  );
}

export function NoteField() {
  const { control } = useFormContext<ExpenseInput>();
  return (
    <FormTextField
      control={control}
      name="note"
      label={expenseFormStrings.note}
      placeholder={formStrings.optional}
    />
  );
}
