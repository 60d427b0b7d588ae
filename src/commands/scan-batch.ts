import { getProductBarcode } from '../domain/barcode/get-product-barcode';
import { parseInStoreBarcode } from '../domain/barcode/in-store-barcode';
import { MAX_PACKAGE_COUNT } from '../domain/limits';
import { isShopAssigned } from '../domain/open-food-facts/is-shop-assigned';
import type { StockingDraft } from '../domain/stocking/stocking-draft';
import { findScannedProduct, getBarcodeAliasId } from '../storage/queries/product-aliases';
import { productAliases, scanDrafts } from '../storage/schema/stocking';
import { deleteRow, findRow, getRow, updateRow, upsertRow } from '../storage/write-rows';
import { assertIntegerInRange, type CommandContext } from './command';
import { ensureProduct, type ProductReference } from './ensure-product';

/** Adds one package of `barcode` to the home's scan batch. */
export function addScan(
  context: CommandContext,
  { homeId, barcode }: { homeId: string; barcode: string },
): { productId: string; packageCount: number } {
  const draftId = `${homeId}:${barcode}`;
  const scannedTimestamp = context.createTimestamp();
  const row = findRow(context.transaction, scanDrafts, draftId);
  if (row && !row.isDeleted) {
    const packageCount = Math.min(row.packageCount + 1, MAX_PACKAGE_COUNT);
    updateRow(context, scanDrafts, draftId, { packageCount, scannedTimestamp });
    return { productId: row.productId, packageCount };
  }

  const productId =
    findScannedProduct(context.transaction, barcode)?.id ??
    ensureProduct(context, { kind: 'barcode', barcode: getProductBarcode(barcode) });
  upsertRow(context, scanDrafts, draftId, {
    homeId,
    productId,
    barcode,
    scannedTimestamp,
    scannedOn: context.today,
    size: parseInStoreBarcode(barcode)?.quantity ?? null,
    gramsPerPiece: null,
    packageCount: 1,
    expiry: null,
    usesEstimate: true,
    isSeparatePurchase: false,
  });
  return { productId, packageCount: 1 };
}

/** Points an in-store barcode at another product. The earlier product keeps its name and its stock. */
export function assignInStoreBarcode(
  context: CommandContext,
  { barcode, product }: { barcode: string; product: ProductReference },
): void {
  upsertRow(context, productAliases, getBarcodeAliasId(barcode), {
    productId: ensureProduct(context, product),
  });
}

export function updateScanDraft(context: CommandContext, draft: StockingDraft): void {
  const { id, product, size, gramsPerPiece, packageCount, expiry, usesEstimate, isSeparatePurchase } = draft;
  assertIntegerInRange('packageCount', packageCount, 1, MAX_PACKAGE_COUNT);
  const row = getRow(context.transaction, scanDrafts, id);
  const productId = ensureProduct(context, product);
  if (productId !== row.productId && isShopAssigned(row.barcode)) {
    assignInStoreBarcode(context, { barcode: row.barcode, product });
  }
  updateRow(context, scanDrafts, id, {
    productId,
    size,
    gramsPerPiece,
    packageCount,
    expiry,
    usesEstimate,
    isSeparatePurchase,
  });
}

export function removeScanDrafts(context: CommandContext, { draftIds }: { draftIds: string[] }): void {
  for (const draftId of draftIds) deleteRow(context, scanDrafts, draftId);
}
