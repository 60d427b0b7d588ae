import { deriveNamedProduct } from '../domain/product/named-product';
import { getBarcodeProductId } from '../domain/product/product';
import type { ProductRecord } from '../domain/product/product-record';
import { normalizeSearchText } from '../domain/text/normalize-search-text';
import { updateCalculatedNutriScore } from '../storage/projection/calculated-nutri-score';
import { hasPackages, listRenamedProducts } from '../storage/queries/products';
import { products } from '../storage/schema/products';
import { upsertRow } from '../storage/write-rows';
import type { CommandContext } from './command';
import { saveProductRecord } from './save-product-record';

/** The ways in which a user identifies a product that may not be stored yet. */
export type ProductReference =
  | { kind: 'stored'; productId: string }
  | { kind: 'record'; record: ProductRecord }
  | { kind: 'barcode'; barcode: string }
  | { kind: 'name'; name: string };

function ensureNamedProduct(context: CommandContext, name: string): string {
  const normalizedName = normalizeSearchText(name);
  if (normalizedName === '') throw new RangeError('name must not be blank');
  const renamedProducts = listRenamedProducts(context.transaction);
  const renamedMatch = renamedProducts.find(
    (product) => normalizeSearchText(product.name) === normalizedName,
  );
  if (renamedMatch) return renamedMatch.id;

  const { id: derivedId, ...values } = deriveNamedProduct(name);
  // A renamed product keeps the id of its first name, and may be another food now.
  const takenIds = new Set(renamedProducts.map(({ id }) => id));
  let productId = derivedId;
  for (let suffix = 2; takenIds.has(productId); suffix += 1) productId = `${derivedId}:${suffix}`;

  if (!hasPackages(context.transaction, productId)) {
    upsertRow(context, products, productId, values);
    updateCalculatedNutriScore(context, productId);
  }
  return productId;
}

/** Returns the id of the referenced product, and stores the product when it is new. */
export function ensureProduct(context: CommandContext, reference: ProductReference): string {
  switch (reference.kind) {
    case 'stored':
      return reference.productId;
    case 'record':
      return saveProductRecord(context, reference.record);
    case 'barcode': {
      const productId = getBarcodeProductId(reference.barcode);
      upsertRow(context, products, productId, { barcode: reference.barcode });
      return productId;
    }
    case 'name':
      return ensureNamedProduct(context, reference.name);
  }
}
