import { and, eq, exists, isNull, type SQL } from 'drizzle-orm';
import { createLazyGetter } from '../../domain/catalogue/create-lazy-getter';
import { describeNamedProduct } from '../../domain/product/named-product';
import type { DraftProductReference, StockingProduct } from '../../domain/stocking/stocking-draft';
import { normalizeSearchText } from '../../domain/text/normalize-search-text';
import { matchAnyValue } from '../bulk-statements';
import type { Connection } from '../connection';
import { productCorrections, products } from '../schema/products';
import { packages } from '../schema/stock';
import { selectProductSummaries } from './products';

/** Returns the stored products that match `condition`, with corrections applied. */
export function listStockingProducts(connection: Connection, condition: SQL): StockingProduct[] {
  const stockedPackages = connection
    .select({ id: packages.id })
    .from(packages)
    .where(and(eq(packages.productId, products.id), eq(packages.isDeleted, false)));
  const details = connection
    .select({
      id: products.id,
      barcode: products.barcode,
      genericFoodId: products.genericFoodId,
      lastPackageSize: products.lastPackageSize,
      packageSize: products.packageSize,
      gramsPerPiece: products.gramsPerPiece,
      correctedSize: productCorrections.packageSize,
      correctedGramsPerPiece: productCorrections.gramsPerPiece,
      hasPackages: exists(stockedPackages).mapWith(Boolean),
    })
    .from(products)
    .leftJoin(
      productCorrections,
      and(eq(productCorrections.id, products.id), eq(productCorrections.isDeleted, false)),
    )
    .where(condition)
    .all();
  const summaries = selectProductSummaries(connection).where(condition).all();
  const summariesById = new Map(summaries.map((summary) => [summary.id, summary]));

  return details.flatMap(({ correctedSize, correctedGramsPerPiece, hasPackages, ...row }) => {
    const summary = summariesById.get(row.id);
    if (!summary) return [];
    return {
      ...summary,
      ...row,
      hasName: summary.name !== row.barcode,
      packageSize: correctedSize ?? row.packageSize,
      gramsPerPiece: correctedGramsPerPiece ?? row.gramsPerPiece,
      stockedUnit: hasPackages ? summary.unit : null,
    };
  });
}

export function getStockingProducts(
  connection: Connection,
  productIds: string[],
): Map<string, StockingProduct> {
  if (productIds.length === 0) return new Map();
  const storedProducts = listStockingProducts(connection, matchAnyValue(products.id, productIds));
  return new Map(storedProducts.map((product) => [product.id, product]));
}

function describeNewProduct(name: string): StockingProduct {
  const { packageSize = null, gramsPerPiece = null, ...identity } = describeNamedProduct(name);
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
    const namedProducts = listStockingProducts(connection, isNull(products.barcode));
    return new Map(namedProducts.map((product) => [normalizeSearchText(product.name), product]));
  });

  return (reference: DraftProductReference): StockingProduct => {
    if (reference.kind === 'name') {
      return (
        getProductsByName().get(normalizeSearchText(reference.name)) ?? describeNewProduct(reference.name)
      );
    }
    const { productId } = reference;
    const product =
      productsById.get(productId) ?? getStockingProducts(connection, [productId]).get(productId);
    if (!product) throw new Error(`products has no row with id "${productId}"`);
    return product;
  };
}
