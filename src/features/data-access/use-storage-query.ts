import { type Query, type QueryClient, useQuery } from '@tanstack/react-query';
import type { StorageQuery } from '../../storage/queries/storage-query';
import { getQueryScope, isScopeChanged, type QueryScope } from '../../storage/query-scope';
import type { RowChange } from '../../storage/write-rows';
import { useConnection } from './connection-context';
import { queryKeys } from './query-keys';

/**
 * Returns the result of `query` and keeps it current. The first read is synchronous, so there is no loading
 * state. A failed read is thrown to the screen's error boundary.
 */
export function useStorageQuery<Result>(query: StorageQuery<undefined, Result>): Result;
export function useStorageQuery<Parameters, Result>(
  query: StorageQuery<Parameters, Result>,
  parameters: Parameters,
): Result;
export function useStorageQuery<Parameters>(
  query: StorageQuery<Parameters | undefined, unknown>,
  parameters?: Parameters,
) {
  const connection = useConnection();
  const readResult = () => query.read(connection, parameters);
  return useQuery({
    queryKey: queryKeys.storageQuery(query.name, parameters),
    queryFn: readResult,
    initialData: readResult,
    meta: { scope: getQueryScope(query, parameters) },
    throwOnError: true,
  }).data;
}

/** Reruns the mounted queries that read one of the rows in `changes`, or all of them when it is omitted. */
export function invalidateStorageQueries(queryClient: QueryClient, changes?: RowChange[]): void {
  const filters = {
    queryKey: queryKeys.allStorageQueries,
    predicate: ({ meta }: Query) => !changes || isScopeChanged(meta?.scope as QueryScope, changes),
  };
  // An unmounted query is removed, so that the next screen does not start from an outdated result.
  queryClient.removeQueries({ ...filters, type: 'inactive' });
  void queryClient.invalidateQueries(filters);
}
