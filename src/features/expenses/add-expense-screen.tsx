import { FormProvider } from 'react-hook-form';
import { addExpense } from '../../commands/expenses';
import { commonStrings } from '../../i18n/common';
import { expenseStrings } from '../../i18n/expenses';
import { Button } from '../../ui/button';
import { Disclosure } from '../../ui/disclosure';
import { SheetScreen } from '../../ui/sheet-screen';
import { useActiveHome, useExecuteCommand, useToday } from '../data-access';
import {
  AmountField,
  CategoryField,
  createExpenseInput,
  createExpenseSchema,
  ExpenseDateField,
  MerchantField,
  NoteField,
  returnToExpenses,
} from '../expense-form';
import { useSheetForm } from '../forms';
import { MerchantPresets } from './merchant-presets';

export function AddExpenseScreen() {
  const home = useActiveHome();
  const today = useToday();
  const executeCommand = useExecuteCommand();
  const form = useSheetForm({
    schema: createExpenseSchema(today),
    defaultValues: createExpenseInput({ date: today }),
    saveValues: (values) =>
      executeCommand(addExpense, { ...values, homeId: home.id }, () =>
        expenseStrings.added(values.amountKurus),
      ).isSaved,
    onSaved: (): void => returnToExpenses(form.getValues(), today),
  });
  const { errors } = form.formState;

  return (
    <FormProvider {...form}>
      <SheetScreen
        title={expenseStrings.add}
        footer={<Button label={commonStrings.save} onPress={form.submitForm} />}
      >
        <AmountField autoFocus />
        <MerchantPresets onSelected={form.submitForm} />
        <Disclosure
          title={expenseStrings.details}
          mustExpand={Boolean(errors.date ?? errors.merchantName ?? errors.note)}
        >
          <ExpenseDateField hasShortcuts />
          <CategoryField />
          <MerchantField />
          <NoteField />
        </Disclosure>
      </SheetScreen>
    </FormProvider>
  );
}
