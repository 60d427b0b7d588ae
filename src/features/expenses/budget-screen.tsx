import { z } from 'zod';
import { setBudget } from '../../commands/expenses';
import { commonStrings } from '../../i18n/common';
import { budgetStrings } from '../../i18n/expenses';
import { formatMoneyInput } from '../../i18n/format-number';
import { monthlyBudgetQuery } from '../../storage/queries/expenses';
import { Button } from '../../ui/button';
import { SheetScreen } from '../../ui/sheet-screen';
import { useActiveHome, useExecuteCommand, useStorageQuery } from '../data-access';
import { allowBlank, FormTextField, moneySchema, useSheetForm } from '../forms';

const budgetSchema = z.object({ monthlyKurus: allowBlank(moneySchema) });

export function BudgetScreen() {
  const homeId = useActiveHome().id;
  const budgetKurus = useStorageQuery(monthlyBudgetQuery, homeId);
  const executeCommand = useExecuteCommand();
  const { control, submitForm } = useSheetForm({
    schema: budgetSchema,
    defaultValues: { monthlyKurus: budgetKurus === null ? '' : formatMoneyInput(budgetKurus) },
    saveValues: ({ monthlyKurus }) =>
      executeCommand(setBudget, { homeId, monthlyKurus }, () =>
        monthlyKurus === null ? budgetStrings.removed : budgetStrings.saved,
      ).isSaved,
  });

  return (
    <SheetScreen
      title={budgetStrings.title}
      footer={<Button label={commonStrings.save} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="monthlyKurus"
        label={budgetStrings.amount}
        hint={budgetStrings.hint}
        keyboardType="decimal-pad"
        autoFocus
      />
    </SheetScreen>
  );
}
