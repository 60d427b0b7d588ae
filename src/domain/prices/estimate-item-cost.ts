import { convertQuantity, MILLI_PER_UNIT } from '../quantity/quantity';
import type { ShoppingAmount } from '../shopping/parse-shopping-amount';
import { calculateCostKurus, type PurchasePrice } from './purchase-price';

export type LastPrice = PurchasePrice & { gramsPerPiece: number | null };

/** Labels that name one piece. The others name a package, such as a `koli` of 30 eggs. */
const PIECE_LABELS = ['demet', 'bağ', 'baş', 'somun', 'rulo', 'tablet', 'kapsül'];
/** Labels whose size follows neither from a piece nor from the last package. */
const UNSIZED_LABELS = ['dilim', 'kasa', 'çuval'];

/** Returns what `amount` costs at `lastPrice`, or `null` when the units do not convert. No amount means one package. */
export function estimateItemCostKurus(
  amount: ShoppingAmount | null,
  lastPrice: LastPrice | undefined,
): number | null {
  if (!lastPrice) return null;
  if (!amount) return lastPrice.priceKurus;

  const { quantity, unitLabel } = amount;
  if (unitLabel !== null && UNSIZED_LABELS.includes(unitLabel)) return null;
  const isPackageCount = unitLabel !== null && !PIECE_LABELS.includes(unitLabel);
  const amountMilli = isPackageCount
    ? null
    : convertQuantity(quantity, lastPrice.size.unit, lastPrice.gramsPerPiece);
  if (amountMilli !== null) return calculateCostKurus(lastPrice, amountMilli);
  // A count that does not convert, as in `2 süt`, also counts packages.
  return quantity.unit === 'pcs'
    ? Math.round((lastPrice.priceKurus * quantity.amountMilli) / MILLI_PER_UNIT)
    : null;
}
