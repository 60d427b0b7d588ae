import { STATUS_CODES } from 'node:http';

export type Reply = { httpStatus: number; headers: Record<string, string>; body: string };

export function createJsonReply(httpStatus: number, body: object): Reply {
  return {
    httpStatus,
    headers: { 'Content-Type': 'application/json; charset=utf-8' },
    body: JSON.stringify(body),
  };
}

/** API v2 reports these errors as web pages, not as JSON. */
export function createHtmlReply(httpStatus: number): Reply {
  return {
    httpStatus,
    headers: { 'Content-Type': 'text/html; charset=utf-8' },
    body: `<!doctype html><html><body><h1>${httpStatus} ${STATUS_CODES[httpStatus]}</h1></body></html>`,
  };
}
