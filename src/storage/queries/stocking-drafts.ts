import { eq, inArray, sql } from 'drizzle-orm';
import type { ReceiptItem } from '../../domain/receipt/receipt';
import type { ShoppingItemDraft } from '../../domain/shopping/shopping-item';
import { createReceiptDrafts } from '../../domain/stocking/create-receipt-drafts';
import { createReceiptMatcher } from '../../domain/stocking/create-receipt-matcher';
import { proposePackages } from '../../domain/stocking/propose-packages';
import {
  createDraft,
  type DraftProductReference,
  type StockingDraft,
} from '../../domain/stocking/stocking-draft';
import type { Connection } from '../connection';
import { products } from '../schema/products';
import { stockSummaries } from '../schema/stock-projection';
import { findAlias, getReceiptAliasId } from './product-aliases';
import { createProductLoader, defineStockingProductList, getStockingProducts } from './stocking-products';

const listHouseholdProducts = defineStockingProductList((connection) => {
  const productIds = connection
    .select({ id: stockSummaries.productId })
    .from(stockSummaries)
    .where(eq(stockSummaries.homeId, sql.placeholder('homeId')));
  return inArray(products.id, productIds);
});

export function listReceiptDrafts(
  connection: Connection,
  homeId: string,
  items: ReceiptItem[],
): StockingDraft[] {
  return createReceiptDrafts(items, {
    findCorrection: (name) => findAlias(connection, getReceiptAliasId(name)),
    matchName: createReceiptMatcher(listHouseholdProducts(connection, { homeId })),
    getProduct: createProductLoader(connection),
  });
}

/** Returns the drafts for list items or the items of a sentence. A draft has its item's id. */
export function listItemDrafts(
  connection: Connection,
  items: (Pick<ShoppingItemDraft, 'productId' | 'name' | 'amount'> & { id: string })[],
): StockingDraft[] {
  const storedProducts = getStockingProducts(
    connection,
    items.map((item) => item.productId),
  );
  const loadProduct = createProductLoader(connection);

  return items.map(({ id, productId, name, amount }) => {
    // The id that is derived from a typed name can belong to a product that has another name by now.
    const product: DraftProductReference = storedProducts.get(productId)?.barcode
      ? { kind: 'stored', productId }
      : { kind: 'name', name };
    return createDraft({ id, product, ...proposePackages(amount, loadProduct(product)) });
  });
}
