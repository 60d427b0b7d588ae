import type { ProductRecord } from '../domain/product/product-record';

export type ProductLookupResult =
  | { status: 'found'; record: ProductRecord }
  | { status: 'notFound' }
  /** A temporary failure: the lookup can be retried. */
  | { status: 'unavailable'; reason: 'network' | 'timeout' | 'rateLimited' | 'serverError' }
  | { status: 'responseTooLarge' };

export interface ProductDatabase {
  /** Resolves within 8 seconds and never rejects. */
  lookUpProduct(barcode: string): Promise<ProductLookupResult>;
}
