import type { ProductRecord } from '../../src/domain/product/product-record';
import type { NetworkMonitor } from '../../src/services/network-monitor';
import type { ProductDatabase, ProductLookupResult } from '../../src/services/product-database';

const REQUEST_TIMEOUT_MS = 8000;

export type FakeProductDatabase = ProductDatabase & {
  /** Every barcode passed to `lookUpProduct`, in call order, offline calls included. */
  requestedBarcodes: string[];
  addRecord(record: ProductRecord): void;
  /** Overrides every lookup until it is set to `null`. `hang` resolves as a timeout after 8 seconds. */
  forceResult(result: ProductLookupResult | 'hang' | null): void;
};

export function createFakeProductDatabase(networkMonitor: NetworkMonitor): FakeProductDatabase {
  const records = new Map<string, ProductRecord>();
  const requestedBarcodes: string[] = [];
  let forcedResult: ProductLookupResult | 'hang' | null = null;

  return {
    requestedBarcodes,
    addRecord: (record) => void records.set(record.barcode, record),
    forceResult(result) {
      forcedResult = result;
    },
    async lookUpProduct(barcode) {
      requestedBarcodes.push(barcode);
      if (!networkMonitor.isOnline()) return { status: 'unavailable', reason: 'network' };
      if (forcedResult === 'hang') {
        await new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS));
        return { status: 'unavailable', reason: 'timeout' };
      }
      if (forcedResult) return forcedResult;
      const record = records.get(barcode);
      return record ? { status: 'found', record } : { status: 'notFound' };
    },
  };
}
