import { and, eq, inArray, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import type { Category } from '../../domain/product/category';
import { listReplacedTexts, mergeAllergens } from '../../domain/product/merge-allergens';
import { NUTRIENT_NAMES, UNKNOWN_NUTRIENTS } from '../../domain/product/nutrients';
import type { Product } from '../../domain/product/product';
import type { NutriScoreGrade } from '../../domain/product/scores';
import type { Unit } from '../../domain/quantity/quantity';
import { type AggregatedRow, aggregateRows, type Fields, selectBoolean } from '../aggregate-rows';
import { matchAnyValue } from '../bulk-statements';
import type { Connection } from '../connection';
import { createLiteralLimit, defineStatement } from '../define-statement';
import { matchUndeleted } from '../schema/mergeable-columns';
import { productCorrections, products } from '../schema/products';
import { packages } from '../schema/stock';
import { findRow } from '../write-rows';
import { defineQuery } from './storage-query';

export const PRODUCT_TABLES = [products, productCorrections];

export type ProductSummary = Pick<
  Product,
  'id' | 'name' | 'brand' | 'category' | 'unit' | 'nutriScore' | 'isNutriScoreCalculated'
>;

/** What lists show of each product, with corrections applied. */
export const SUMMARY_FIELDS = {
  id: products.id,
  name: sql<string>`coalesce(${productCorrections.name}, ${products.name}, ${products.barcode})`,
  // An empty correction removes a fetched brand.
  brand: sql<string | null>`nullif(coalesce(${productCorrections.brand}, ${products.brand}), '')`,
  category: sql<Category>`coalesce(${productCorrections.category}, ${products.category}, 'other')`,
  unit: sql<Unit>`coalesce(${products.unit}, 'pcs')`,
  nutriScore: sql<NutriScoreGrade | null>`coalesce(${products.calculatedNutriScore}, ${products.nutriScore})`,
  isNutriScoreCalculated: selectBoolean(isNotNull(products.calculatedNutriScore)),
};

/** Returns a function that lists `fields` of the products that match a condition, given its placeholder values. */
export function defineProductList<Selection extends Fields>(
  fields: Selection,
  createCondition: (connection: Connection) => SQL | undefined,
) {
  const selectRows = defineStatement((connection) =>
    connection
      .select({ rows: aggregateRows<Fields>(fields) })
      .from(products)
      .leftJoin(
        productCorrections,
        and(eq(productCorrections.id, products.id), matchUndeleted(productCorrections)),
      )
      .where(createCondition(connection)),
  );
  return (connection: Connection, placeholderValues?: Record<string, unknown>) =>
    selectRows(connection).get(placeholderValues)?.rows as readonly Readonly<AggregatedRow<Selection>>[];
}

export const listLinkedSummaries = defineProductList(
  { ...SUMMARY_FIELDS, genericFoodId: products.genericFoodId },
  () => matchAnyValue(products.id, sql.placeholder('productIds')),
);

export function findCorrection(connection: Connection, productId: string) {
  const row = findRow(connection, productCorrections, productId);
  return row?.isDeleted ? null : row;
}

export function findProduct(connection: Connection, productId: string): Product | null {
  const [summary] = listLinkedSummaries(connection, { productIds: [productId] });
  const row = findRow(connection, products, productId);
  if (!summary || !row) return null;
  const correction = findCorrection(connection, productId);
  const storedNutrients = row.per100 ?? UNKNOWN_NUTRIENTS;

  return {
    ...summary,
    barcode: row.barcode,
    hasName: (correction?.name ?? row.name) !== null,
    packageSize: correction?.packageSize ?? row.packageSize,
    gramsPerPiece: correction?.gramsPerPiece ?? row.gramsPerPiece,
    per100: { ...storedNutrients, ...correction?.per100 },
    hasTypicalNutrients:
      row.barcode === null &&
      NUTRIENT_NAMES.some(
        (name) => storedNutrients[name] !== null && correction?.per100?.[name] === undefined,
      ),
    ...mergeAllergens(row, correction),
    replacedTexts: listReplacedTexts(row, correction),
    ingredientsText: (correction?.ingredientsText ?? row.ingredientsText) || null,
    novaGroup: row.novaGroup,
    categoryTags: row.categoryTags ?? [],
    dietTags: row.dietTags ?? [],
    fetchedAtMs: row.fetchedAtMs,
    lastPackageSize: row.lastPackageSize,
    usualOutcome: row.usualOutcome,
  };
}

export function getProduct(connection: Connection, productId: string): Product {
  const product = findProduct(connection, productId);
  if (!product) throw new Error(`products has no row with id "${productId}"`);
  return product;
}

/** Returns the products without a barcode whose name the user has changed. */
export const listRenamedProducts = defineProductList(SUMMARY_FIELDS, (connection) => {
  const renamedIds = connection
    .select({ id: productCorrections.id })
    .from(productCorrections)
    .where(and(isNotNull(productCorrections.name), matchUndeleted(productCorrections)));
  return and(inArray(products.id, renamedIds), isNull(products.barcode));
});

const selectAnyPackage = defineStatement((connection) =>
  connection
    .select({ id: packages.id })
    .from(packages)
    .where(and(eq(packages.productId, sql.placeholder('productId')), matchUndeleted(packages)))
    .limit(createLiteralLimit(1)),
);

/** A package in any home, active or ended, fixes the product's unit. */
export function hasPackages(connection: Connection, productId: string): boolean {
  return selectAnyPackage(connection).get({ productId }) !== undefined;
}

export const productQuery = defineQuery('product', PRODUCT_TABLES, findProduct);
