import { useState } from 'react';
import { saveReceipt } from '../../commands/expenses';
import { guessReceiptCategory } from '../../domain/expenses/categorize-receipt';
import type { Receipt } from '../../domain/receipt/receipt';
import { receiptStrings } from '../../i18n/receipts';
import { suggestItemCategories } from '../../storage/queries/item-categories';
import { useActiveHome, useConnection, useExecuteCommand, useToday } from '../data-access';
import { createExpenseInput, createExpenseSchema, returnToExpenses } from '../expense-form';
import { useAppForm } from '../forms';
import { useReplacementQuestion } from './use-replacement-question';

export function useReceiptForm(receipt: Receipt) {
  const connection = useConnection();
  const home = useActiveHome();
  const today = useToday();
  const executeCommand = useExecuteCommand();
  const askReplacement = useReplacementQuestion();
  const [defaultValues] = useState(() =>
    createExpenseInput({
      amountKurus: receipt.totalKurus,
      date: receipt.date,
      merchantName: receipt.merchantName,
      category: guessReceiptCategory(receipt.merchantName, receipt.items),
      items: suggestItemCategories(connection, receipt.items),
    }),
  );

  const form = useAppForm({
    schema: createExpenseSchema(today),
    defaultValues,
    async saveValues(values) {
      const replacedExpenseIds = await askReplacement(values);
      if (!replacedExpenseIds) return false;
      const input = {
        ...values,
        homeId: home.id,
        receiptTime: receipt.time,
        receiptNumber: receipt.receiptNumber,
        replacedExpenseIds,
      };
      return executeCommand(saveReceipt, input, () => receiptStrings.saved(values.amountKurus)).isSaved;
    },
    onSaved: (): void => returnToExpenses(form.getValues(), today),
  });
  return form;
}
