import type { Connection } from '../connection';
import { findPackage, STOCK_TABLES } from './packages';
import { getProduct, PRODUCT_TABLES } from './products';
import { defineQuery } from './storage-query';

function findPackageDetails(connection: Connection, packageId: string) {
  const stock = findPackage(connection, packageId);
  return stock && { stock, product: getProduct(connection, stock.productId) };
}

export const packageDetailsQuery = defineQuery(
  'packageDetails',
  [...PRODUCT_TABLES, ...STOCK_TABLES],
  findPackageDetails,
);
