import { useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import type { ExpenseFields } from '../../domain/expenses/expense';
import type { Receipt } from '../../domain/receipt/receipt';
import { listReceiptDrafts } from '../../storage/queries/stocking-drafts';
import { useActiveHome, useConnection } from '../data-access';
import type { ExpenseInput } from '../expense-form';
import { useDraftReview } from '../stocking';
import { useReceiptDate } from './use-receipt-date';

export type ReceiptStocking = ReturnType<typeof useReceiptStocking>;

/** The receipt's items as stocking proposals. Stocking starts off for a restaurant's bill, a refund and a duplicate. */
export function useReceiptStocking(
  receipt: Receipt,
  control: Control<ExpenseInput, unknown, ExpenseFields>,
  isRescanned: boolean,
) {
  const connection = useConnection();
  const homeId = useActiveHome().id;
  const [initialDrafts] = useState(() => listReceiptDrafts(connection, homeId, receipt.items));
  const review = useDraftReview('receipt', initialDrafts, useReceiptDate(control));
  const category = useWatch({ control, name: 'category' });
  const [choice, setIsOn] = useState<boolean | null>(null);
  const hasKnownItem = initialDrafts.some(({ packageCount }) => packageCount > 0);
  const isNewPurchase = !isRescanned && !receipt.isRefund;
  const isOn = choice ?? (hasKnownItem && isNewPurchase && category !== 'dining' && category !== 'other');
  return { initialDrafts, review, isOn, setIsOn };
}
