import { and, eq, exists, isNull, type SQL, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/sqlite-core';
import { createLazyGetter } from '../../domain/create-lazy-getter';
import { deriveNamedProduct } from '../../domain/product/named-product';
import type { DraftProductReference, StockingProduct } from '../../domain/stocking/stocking-draft';
import { normalizeSearchText } from '../../domain/text/normalize-search-text';
import { selectBoolean } from '../aggregate-rows';
import { matchAnyValue } from '../bulk-statements';
import type { Connection } from '../connection';
import { matchUndeleted } from '../schema/mergeable-columns';
import { productCorrections, products } from '../schema/products';
import { packages } from '../schema/stock';
import { defineProductList, SUMMARY_FIELDS } from './products';

const stockedPackages = new QueryBuilder()
  .select({ id: packages.id })
  .from(packages)
  .where(and(eq(packages.productId, products.id), matchUndeleted(packages)));

const STOCKING_FIELDS = {
  ...SUMMARY_FIELDS,
  barcode: products.barcode,
  genericFoodId: products.genericFoodId,
  lastPackageSize: products.lastPackageSize,
  packageSize: products.packageSize,
  gramsPerPiece: products.gramsPerPiece,
  correctedSize: productCorrections.packageSize,
  correctedGramsPerPiece: productCorrections.gramsPerPiece,
  hasPackages: selectBoolean(exists(stockedPackages)),
};

/** Like `defineProductList`, for the fields that stocking needs. */
export function defineStockingProductList(createCondition: (connection: Connection) => SQL) {
  const listRows = defineProductList(STOCKING_FIELDS, createCondition);
  return (connection: Connection, placeholderValues?: Record<string, unknown>): StockingProduct[] =>
    listRows(connection, placeholderValues).map(
      ({ correctedSize, correctedGramsPerPiece, hasPackages, ...row }) => ({
        ...row,
        hasName: row.name !== row.barcode,
        packageSize: correctedSize ?? row.packageSize,
        gramsPerPiece: correctedGramsPerPiece ?? row.gramsPerPiece,
        stockedUnit: hasPackages ? row.unit : null,
      }),
    );
}

const listProductsWithIds = defineStockingProductList(() =>
  matchAnyValue(products.id, sql.placeholder('productIds')),
);

const listNamedProducts = defineStockingProductList(() => isNull(products.barcode));

export function getStockingProducts(
  connection: Connection,
  productIds: string[],
): Map<string, StockingProduct> {
  if (productIds.length === 0) return new Map();
  const storedProducts = listProductsWithIds(connection, { productIds });
  return new Map(storedProducts.map((product) => [product.id, product]));
}

function deriveNewProduct(name: string): StockingProduct {
  const { packageSize = null, gramsPerPiece = null, ...identity } = deriveNamedProduct(name);
  return {
    ...identity,
    packageSize,
    gramsPerPiece,
    hasName: true,
    barcode: null,
    brand: null,
    nutriScore: null,
    isNutriScoreCalculated: false,
    lastPackageSize: null,
    stockedUnit: null,
  };
}

/**
 * Returns a function that gives the product of a reference, as `ensureProduct` would store it, and writes nothing.
 * The products of `preloadedReferences` are read at once.
 */
export function createProductLoader(
  connection: Connection,
  preloadedReferences: DraftProductReference[] = [],
) {
  const productsById = getStockingProducts(
    connection,
    preloadedReferences.flatMap((reference) => (reference.kind === 'stored' ? reference.productId : [])),
  );
  const getProductsByName = createLazyGetter(() => {
    const namedProducts = listNamedProducts(connection);
    return new Map(namedProducts.map((product) => [normalizeSearchText(product.name), product]));
  });

  return (reference: DraftProductReference): StockingProduct => {
    if (reference.kind === 'name') {
      return getProductsByName().get(normalizeSearchText(reference.name)) ?? deriveNewProduct(reference.name);
    }
    const { productId } = reference;
    const product =
      productsById.get(productId) ?? getStockingProducts(connection, [productId]).get(productId);
    if (!product) throw new Error(`products has no row with id "${productId}"`);
    return product;
  };
}
