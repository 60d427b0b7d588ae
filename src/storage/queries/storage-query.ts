import type { Connection } from '../connection';
import type { MergeableTable } from '../schema/mergeable-columns';

/** A read that screens subscribe to. It runs again after a command writes one of `tables`. */
export type StorageQuery<Parameters, Result> = {
  /** Unique in the app. It is part of the cache key. */
  name: string;
  /** For a projection, list the tables that it is derived from. */
  tables: MergeableTable[];
  /** For a query that reads one row id in each of `tables`. It does not run again after a write to another id. */
  getRowId?: (parameters: Parameters) => string;
  read: (connection: Connection, parameters: Parameters) => Result;
};

export function defineQuery<Result, Parameters = undefined>(
  name: string,
  tables: MergeableTable[],
  read: (connection: Connection, parameters: Parameters) => Result,
): StorageQuery<Parameters, Result> {
  return { name, tables, read };
}
