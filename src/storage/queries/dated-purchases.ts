import { and, desc, eq, inArray } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { DatedPurchase } from '../../domain/stocking/estimate-expiry';
import { matchAnyValue } from '../bulk-statements';
import type { Connection } from '../connection';
import { products } from '../schema/products';
import { packages } from '../schema/stock';
import { defineQuery } from './storage-query';

/** Only this many of a product's latest packages are read, so that the cost does not grow with history. */
const RECENT_PACKAGE_COUNT = 30;

/** Returns the distinct pairs of purchase date and expiry of each product, the latest purchase first. */
export function listDatedPurchases(
  connection: Connection,
  { homeId, productIds }: { homeId: string; productIds: string[] },
): (DatedPurchase & { productId: string })[] {
  const recent = alias(packages, 'recent');
  const recentPackageIds = connection
    .select({ id: recent.id })
    .from(recent)
    .where(and(eq(recent.productId, products.id), eq(recent.homeId, homeId), eq(recent.isDeleted, false)))
    .orderBy(desc(recent.createdTimestamp))
    .limit(RECENT_PACKAGE_COUNT);
  return connection
    .selectDistinct({ productId: products.id, purchasedOn: packages.purchasedOn, expiry: packages.expiry })
    .from(products)
    .innerJoin(packages, inArray(packages.id, recentPackageIds))
    .where(matchAnyValue(products.id, productIds))
    .orderBy(desc(packages.purchasedOn))
    .all()
    .flatMap(({ expiry, ...purchase }) => (expiry ? { ...purchase, expiry } : []));
}

export const datedPurchasesQuery = defineQuery('datedPurchases', [packages], listDatedPurchases);
