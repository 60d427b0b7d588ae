import type { WakeLock } from '../../src/services/wake-lock';

export function createFakeWakeLock(): WakeLock & { isHeld: () => boolean } {
  let lockCount = 0;
  return {
    isHeld: () => lockCount > 0,
    acquireLock() {
      lockCount += 1;
      return () => {
        lockCount -= 1;
      };
    },
  };
}
