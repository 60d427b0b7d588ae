import { useState } from 'react';
import { stockReceipt } from '../../commands/stock-proposals';
import { inferReceiptCategory } from '../../domain/expenses/categorize-receipt';
import type { ExpenseFields } from '../../domain/expenses/expense';
import type { Receipt } from '../../domain/receipt/receipt';
import { isIncluded } from '../../domain/stocking/stocking-proposal';
import { receiptStrings } from '../../i18n/receipts';
import { suggestItemCategories } from '../../storage/queries/item-categories';
import { useActiveHome, useConnection, useExecuteCommand, useToday } from '../data-access';
import { createExpenseInput, createExpenseSchema, returnToExpenses } from '../expense-form';
import { useAppForm } from '../forms';
import { checkSizes } from '../stocking';
import { useDuplicateExpense } from './use-duplicate-expense';
import { useReceiptStocking } from './use-receipt-stocking';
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
      category: inferReceiptCategory(receipt.merchantName, receipt.items),
      items: suggestItemCategories(connection, receipt.items),
    }),
  );

  const form = useAppForm({
    schema: createExpenseSchema(today),
    defaultValues,
    async saveValues(values: ExpenseFields): Promise<boolean> {
      const { isOn, review, initialDrafts } = stocking;
      if (isOn && !checkSizes(review)) return false;
      const replacedExpenseIds = await askReplacement(values);
      if (!replacedExpenseIds) return false;
      const input = {
        ...values,
        homeId: home.id,
        receiptTime: receipt.time,
        receiptNumber: receipt.receiptNumber,
        replacedExpenseIds,
      };
      const proposals = isOn ? review.proposals.filter(isIncluded) : [];
      return executeCommand(stockReceipt, { receipt: input, proposals, initialDrafts }, () =>
        receiptStrings.saved(values.amountKurus, proposals.length),
      ).isSaved;
    },
    onSaved: (): void => returnToExpenses(form.getValues(), today),
  });
  const duplicate = useDuplicateExpense(receipt, form.control);
  const stocking = useReceiptStocking(receipt, form.control, duplicate?.source === 'receipt');
  return { form, duplicate, stocking };
}
