import type { Connection } from '../connection';
import { packages } from '../schema/stock';
import { getProduct, hasPackages, PRODUCT_TABLES } from './products';
import { defineQuery } from './storage-query';

/** Returns the unit that new packages are converted to, or `null` while the first package can still set it. */
function findStockedUnit(connection: Connection, productId: string) {
  if (!hasPackages(connection, productId)) return null;
  const { unit, gramsPerPiece } = getProduct(connection, productId);
  return { unit, gramsPerPiece };
}

export const stockedUnitQuery = defineQuery('stockedUnit', [...PRODUCT_TABLES, packages], findStockedUnit);
