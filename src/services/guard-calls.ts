import { millisecondsInSecond } from 'date-fns/constants';

export class TimeoutError extends Error {}

/** Returns `fallback` when `callService` throws. */
export function callWithFallback<Result>(callService: () => Result, fallback: NoInfer<Result>): Result {
  try {
    return callService();
  } catch (error) {
    console.warn('A service call failed', error);
    return fallback;
  }
}

export function callIgnoringError(callService: () => void): void {
  callWithFallback(callService, undefined);
}

/** Ignores an error of `subscribe`, and of the unsubscribe function that it returns. */
export function subscribeIgnoringError(subscribe: () => () => void): () => void {
  const unsubscribe = callWithFallback(subscribe, () => undefined);
  return () => callIgnoringError(unsubscribe);
}

/**
 * Rejects with a `TimeoutError` when `callService` has not settled after `timeoutSeconds`.
 * It counts timer ticks, so that the time during which the system suspends the app is excluded.
 */
export async function callWithTimeout<Result>(
  callService: () => Promise<Result>,
  timeoutSeconds = 10,
): Promise<Result> {
  let timer: ReturnType<typeof setInterval> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    let elapsedSeconds = 0;
    timer = setInterval(() => {
      elapsedSeconds += 1;
      if (elapsedSeconds >= timeoutSeconds)
        reject(new TimeoutError(`The service call exceeded ${timeoutSeconds} s`));
    }, millisecondsInSecond);
  });
  try {
    return await Promise.race([callService(), timeout]);
  } finally {
    clearInterval(timer);
  }
}
