import type { Clock } from '../../src/services/clock';
import { createObservable, type Observable } from './observable';

export type FakeClock = Clock & {
  /** The difference from `Date.now()`. Time keeps running, and follows Jest's fake timers. */
  offsetMs: Observable<number>;
  setTime(time: Date): void;
  advanceTime(durationMs: number): void;
};

export function createFakeClock(now?: Date): FakeClock {
  const offsetMs = createObservable(now ? now.getTime() - Date.now() : 0);
  return {
    offsetMs,
    getCurrentTime: () => new Date(Date.now() + offsetMs.get()),
    subscribe: offsetMs.subscribe,
    setTime: (time) => offsetMs.set(time.getTime() - Date.now()),
    advanceTime: (durationMs) => offsetMs.set(offsetMs.get() + durationMs),
  };
}
