import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { WakeLock } from '../services/wake-lock';

// Both calls reject on Android when there is no current activity.
function logFailure(error: unknown): void {
  console.warn('Changing the wake lock failed', error);
}

export function createWakeLock(): WakeLock {
  let lockCount = 0;
  return {
    acquireLock() {
      lockCount += 1;
      const tag = `wake-lock-${lockCount}`;
      const activation = activateKeepAwakeAsync(tag).catch(logFailure);
      return () => void activation.then(() => deactivateKeepAwake(tag)).catch(logFailure);
    },
  };
}
