import { parseProductRecord } from '../../domain/open-food-facts/parse-product-record';
import type { WritableProductDatabase } from '../../services/product-database';
import { type AppIdentity, contributeProduct } from './contribute-product';
import { readProduct } from './read-product';

const DEFAULT_TIMEOUT_MS = 8000;

type OpenFoodFactsOptions = AppIdentity & {
  baseUrl: string;
  /** `AppName/Version (contact address)`, in ASCII. */
  userAgent: string;
  timeoutMs?: number;
};

export function createOpenFoodFactsDatabase({
  baseUrl,
  userAgent,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  ...appIdentity
}: OpenFoodFactsOptions): WritableProductDatabase {
  const connection = { baseUrl, userAgent, timeoutMs };
  return {
    async lookUpProduct(barcode) {
      const result = await readProduct(connection, barcode);
      if (result.status === 'found')
        return { status: 'found', record: parseProductRecord(barcode, result.product) };
      return result.status === 'absent' ? { status: 'notFound' } : result;
    },
    isContributionAvailable: appIdentity.account !== undefined,
    contributeProduct: (contribution) => contributeProduct(connection, appIdentity, contribution),
  };
}
