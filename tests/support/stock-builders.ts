import { eq } from 'drizzle-orm';
import { addPackages, type AddPackagesInput } from '../../src/commands/add-packages';
import { consumeProduct, type ConsumeProductInput } from '../../src/commands/consume-product';
import { UNKNOWN_NUTRIENTS } from '../../src/domain/product/nutrients';
import type { ProductRecord } from '../../src/domain/product/product-record';
import { listActivePackages } from '../../src/storage/queries/packages';
import type { MergeableTable } from '../../src/storage/schema/mergeable-columns';
import type { TestHome } from './test-database';

/** Defaults to one litre of milk with 61 kcal per 100 ml. */
export function buildProductRecord(values: Partial<ProductRecord> = {}): ProductRecord {
  return {
    barcode: '8690000000012',
    name: 'Süt',
    brand: null,
    category: 'dairy',
    packageSize: { amountMilli: 1_000_000, unit: 'ml' },
    nutriScore: 'B',
    novaGroup: 1,
    per100: { ...UNKNOWN_NUTRIENTS, kcal: 61 },
    allergens: ['milk'],
    traces: [],
    ingredientsText: null,
    categoryTags: [],
    dietTags: [],
    ...values,
  };
}

/** Runs `addPackages`. Defaults to one undated litre of the product named `name`, bought today. */
export function stockProduct(
  home: TestHome,
  { name = 'Süt', ...values }: Partial<AddPackagesInput> & { name?: string } = {},
) {
  const { result, changes } = home.run(addPackages, {
    homeId: home.homeId,
    product: { kind: 'name', name },
    size: { amountMilli: 1_000_000, unit: 'ml' },
    packageCount: 1,
    expiry: null,
    priceKurus: null,
    purchasedOn: home.today,
    ...values,
  });
  return { ...result, packageId: result.packageIds[0]!, changes };
}

/** Runs `consumeProduct`. Defaults to everything, used by the household. */
export function consumeStock(home: TestHome, productId: string, values: Partial<ConsumeProductInput> = {}) {
  return home.run(consumeProduct, {
    homeId: home.homeId,
    productId,
    amountMilli: 'all',
    outcome: 'used',
    ...values,
  });
}

/** Returns `remainingMilli` of each active package, in consumption order. */
export function listRemainingAmounts({ connection, homeId }: TestHome, productId: string): number[] {
  return listActivePackages(connection, { homeId, productId }).map((stock) => stock.remainingMilli);
}

/** Returns the rows of `table` that are not deleted, in all homes, oldest first. */
export function listRows<Table extends MergeableTable>(
  { connection }: TestHome,
  table: Table,
): Table['$inferSelect'][] {
  return connection
    .select()
    .from(table as MergeableTable)
    .where(eq(table.isDeleted, false))
    .orderBy(table.createdTimestamp)
    .all();
}
