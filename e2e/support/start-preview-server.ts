import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import { createServer, type IncomingMessage, request as sendRequest, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

export const LOOPBACK_HOST = '127.0.0.1';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.wasm': 'application/wasm',
};

function forwardRequest(request: IncomingMessage, response: ServerResponse, port: number): void {
  const { url, method, headers } = request;
  const upstreamRequest = sendRequest(
    { host: LOOPBACK_HOST, port, path: url, method, headers },
    (upstreamResponse) => {
      upstreamResponse.pipe(response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers));
    },
  );
  request.pipe(upstreamRequest).on('error', () => response.destroy());
}

/** A path that is not a file is a route of the app, and gets `index.html`. */
function sendFile(response: ServerResponse, directory: string, pathname: string): void {
  const requestedPath = path.join(directory, path.normalize(decodeURIComponent(pathname)));
  const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
  const filePath = isFile ? requestedPath : path.join(directory, 'index.html');
  response.setHeader('Content-Type', CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream');
  createReadStream(filePath).pipe(response);
}

/** Serves the exported preview and the product API from one free port, so that the bundle contains no port. */
export async function startPreviewServer(directory: string, productServerPort: number) {
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', `http://${LOOPBACK_HOST}`);
    if (/^\/(api|cgi)\//.test(pathname)) forwardRequest(request, response, productServerPort);
    else sendFile(response, directory, pathname);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://${LOOPBACK_HOST}:${port}`, close: () => server.close().closeAllConnections() };
}
