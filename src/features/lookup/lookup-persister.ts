import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';
import { millisecondsInHour } from 'date-fns/constants';
import type { KeyValueStore } from '../../services/key-value-store';

/** It covers the scans of one shopping trip, and is the longest that a cached "not found" hides a new record. */
export const MAX_CACHE_AGE_MS = 6 * millisecondsInHour;

/** Increment when the shape of `ProductRecord` changes. */
const RECORD_VERSION = '1';

export function createLookupPersister(store: KeyValueStore) {
  return experimental_createQueryPersister({
    maxAge: MAX_CACHE_AGE_MS,
    buster: RECORD_VERSION,
    storage: {
      getItem: (key) => store.getString(key),
      setItem: (key, value) => store.setString(key, value),
      removeItem: (key) => store.remove(key),
      entries: () => store.listKeys().map((key): [string, string] => [key, store.getString(key) ?? '']),
    },
  });
}
