import { isIncluded } from '../../domain/stocking/stocking-proposal';
import { stockingStrings } from '../../i18n/stocking';
import { RowCard } from '../../ui/card';
import { SwitchRow } from '../../ui/switch-row';
import type { ReceiptStocking } from './use-receipt-stocking';

export function StockingSwitch({ stocking: { review, isOn, setIsOn } }: { stocking: ReceiptStocking }) {
  if (review.proposals.length === 0) return null;
  return (
    <RowCard>
      <SwitchRow
        title={stockingStrings.stockReceipt}
        subtitle={isOn ? stockingStrings.productCount(review.proposals.filter(isIncluded).length) : undefined}
        isOn={isOn}
        onChange={setIsOn}
      />
    </RowCard>
  );
}
