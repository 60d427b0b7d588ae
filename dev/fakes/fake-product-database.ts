import type { ProductContribution } from '../../src/domain/open-food-facts/create-write-fields';
import type { ProductRecord } from '../../src/domain/product/product-record';
import type { NetworkMonitor } from '../../src/services/network-monitor';
import type {
  ContributionResult,
  ProductLookupResult,
  WritableProductDatabase,
} from '../../src/services/product-database';

const REQUEST_TIMEOUT_MS = 8000;

export const OFFLINE_RESULT = { status: 'unavailable', reason: 'network' } as const;

export type FakeProductDatabase = Omit<WritableProductDatabase, 'isContributionAvailable'> & {
  /** Every barcode passed to `lookUpProduct`, in call order, offline calls included. */
  requestedBarcodes: string[];
  addRecord(record: ProductRecord): void;
  /** Overrides every lookup until it is set to `null`. `hang` resolves as a timeout after 8 seconds. */
  forceResult(result: ProductLookupResult | 'hang' | null): void;
  isContributionAvailable: boolean;
  /** Every argument of `contributeProduct`, in call order, offline calls included. */
  requestedContributions: ProductContribution[];
  /** Sets the result of the following contributions. Initially they are accepted. */
  setContributionResult(result: ContributionResult): void;
};

export function createFakeProductDatabase(networkMonitor: NetworkMonitor): FakeProductDatabase {
  const records = new Map<string, ProductRecord>();
  const requestedBarcodes: string[] = [];
  let forcedResult: ProductLookupResult | 'hang' | null = null;
  const requestedContributions: ProductContribution[] = [];
  let contributionResult: ContributionResult = { status: 'accepted' };

  return {
    requestedBarcodes,
    addRecord: (record) => void records.set(record.barcode, record),
    forceResult(result) {
      forcedResult = result;
    },
    async lookUpProduct(barcode) {
      requestedBarcodes.push(barcode);
      if (!networkMonitor.isOnline()) return OFFLINE_RESULT;
      if (forcedResult === 'hang') {
        await new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS));
        return { status: 'unavailable', reason: 'timeout' };
      }
      if (forcedResult) return forcedResult;
      const record = records.get(barcode);
      return record ? { status: 'found', record } : { status: 'notFound' };
    },
    isContributionAvailable: true,
    requestedContributions,
    setContributionResult(result) {
      contributionResult = result;
    },
    async contributeProduct(contribution) {
      requestedContributions.push(contribution);
      return networkMonitor.isOnline() ? contributionResult : OFFLINE_RESULT;
    },
  };
}
