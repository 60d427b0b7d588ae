import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';
import { millisecondsInDay } from 'date-fns/constants';
import type { KeyValueStore } from '../../services/key-value-store';

/** A record older than this is fetched again, whether it is cached or stored as a product. */
export const MAX_RECORD_AGE_MS = 30 * millisecondsInDay;

/** Increment when the shape of `ProductRecord` changes. */
const RECORD_VERSION = '1';

export function createLookupPersister(store: KeyValueStore) {
  return experimental_createQueryPersister({
    maxAge: MAX_RECORD_AGE_MS,
    buster: RECORD_VERSION,
    storage: {
      getItem: (key) => store.getString(key),
      setItem: (key, value) => store.setString(key, value),
      removeItem: (key) => store.remove(key),
      entries: () => store.listKeys().map((key): [string, string] => [key, store.getString(key) ?? '']),
    },
  });
}
