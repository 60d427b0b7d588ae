import type { Purchase } from 'expo-iap';
import { loadBillingModule } from '../lazy-modules';

const QUERY_TIMEOUT_MS = 15_000;

type StoreListeners = {
  onPurchase: (purchase: Purchase) => void;
  onError: (error: { code?: string }) => void;
};

function rejectAfterTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`The store query exceeded ${timeoutMs} ms`)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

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
        return await rejectAfterTimeout(connectionPromise.then(query), QUERY_TIMEOUT_MS);
      } catch {
        connectionPromise = undefined;
        return null;
      }
    },
  };
}
