import { and, eq, sql } from 'drizzle-orm';
import type { Category } from '../../domain/product/category';
import { UNKNOWN_NUTRIENTS } from '../../domain/product/nutrients';
import type { Product } from '../../domain/product/product';
import type { Unit } from '../../domain/quantity/quantity';
import type { Connection } from '../connection';
import { productCorrections, products } from '../schema/products';
import { packages } from '../schema/stock';
import { findRow } from '../write-rows';
import { defineQuery } from './storage-query';

export const PRODUCT_TABLES = [products, productCorrections];

export type ProductSummary = Pick<Product, 'id' | 'name' | 'brand' | 'category' | 'unit' | 'nutriScore'>;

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
      nutriScore: products.nutriScore,
    })
    .from(products)
    .leftJoin(
      productCorrections,
      and(eq(productCorrections.id, products.id), eq(productCorrections.isDeleted, false)),
    );
}

export function findProduct(connection: Connection, productId: string): Product | null {
  const [summary] = selectProductSummaries(connection).where(eq(products.id, productId)).all();
  const row = findRow(connection, products, productId);
  if (!summary || !row) return null;
  const correctionRow = findRow(connection, productCorrections, productId);
  const correction = correctionRow?.isDeleted ? null : correctionRow;

  return {
    ...summary,
    barcode: row.barcode,
    genericFoodId: row.genericFoodId,
    hasName: (correction?.name ?? row.name) !== null,
    packageSize: correction?.packageSize ?? row.packageSize,
    gramsPerPiece: correction?.gramsPerPiece ?? row.gramsPerPiece,
    per100: correction?.per100 ?? row.per100 ?? UNKNOWN_NUTRIENTS,
    allergens: correction?.allergens ?? row.allergens ?? [],
    traces: correction?.traces ?? row.traces ?? [],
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
