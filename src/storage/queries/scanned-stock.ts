import type { LocalDate } from '../../domain/calendar/local-date';
import { compareConsumptionOrder } from '../../domain/stock/package-order';
import type { Connection } from '../connection';
import { productAliases } from '../schema/stocking';
import { listUnitProductIds } from '../transfer/unit-variants';
import { listActivePackages, STOCK_TABLES } from './packages';
import { getScannedProductId } from './product-aliases';
import { findProductStock, type ProductStock } from './product-stock';
import { PRODUCT_TABLES } from './products';
import { defineQuery } from './storage-query';

/**
 * Returns the stock that holds the barcode's next package, or `null` without an active package.
 * A merge can leave a product's packages in several units, each with its own stock.
 */
export function findScannedStock(
  connection: Connection,
  { homeId, today, barcode }: { homeId: string; today: LocalDate; barcode: string },
): ProductStock | null {
  const [nextPackage] = listUnitProductIds(connection, getScannedProductId(connection, barcode))
    .flatMap((productId) => listActivePackages(connection, { homeId, productId }))
    .sort(compareConsumptionOrder);
  return nextPackage
    ? findProductStock(connection, { homeId, today, productId: nextPackage.productId })
    : null;
}

export const scannedStockQuery = defineQuery(
  'scannedStock',
  [productAliases, ...PRODUCT_TABLES, ...STOCK_TABLES],
  findScannedStock,
);
