import { checkShoppingItem } from '../../src/commands/check-shopping-item';
import { addScan } from '../../src/commands/scan-batch';
import { stockListItems, stockReceipt, stockScanBatch } from '../../src/commands/stock-proposals';
import { type ReceiptItem, sumPricesKurus } from '../../src/domain/receipt/receipt';
import type { StockingDraft, StockingSource } from '../../src/domain/stocking/stocking-draft';
import { formatQuantity } from '../../src/i18n/format-quantity';
import { findPackage } from '../../src/storage/queries/packages';
import { getProduct } from '../../src/storage/queries/products';
import { listItemDrafts, listReceiptDrafts } from '../../src/storage/queries/stocking-drafts';
import { listProposals } from '../../src/storage/queries/stocking-proposals';
import { packages } from '../../src/storage/schema/stock';
import { addTypedItems, listItems } from './shopping-builders';
import { listRows } from './stock-builders';
import type { TestHome } from './test-database';

/** Returns the name and the remaining amount of each package, oldest first: `Süt 1 L`. */
export function listStock(home: TestHome): string[] {
  return listRows(home, packages).map(({ id, productId, unit }) => {
    const amountMilli = findPackage(home.connection, id)!.remainingMilli;
    return `${getProduct(home.connection, productId).name} ${formatQuantity({ amountMilli, unit })}`;
  });
}

export function proposeDrafts(
  home: TestHome,
  source: StockingSource,
  drafts: StockingDraft[],
  purchasedOn = home.today,
) {
  return listProposals(home.connection, {
    homeId: home.homeId,
    today: home.today,
    purchasedOn,
    source,
    drafts,
  });
}

export function addCheckedItems(home: TestHome, text: string): void {
  addTypedItems(home, text);
  for (const { id } of listItems(home)) home.run(checkShoppingItem, { itemId: id, isChecked: true });
}

export function stockFromList(home: TestHome, text: string) {
  addCheckedItems(home, text);
  const proposals = proposeDrafts(home, 'list', listItemDrafts(home.connection, listItems(home)));
  return home.run(stockListItems, { homeId: home.homeId, source: 'list', proposals });
}

export function stockFromScans(home: TestHome, barcodes: string[]) {
  for (const barcode of barcodes) home.run(addScan, { homeId: home.homeId, barcode });
  return home.run(stockScanBatch, home);
}

/** Defaults to one piece for ₺50. */
export function buildReceiptItem(name: string, values: Partial<ReceiptItem> = {}): ReceiptItem {
  return {
    name,
    kind: 'product',
    priceKurus: 50_00,
    quantity: null,
    unitPriceKurus: null,
    vatPercent: null,
    ...values,
  };
}

/** `correction` is applied to every draft. */
export function stockFromReceipt(
  home: TestHome,
  items: ReceiptItem[],
  { date = home.today, correction = {} as Partial<StockingDraft> } = {},
) {
  const initialDrafts = listReceiptDrafts(home.connection, home.homeId, items);
  const drafts = initialDrafts.map((draft) => ({ ...draft, ...correction }));
  return home.run(stockReceipt, {
    initialDrafts,
    proposals: proposeDrafts(home, 'receipt', drafts, date),
    receipt: {
      homeId: home.homeId,
      date,
      amountKurus: sumPricesKurus(items),
      category: 'groceries',
      merchantName: null,
      note: null,
      items: [],
      receiptTime: null,
      receiptNumber: null,
      replacedExpenseIds: [],
    },
  });
}
