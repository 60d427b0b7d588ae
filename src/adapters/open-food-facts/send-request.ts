import { z } from 'zod';

import { MAX_PRODUCT_RESPONSE_BYTES } from '../../domain/limits';
import type { UnavailableResult } from '../../services/product-database';

export type ConnectionOptions = { baseUrl: string; userAgent: string; timeoutMs: number };

const responseBodySchema = z.object({
  status: z.literal([0, 1]),
  status_verbose: z.string().catch(''),
  product: z.unknown().optional(),
});

type ResponseBody = z.infer<typeof responseBodySchema>;

type RequestResult =
  /** `body` is `null` unless it is the API's JSON: error pages and captive portals send HTML. */
  | { status: 'received'; httpStatus: number; body: ResponseBody | null }
  | UnavailableResult
  | { status: 'responseTooLarge' };

/** Returns `null` as soon as the declared or the received size exceeds the limit. */
async function readLimitedText(response: Response): Promise<string | null> {
  if (Number(response.headers.get('Content-Length')) > MAX_PRODUCT_RESPONSE_BYTES) return null;
  if (!response.body) return '';

  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.byteLength;
    if (byteCount > MAX_PRODUCT_RESPONSE_BYTES) return null;
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text + decoder.decode();
}

function parseResponseBody(text: string): ResponseBody | null {
  try {
    return responseBodySchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

function createRequestInit(userAgent: string, form?: Record<string, string>): RequestInit {
  if (!form) return { headers: { 'User-Agent': userAgent } };
  return {
    method: 'POST',
    // Expo's fetch does not derive the content type from the body.
    headers: { 'User-Agent': userAgent, 'Content-Type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams(form).toString(),
    // Following a 307 would post the credentials to another host.
    redirect: 'manual',
  };
}

/** Sends a GET request, or a POST request when `form` is given. The timeout covers the body. Never rejects. */
export async function sendRequest(
  { baseUrl, userAgent, timeoutMs }: ConnectionOptions,
  path: string,
  form?: Record<string, string>,
): Promise<RequestResult> {
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), timeoutMs);
  try {
    const response = await fetch(baseUrl.replace(/\/$/, '') + path, {
      ...createRequestInit(userAgent, form),
      // A stored cookie would identify the device across requests.
      credentials: 'omit',
      signal: abortController.signal,
    });
    const text = await readLimitedText(response);
    if (text === null) abortController.abort();

    if (response.status === 429) return { status: 'unavailable', reason: 'rateLimited' };
    if (response.status >= 500) return { status: 'unavailable', reason: 'serverError' };
    if (text === null) return { status: 'responseTooLarge' };
    return { status: 'received', httpStatus: response.status, body: parseResponseBody(text) };
  } catch {
    // Expo's fetch does not reject with an `AbortError`, so the signal identifies a timeout.
    return { status: 'unavailable', reason: abortController.signal.aborted ? 'timeout' : 'network' };
  } finally {
    clearTimeout(timer);
  }
}
