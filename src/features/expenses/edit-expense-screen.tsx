import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { deleteExpense, editExpense } from '../../commands/expenses';
import type { Expense } from '../../domain/expenses/expense';
import { commonStrings } from '../../i18n/common';
import { expenseStrings } from '../../i18n/expenses';
import { expenseQuery } from '../../storage/queries/expenses';
import { Button } from '../../ui/button';
import { closeScreen } from '../../ui/close-screen';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { ScreenList } from '../../ui/screen-list';
import { SheetHeader } from '../../ui/sheet-screen';
import { useExecuteCommand, useStorageQuery, useToday } from '../data-access';
import {
  AmountField,
  CategoryField,
  createExpenseInput,
  createExpenseSchema,
  ExpenseDateField,
  MerchantField,
  NoteField,
  returnToExpenses,
  useItemEntries,
} from '../expense-form';
import { useSheetForm } from '../forms';

function EditExpenseForm({ expense }: { expense: Expense }) {
  const today = useToday();
  const executeCommand = useExecuteCommand();
  const expenseId = expense.id;
  const form = useSheetForm({
    schema: createExpenseSchema(today),
    defaultValues: createExpenseInput(expense),
    saveValues: (values) =>
      executeCommand(editExpense, { ...values, expenseId }, () => expenseStrings.edited).isSaved,
    onSaved: (): void => returnToExpenses(form.getValues(), today),
  });
  const itemEntries = useItemEntries(form.control);

  function deleteAndClose(): void {
    if (!executeCommand(deleteExpense, { expenseId }, () => expenseStrings.deleted).isSaved) return;
    // A form without changes closes without a question.
    form.reset();
    closeScreen();
  }

  return (
    <FormProvider {...form}>
      <Screen isSheet>
        <SheetHeader title={expenseStrings.edit} />
        <ScreenList
          contentAbove={
            <>
              <AmountField />
              <ExpenseDateField />
              <MerchantField />
              <NoteField />
              <CategoryField />
              <Button variant="danger" icon={Trash} label={expenseStrings.delete} onPress={deleteAndClose} />
            </>
          }
          entries={itemEntries}
          footer={<Button label={commonStrings.save} onPress={form.submitForm} />}
        />
      </Screen>
    </FormProvider>
  );
}

export function EditExpenseScreen() {
  const { expenseId = '' } = useLocalSearchParams<{ expenseId?: string }>();
  // Deleting removes the row while the sheet is still closing.
  const [expense] = useState(useStorageQuery(expenseQuery, expenseId));
  return expense ? <EditExpenseForm expense={expense} /> : <NotFoundScreen />;
}
