import type { Purchase } from 'expo-iap';
import { callWithTimeout } from '../../services/guard-calls';
import { loadBillingModule } from '../lazy-modules';

const QUERY_TIMEOUT_SECONDS = 15;

type StoreListeners = {
  onPurchase: (purchase: Purchase) => void;
  onError: (error: { code?: string }) => void;
};

/** Connects at the first query, and again after a failed one. The listeners stay for the app's lifetime. */
export function createStoreConnection({ onPurchase, onError }: StoreListeners) {
  let hasListeners = false;
  let connectionPromise: Promise<void> | undefined;

  async function openConnection(): Promise<void> {
    const billing = loadBillingModule();
    if (!hasListeners) {
      billing.purchaseUpdatedListener(onPurchase);
      billing.purchaseErrorListener(onError);
      hasListeners = true;
    }
    if (!(await billing.initConnection())) throw new Error('initConnection returned false');
  }

  return {
    /** Returns `null` when the connection or `query` fails or times out. */
    async runQuery<Result>(query: () => Promise<Result>): Promise<Result | null> {
      try {
        connectionPromise ??= openConnection();
        const resultPromise = connectionPromise.then(query);
        return await callWithTimeout(() => resultPromise, QUERY_TIMEOUT_SECONDS);
      } catch {
        connectionPromise = undefined;
        return null;
      }
    },
  };
}
