import { type Href, router } from 'expo-router';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** Passes a request to the screen at `href` in memory, because a route parameter cannot carry a callback. */
export function createRequestRoute<Request>(href: Href) {
  let pendingRequest: Request | null = null;

  function openRoute(request: Request): void {
    pendingRequest = request;
    Keyboard.dismiss();
    router.navigate(href);
  }

  function clearRequest(request: Request | null): void {
    if (pendingRequest === request) pendingRequest = null;
  }

  /** Returns the request that opened the screen, or `null` when a link did. */
  function useRequest(): Request | null {
    const [request] = useState(() => pendingRequest);
    useEffect(() => () => clearRequest(request), [request]);
    return request;
  }

  return { openRoute, useRequest };
}
