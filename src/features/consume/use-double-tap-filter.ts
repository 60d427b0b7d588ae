import { useCallback, useRef } from 'react';
import { useServices } from '../../services/services-context';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../ui/double-tap-timeout';

/**
 * Returns a function that registers a tap and returns `false` for the second one of a double tap.
 * A second consumption would replace the toast that undoes the first.
 */
export function useDoubleTapFilter(): () => boolean {
  const { clock } = useServices();
  const acceptedAtMs = useRef(-Infinity);

  return useCallback(() => {
    const nowMs = clock.getCurrentTime().getTime();
    if (Math.abs(nowMs - acceptedAtMs.current) < DOUBLE_TAP_TIMEOUT_MS) return false;
    acceptedAtMs.current = nowMs;
    return true;
  }, [clock]);
}
