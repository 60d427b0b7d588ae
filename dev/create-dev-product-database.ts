import { createOpenFoodFactsDatabase } from '../src/adapters/open-food-facts/open-food-facts-database';
import type { Services } from '../src/services/services';
import { OFFLINE_RESULT } from './fakes/fake-product-database';
import { DEVELOPMENT_ACCOUNT } from './product-server/development-account';

const APP_IDENTITY = { appName: 'AkilliKiler', appVersion: 'dev', userAgent: 'AkilliKiler/dev' };

function getServerOptions(bundleOrigin: string) {
  // Without an account, development never writes to the real service.
  if (process.env.EXPO_PUBLIC_USE_OPEN_FOOD_FACTS === 'true')
    return { baseUrl: 'https://world.openfoodfacts.org' };

  const port = process.env.EXPO_PUBLIC_PRODUCT_SERVER_PORT;
  // An exported preview has no port: its web server forwards product requests.
  const baseUrl = port ? `http://${new URL(bundleOrigin).hostname}:${port}` : bundleOrigin;
  return { baseUrl, account: DEVELOPMENT_ACCOUNT };
}

/** The real client, which also fails while the dev panel is set to offline. */
export function createDevProductDatabase(
  bundleOrigin: string,
  { isOnline }: Services['networkMonitor'],
): Services['productDatabase'] {
  const client = createOpenFoodFactsDatabase({ ...APP_IDENTITY, ...getServerOptions(bundleOrigin) });
  return {
    ...client,
    lookUpProduct: async (barcode) => (isOnline() ? client.lookUpProduct(barcode) : OFFLINE_RESULT),
    contributeProduct: async (contribution) =>
      isOnline() ? client.contributeProduct(contribution) : OFFLINE_RESULT,
  };
}
