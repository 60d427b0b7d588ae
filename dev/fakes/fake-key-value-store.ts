import type { KeyValueStore } from '../../src/services/key-value-store';
import { createObservable, type Observable } from './observable';

export type FakeKeyValueStore = KeyValueStore & { entries: Observable<Record<string, string>> };

export function createFakeKeyValueStore(): FakeKeyValueStore {
  const entries = createObservable<Record<string, string>>({});
  return {
    entries,
    open: () => Promise.resolve(),
    getString: (key) => entries.get()[key] ?? null,
    setString: (key, value) => entries.set({ ...entries.get(), [key]: value }),
    remove(key) {
      const { [key]: removedValue, ...remainingEntries } = entries.get();
      entries.set(remainingEntries);
    },
    listKeys: () => Object.keys(entries.get()),
    clear: () => entries.set({}),
  };
}
