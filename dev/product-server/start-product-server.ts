import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import { createRequestHandler, type ReceivedRequest } from './create-request-handler';
import { loadProductStore } from './product-store';
import { createHtmlReply, type Reply } from './reply';

type ProductServerOptions = {
  /** 0 selects a free port. */
  port: number;
  host: string;
  /** A JSONL file of `{ code, product }` rows, served instead of the sample products. */
  recordsFile?: string;
  /** Further reads get HTTP 429. Unlimited by default; the real service allows 15. */
  readsPerMinute?: number;
  onRequest?(request: ReceivedRequest): void;
};

export type ProductServer = { port: number; close(): Promise<void> };

// The browser preview is served from another origin.
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, POST',
  'Access-Control-Allow-Headers': 'Content-Type, User-Agent',
};

/** Starts a stand-in for the read and write API of Open Food Facts. Rejects when `port` is in use. */
export async function startProductServer({
  port,
  host,
  recordsFile,
  readsPerMinute = Infinity,
  onRequest,
}: ProductServerOptions): Promise<ProductServer> {
  const handleRequest = createRequestHandler(await loadProductStore(recordsFile), readsPerMinute);

  async function createReply(message: IncomingMessage): Promise<Reply> {
    const { method = 'GET', url = '/', headers } = message;
    const request = { method, url: new URL(url, 'http://localhost'), headers, body: await readText(message) };
    onRequest?.(request);
    return handleRequest(request);
  }

  const server = createServer(async (message, response) => {
    const { httpStatus, headers, body } = await createReply(message).catch((error: unknown) => {
      console.error(`Product server: ${message.method} ${message.url} failed.`, error);
      return createHtmlReply(500);
    });
    response.writeHead(httpStatus, { ...CORS_HEADERS, ...headers }).end(body);
  });
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
