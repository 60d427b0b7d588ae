import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { ReceivedRequest } from '../../dev/product-server/create-request-handler';
import { DEVELOPMENT_ACCOUNT } from '../../dev/product-server/development-account';
import { startProductServer } from '../../dev/product-server/start-product-server';
import { createOpenFoodFactsDatabase } from '../../src/adapters/open-food-facts/open-food-facts-database';

export const MILK_BARCODE = '8690000000017';
export const SHAMPOO_BARCODE = '8699900000306';
export const UNKNOWN_BARCODE = '8690000000012';
export const USER_AGENT = 'SmartPantryTracker/1.0 (contact@example.com)';

const HOST = '127.0.0.1';
const closeFunctions: (() => unknown)[] = [];

afterEach(async () => {
  await Promise.all(closeFunctions.splice(0).map((close) => close()));
});

/** Starts the development product server until the end of the test. */
export async function startTestProductServer(
  options: { recordsFile?: string; readsPerMinute?: number } = {},
) {
  const requests: ReceivedRequest[] = [];
  const server = await startProductServer({
    ...options,
    port: 0,
    host: HOST,
    onRequest: (request) => requests.push(request),
  });
  closeFunctions.push(server.close);
  return { baseUrl: `http://${HOST}:${server.port}`, port: server.port, requests };
}

/** Starts a server for replies that the product server never gives, and returns its base URL. */
export async function startStubServer(listener: RequestListener): Promise<string> {
  const server = createServer(listener);
  await once(server.listen(0, HOST), 'listening');
  closeFunctions.push(() => server.close().closeAllConnections());
  return `http://${HOST}:${(server.address() as AddressInfo).port}`;
}

export function createTestDatabase(
  baseUrl: string,
  options: Partial<Parameters<typeof createOpenFoodFactsDatabase>[0]> = {},
) {
  return createOpenFoodFactsDatabase({
    baseUrl,
    userAgent: USER_AGENT,
    account: DEVELOPMENT_ACCOUNT,
    ...options,
  });
}
