import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Category } from '../../domain/product/category';
import { listReplacedTexts, mergeAllergens } from '../../domain/product/merge-allergens';
import { NUTRIENT_NAMES, UNKNOWN_NUTRIENTS } from '../../domain/product/nutrients';
import type { Product } from '../../domain/product/product';
import type { NutriScoreGrade } from '../../domain/product/scores';
import type { Unit } from '../../domain/quantity/quantity';
import type { Connection } from '../connection';
import { productCorrections, products } from '../schema/products';
import { packages } from '../schema/stock';
import { findRow } from '../write-rows';
import { defineQuery } from './storage-query';

export const PRODUCT_TABLES = [products, productCorrections];

export type ProductSummary = Pick<
  Product,
  'id' | 'name' | 'brand' | 'category' | 'unit' | 'nutriScore' | 'isNutriScoreCalculated'
>;

/** Selects what lists show of each product, with corrections applied. Add joins and conditions to the result. */
export function selectProductSummaries(connection: Connection) {
  return connection
    .select({
      id: products.id,
      name: sql<string>`coalesce(${productCorrections.name}, ${products.name}, ${products.barcode})`,
      // An empty correction removes a fetched brand.
      brand: sql<string | null>`nullif(coalesce(${productCorrections.brand}, ${products.brand}), '')`,
      category: sql<Category>`coalesce(${productCorrections.category}, ${products.category}, 'other')`,
      unit: sql<Unit>`coalesce(${products.unit}, 'pcs')`,
      nutriScore: sql<NutriScoreGrade | null>`coalesce(${products.calculatedNutriScore}, ${products.nutriScore})`,
      isNutriScoreCalculated: sql`${products.calculatedNutriScore} is not null`.mapWith(Boolean),
    })
    .from(products)
    .leftJoin(
      productCorrections,
      and(eq(productCorrections.id, products.id), eq(productCorrections.isDeleted, false)),
    );
}

export function findCorrection(connection: Connection, productId: string) {
  const row = findRow(connection, productCorrections, productId);
  return row?.isDeleted ? null : row;
}

export function findProduct(connection: Connection, productId: string): Product | null {
  const [summary] = selectProductSummaries(connection).where(eq(products.id, productId)).all();
  const row = findRow(connection, products, productId);
  if (!summary || !row) return null;
  const correction = findCorrection(connection, productId);
  const storedNutrients = row.per100 ?? UNKNOWN_NUTRIENTS;

  return {
    ...summary,
    barcode: row.barcode,
    genericFoodId: row.genericFoodId,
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
export function listRenamedProducts(connection: Connection): ProductSummary[] {
  return selectProductSummaries(connection)
    .where(and(isNull(products.barcode), isNotNull(productCorrections.name)))
    .all();
}

/** A package in any home, active or ended, fixes the product's unit. */
export function hasPackages(connection: Connection, productId: string): boolean {
  const rows = connection
    .select({ id: packages.id })
    .from(packages)
    .where(and(eq(packages.productId, productId), eq(packages.isDeleted, false)))
    .limit(1)
    .all();
  return rows.length > 0;
}

export const productQuery = defineQuery('product', PRODUCT_TABLES, findProduct);
