import type { RejectionReason } from '../domain/open-food-facts/contribution-failure';
import type { ProductContribution } from '../domain/open-food-facts/create-write-fields';
import type { ProductRecord } from '../domain/product/product-record';

/** A temporary failure: the request can be retried. */
export type UnavailableResult = {
  status: 'unavailable';
  reason: 'network' | 'timeout' | 'rateLimited' | 'serverError';
};

export type ProductLookupResult =
  | { status: 'found'; record: ProductRecord }
  | { status: 'notFound' }
  | UnavailableResult
  | { status: 'responseTooLarge' };

export type ContributionResult =
  /** The service has the values, from this request or from before it. */
  | { status: 'accepted' }
  | UnavailableResult
  /** A permanent failure: a retry gets the same answer. */
  | { status: 'rejected'; reason: RejectionReason };

interface ProductDatabase {
  /** Resolves within 8 seconds and never rejects. */
  lookUpProduct(barcode: string): Promise<ProductLookupResult>;
}

export interface WritableProductDatabase extends ProductDatabase {
  /** False when the build has no account at the service. */
  readonly isContributionAvailable: boolean;
  /** Sends the values that the service lacks, so a retry is safe. Resolves within 16 seconds and never rejects. */
  contributeProduct(contribution: ProductContribution): Promise<ContributionResult>;
}
