import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import type { Receipt } from '../../domain/receipt/receipt';
import { commonStrings } from '../../i18n/common';
import { formatExpenseTitle } from '../../i18n/expenses';
import { receiptStrings } from '../../i18n/receipts';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useDialogs } from '../../ui/dialog/dialog-context';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { ScreenList } from '../../ui/screen-list';
import { StackHeader } from '../../ui/stack-header';
import { AmountField, CategoryField, ExpenseDateField, MerchantField, useItemEntries } from '../expense-form';
import { createProposalEntries } from '../stocking';
import { clearScannedReceipt, getScannedReceipt } from './receipt-scan';
import { StockingSwitch } from './stocking-switch';
import { useReceiptForm } from './use-receipt-form';

function ReceiptForm({ receipt }: { receipt: Receipt }) {
  const { form, duplicate, stocking } = useReceiptForm(receipt);
  const { listRef } = stocking.review;
  const proposalEntries = stocking.isOn ? createProposalEntries(stocking.review) : [];
  const itemEntries = useItemEntries(form.control);
  const navigation = useNavigation();
  const { askConfirmation } = useDialogs();
  const isTotalUnread = receipt.totalKurus === null && !receipt.isRefund;

  // The photos are not kept, so leaving loses the receipt even when no field was edited.
  usePreventRemove(duplicate === null && !receipt.isRefund, async ({ data }) => {
    if (form.isSaved() || (await askConfirmation(receiptStrings.discardConfirmation)))
      navigation.dispatch(data.action);
  });

  return (
    <FormProvider {...form}>
      <Screen>
        <StackHeader title={receiptStrings.review} />
        <ScreenList
          ref={listRef}
          contentAbove={
            <>
              {receipt.isRefund && <Banner tone="warning" {...receiptStrings.refundWarning} />}
              {duplicate && (
                <Banner
                  tone="warning"
                  title={receiptStrings.duplicateTitle}
                  message={receiptStrings.duplicateMessage(
                    formatExpenseTitle(duplicate),
                    duplicate.amountKurus,
                  )}
                />
              )}
              <AmountField
                autoFocus={isTotalUnread}
                hint={isTotalUnread ? receiptStrings.totalUnread : undefined}
              />
              <ExpenseDateField hasShortcuts={receipt.date === null} />
              <MerchantField />
              <CategoryField />
              <StockingSwitch stocking={stocking} />
            </>
          }
          entries={[...proposalEntries, ...itemEntries]}
          footer={
            <Button
              label={duplicate ? receiptStrings.saveAnyway : commonStrings.save}
              onPress={form.submitForm}
            />
          }
        />
      </Screen>
    </FormProvider>
  );
}

/** Opened by `openReceiptScan`. A link to it has no receipt. */
export function ReviewReceiptScreen() {
  const [receipt] = useState(getScannedReceipt);
  useEffect(() => () => clearScannedReceipt(receipt), [receipt]);
  return receipt ? <ReceiptForm receipt={receipt} /> : <NotFoundScreen />;
}
