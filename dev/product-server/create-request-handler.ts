import type { IncomingHttpHeaders } from 'node:http';
import { setTimeout as waitFor } from 'node:timers/promises';

import { handleRead } from './handle-read';
import { handleWrite, WRITE_PATH } from './handle-write';
import type { ProductStore } from './product-store';
import { createHtmlReply, type Reply } from './reply';
import { RESERVED_BARCODES } from './reserved-barcodes';

export type ReceivedRequest = { method: string; url: URL; headers: IncomingHttpHeaders; body: string };

const READ_PATH_PATTERN = /^\/api\/v2\/product\/([^/]*?)(?:\.json)?$/;
const RATE_LIMIT_WINDOW_MS = 60_000;
const SLOW_REPLY_DELAY_MS = 10_000;

export function createRequestHandler(store: ProductStore, readsPerMinute: number) {
  let readTimesMs: number[] = [];

  /** Counts the read and returns true, unless the last minute already has `readsPerMinute` reads. */
  function admitRead(): boolean {
    const nowMs = Date.now();
    readTimesMs = readTimesMs.filter((timeMs) => nowMs - timeMs < RATE_LIMIT_WINDOW_MS);
    if (readTimesMs.length >= readsPerMinute) return false;
    readTimesMs.push(nowMs);
    return true;
  }

  return async function handleRequest({ method, url, body }: ReceivedRequest): Promise<Reply> {
    if (method === 'OPTIONS') return { httpStatus: 204, headers: {}, body: '' };
    if (method === 'POST' && url.pathname === WRITE_PATH)
      return handleWrite(store, new URLSearchParams(body));

    const [, code] = READ_PATH_PATTERN.exec(url.pathname) ?? [];
    if (method !== 'GET' || code === undefined) return createHtmlReply(404);
    if (!admitRead() || code === RESERVED_BARCODES.rateLimited) return createHtmlReply(429);
    if (code === RESERVED_BARCODES.unavailable) return createHtmlReply(503);
    // `ref: false` lets the process exit while a slow reply is pending.
    if (code === RESERVED_BARCODES.slow) await waitFor(SLOW_REPLY_DELAY_MS, undefined, { ref: false });
    return handleRead(store, code, url.searchParams.get('fields'));
  };
}
