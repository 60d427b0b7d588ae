import { getProductBarcode } from '../../domain/barcode/get-product-barcode';
import { getItemKey } from '../../domain/expenses/categorize-receipt';
import { getBarcodeProductId, type Product } from '../../domain/product/product';
import type { Connection } from '../connection';
import { productAliases } from '../schema/stocking';
import { findRow } from '../write-rows';
import { findProduct, PRODUCT_TABLES } from './products';
import { defineQuery } from './storage-query';

export function getReceiptAliasId(printedName: string): string {
  return `receipt:${getItemKey(printedName)}`;
}

/** It is also the id of the barcode's product while no alias exists. */
export function getBarcodeAliasId(barcode: string): string {
  return getBarcodeProductId(getProductBarcode(barcode));
}

export function findAlias(connection: Connection, aliasId: string) {
  const row = findRow(connection, productAliases, aliasId);
  return row?.isDeleted ? null : row;
}

/** The product may not be stored. */
export function getScannedProductId(connection: Connection, barcode: string): string {
  const aliasId = getBarcodeAliasId(barcode);
  return findAlias(connection, aliasId)?.productId ?? aliasId;
}

export function findScannedProduct(connection: Connection, barcode: string): Product | null {
  return findProduct(connection, getScannedProductId(connection, barcode));
}

export const scannedProductQuery = defineQuery(
  'scannedProduct',
  [...PRODUCT_TABLES, productAliases],
  findScannedProduct,
);
